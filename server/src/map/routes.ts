import type { Bbox } from '@kapitaso/contract/geo';
import { mapMarkersSchema, viewportQuerySchema } from '@kapitaso/contract/map';

import type { Context } from '../context';
import { shareReads } from '../db/sharedReads';
import type { Api } from '../http/api';
import { readMap } from './markers';

export function mapRoutes(app: Api, ctx: Context): void {
  const markersIn = shareReads((bbox: Bbox) => readMap(ctx, bbox));

  app.get('/map', {
    config: { access: 'public' },
    schema: {
      summary: 'Every stray and missing pet in a view, as a pin or counted in a cluster',
      querystring: viewportQuerySchema,
      response: { 200: mapMarkersSchema },
    },
    handler: ({ query }) => markersIn(query.bbox),
  });
}
