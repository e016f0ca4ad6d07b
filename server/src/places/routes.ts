import { pointQuerySchema } from '@kapitaso/contract/fields';
import { barangaySuggestionsSchema } from '@kapitaso/contract/places';

import type { Context } from '../context';
import type { Api } from '../http/api';
import { suggestBarangays } from './barangays';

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
}
