import {
  accountChangeSchema,
  accountSchema,
  pushTokenSchema,
  sessionSchema,
} from '@kapitaso/contract/accounts';

import type { Context } from '../context';
import { callerOf } from '../http/access';
import { NO_CONTENT, type Api } from '../http/api';
import { changeAccount, deleteAccount, readAccount } from './account';
import { endSession, registerDevice, startAnonymousSession } from './sessions';

export function accountRoutes(app: Api, ctx: Context): void {
  app.post('/session/anonymous', {
    config: { access: 'public', budget: 'signUps' },
    schema: { summary: 'Start with no account', response: { 200: sessionSchema } },
    handler: () => startAnonymousSession(ctx),
  });

  app.delete('/session', {
    config: { access: 'session' },
    schema: { summary: "Sign out, and drop this device's push token", response: NO_CONTENT },
    handler: (request) => endSession(ctx, callerOf(request)),
  });

  app.get('/account', {
    config: { access: 'session' },
    schema: { summary: "The caller's account", response: { 200: accountSchema } },
    handler: (request) => readAccount(ctx, callerOf(request)),
  });

  app.patch('/account', {
    config: { access: 'session' },
    schema: {
      summary: 'Change the display name, home barangay, language or alert choices',
      body: accountChangeSchema,
      response: { 200: accountSchema },
    },
    handler: (request) => changeAccount(ctx, callerOf(request), request.body),
  });

  app.delete('/account', {
    config: { access: 'session' },
    schema: {
      summary: 'Delete the account. Its public posts stay, with no author',
      response: NO_CONTENT,
    },
    handler: (request) => deleteAccount(ctx, callerOf(request)),
  });

  app.put('/account/push-token', {
    config: { access: 'session' },
    schema: {
      summary: 'Register this device for alerts',
      body: pushTokenSchema,
      response: NO_CONTENT,
    },
    handler: (request) => registerDevice(ctx, callerOf(request), request.body),
  });
}
