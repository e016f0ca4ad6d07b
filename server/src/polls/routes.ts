import { idParamsSchema } from '@kapitaso/contract/fields';
import { pollNameSchema, pollSchema } from '@kapitaso/contract/polls';

import type { Context } from '../context';
import { callerOf } from '../http/access';
import type { Api } from '../http/api';
import { castVote, suggestName } from './voting';

export function pollRoutes(app: Api, ctx: Context): void {
  const schema = { params: idParamsSchema, body: pollNameSchema, response: { 200: pollSchema } };

  app.post('/polls/:id/options', {
    config: { access: 'contributor' },
    schema: { summary: 'Suggest a name', ...schema },
    handler: (request) => suggestName(ctx, callerOf(request), request.params.id, request.body.name),
  });

  app.post('/polls/:id/votes', {
    config: { access: 'contributor' },
    schema: { summary: 'Vote for one of the suggested names', ...schema },
    handler: (request) => castVote(ctx, callerOf(request), request.params.id, request.body.name),
  });
}
