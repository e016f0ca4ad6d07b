import { pageQuerySchema } from '@kapitaso/contract/fields';
import { inboxPageSchema } from '@kapitaso/contract/notifications';

import type { Context } from '../context';
import { callerOf } from '../http/access';
import { NO_CONTENT, type Api } from '../http/api';
import { markInboxRead, readInbox } from './alerts';

export function notificationRoutes(app: Api, ctx: Context): void {
  app.get('/notifications', {
    config: { access: 'session' },
    schema: {
      summary: "The caller's alerts, newest first",
      querystring: pageQuerySchema,
      response: { 200: inboxPageSchema },
    },
    handler: (request) => readInbox(ctx, callerOf(request), request.query.after),
  });

  app.post('/notifications/read', {
    config: { access: 'session' },
    schema: { summary: 'Mark every alert as read', response: NO_CONTENT },
    handler: (request) => markInboxRead(ctx, callerOf(request)),
  });
}
