import { z } from 'zod';

import { serverInfoSchema } from '@kapitaso/contract/serverInfo';

import type { Context } from '../context';
import { sql } from '../db/database';
import { Refusal } from '../refusal';
import type { Api } from './api';

export function statusRoutes(app: Api, ctx: Context): void {
  app.get('/health', {
    config: { access: 'public' },
    schema: {
      summary: 'Answers 200 while the database does, else 503',
      response: { 200: z.object({ status: z.literal('ok') }) },
    },
    async handler({ log }) {
      await ctx.db.run(sql`select 1`).catch((error: unknown) => {
        log.warn({ err: error }, 'The database failed the health check');
        throw new Refusal('unavailable');
      });
      return { status: 'ok' as const };
    },
  });

  app.get('/config', {
    config: { access: 'public' },
    schema: {
      summary: "What the app needs to know of this server's settings",
      response: { 200: serverInfoSchema },
    },
    handler: async () => ctx.site,
  });
}
