import { z } from 'zod';

import type { Api } from '@kapitaso/server/http/api';

import { drawTile } from './drawTile';

const index = z.coerce.number().int().min(0);

/** The settings that point the browser's map at these tiles. */
export function devTileSettings(port: number): { mapTileUrl: string; mapTileCredit: string } {
  return {
    mapTileUrl: `http://localhost:${port}/dev/tiles/{z}/{x}/{y}`,
    mapTileCredit: 'illustrative streets',
  };
}

/** Stands in for an operator's street tiles, around the demo barangays. */
export async function devTiles(app: Api): Promise<void> {
  app.get('/dev/tiles/:z/:x/:y', {
    config: { access: 'public' },
    schema: { params: z.object({ z: index.max(22), x: index, y: index }) },
    handler: ({ params }, reply) =>
      reply
        .type('image/svg+xml')
        .header('cache-control', 'max-age=3600')
        .send(drawTile(params.z, params.x, params.y)),
  });
}
