import { idParamsSchema } from '@kapitaso/contract/fields';

import type { Context } from '../context';
import { callerOf } from '../http/access';
import { NO_CONTENT, type Api } from '../http/api';
import { follow, unfollow } from './following';

export function followRoutes(app: Api, ctx: Context): void {
  app.put('/dogs/:id/follow', {
    config: { access: 'signedIn' },
    schema: { summary: 'Follow a dog', params: idParamsSchema, response: NO_CONTENT },
    handler: (request) => follow(ctx, callerOf(request), request.params.id),
  });

  app.delete('/dogs/:id/follow', {
    config: { access: 'session' },
    schema: { summary: 'Stop following a dog', params: idParamsSchema, response: NO_CONTENT },
    handler: (request) => unfollow(ctx, callerOf(request), request.params.id),
  });
}
