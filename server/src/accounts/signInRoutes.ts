import { z } from 'zod';

import {
  linkOwnerSchema,
  linkTokenSchema,
  magicLinkRequestSchema,
  sessionSchema,
  signInProofSchema,
} from '@kapitaso/contract/accounts';

import type { Context } from '../context';
import type { Api } from '../http/api';
import { nameLinkOwner, requestLink, signIn } from './signIn';

export function signInRoutes(app: Api, ctx: Context): void {
  app.post('/auth/magic-link', {
    config: { access: 'public', budget: 'signUps' },
    schema: {
      summary: 'Mail a sign-in link and code',
      body: magicLinkRequestSchema,
      response: { 202: z.object({}) },
    },
    async handler({ caller, body }) {
      await requestLink(ctx, caller, body);
      return {};
    },
  });

  app.post('/auth/link', {
    config: { access: 'public' },
    schema: {
      summary: 'The address behind a sign-in link, which this does not use up',
      body: linkTokenSchema,
      response: { 200: linkOwnerSchema },
    },
    handler: ({ body }) => nameLinkOwner(ctx, body.token),
  });

  app.post('/auth/verify', {
    config: { access: 'public', budget: 'signUps' },
    schema: {
      summary:
        "Sign in. The caller's token ends, and an anonymous caller's records join the account",
      body: signInProofSchema,
      response: { 200: sessionSchema },
    },
    handler: ({ caller, body }) => signIn(ctx, caller, body),
  });
}
