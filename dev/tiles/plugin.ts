import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { drawTile } from './drawTile';

export const DEV_TILE_PATH = '/dev/tiles/{z}/{x}/{y}';
export const DEV_TILE_CREDIT = 'Streets are illustrative';

const index = z.coerce.number().int().min(0);
const tileSchema = z.object({ z: index.max(22), x: index, y: index });

/** Stands in for an operator's street tiles, around the demo barangays. */
export async function devTiles(app: FastifyInstance): Promise<void> {
  app.get('/dev/tiles/:z/:x/:y', (request, reply) => {
    const { data: tile } = tileSchema.safeParse(request.params);
    if (!tile) return reply.callNotFound();
    return reply
      .type('image/svg+xml')
      .header('cache-control', 'max-age=3600')
      .header('cross-origin-resource-policy', 'cross-origin')
      .send(drawTile(tile.z, tile.x, tile.y));
  });
}
