import { z } from 'zod';

import { pointQuerySchema } from '@kapitaso/contract/fields';
import { viewportQuerySchema } from '@kapitaso/contract/map';
import { barangayOutlineSchema, barangaySuggestionsSchema } from '@kapitaso/contract/places';

import type { Context } from '../context';
import type { Api } from '../http/api';
import { suggestBarangays } from './barangays';
import { listOutlines } from './outlines';

export function placeRoutes(app: Api, ctx: Context): void {
  app.get('/barangays/suggest', {
    config: { access: 'public' },
    schema: {
      summary: 'The barangay whose boundary holds a pin, and those of dogs close by',
      querystring: pointQuerySchema,
      response: { 200: barangaySuggestionsSchema },
    },
    handler: ({ query }) => suggestBarangays(ctx.db, query),
  });

  app.get('/barangays/outlines', {
    config: { access: 'public' },
    schema: {
      summary: 'The imported boundaries in a view; none for a view wider than a town',
      querystring: viewportQuerySchema,
      response: { 200: z.object({ items: z.array(barangayOutlineSchema) }) },
    },
    handler: async ({ query }) => ({ items: await listOutlines(ctx.db, query.bbox) }),
  });
}
