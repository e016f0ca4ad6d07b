import { roundCoordinate, type Bbox } from '@kapitaso/contract/geo';
import type { BarangayOutline } from '@kapitaso/contract/places';

import type { Db } from '../db/database';
import { barangayOf } from './barangays';
import type { Ring } from './boundaryFile';
import { selectPolygonsIn } from './boundaryQueries';

/** About 14 km. In a wider view, barangays are too small to tell apart. */
const WIDEST_DEGREES = 0.125;
/** Detail finer than this share of the view, about a pixel, is not worth its bytes. */
const FINEST_SHARE = 1 / 1000;

/** Douglas-Peucker: keeps the corners that stray more than `tolerance` from a straight edge. */
function simplify(ring: Ring, tolerance: number): Ring {
  const kept = new Set([0, ring.length - 1]);
  const stretches: [number, number][] = [[0, ring.length - 1]];
  for (const [first, last] of stretches) {
    const [x1, y1] = ring[first] ?? [0, 0];
    const [x2, y2] = ring[last] ?? [0, 0];
    const length = Math.hypot(x2 - x1, y2 - y1);
    let farthest = { index: first, by: tolerance };
    for (let index = first + 1; index < last; index++) {
      const [x, y] = ring[index] ?? [x1, y1];
      const by =
        length === 0
          ? Math.hypot(x - x1, y - y1)
          : Math.abs((x2 - x1) * (y - y1) - (y2 - y1) * (x - x1)) / length;
      if (by > farthest.by) farthest = { index, by };
    }
    if (farthest.index === first) continue;
    kept.add(farthest.index);
    stretches.push([first, farthest.index], [farthest.index, last]);
  }
  return ring
    .filter((_, index) => kept.has(index))
    .map(([lng, lat]) => [roundCoordinate(lng), roundCoordinate(lat)]);
}

export async function listOutlines(db: Db, bbox: Bbox): Promise<BarangayOutline[]> {
  const [west, south, east, north] = bbox;
  const span = Math.max(east - west, north - south);
  if (span > WIDEST_DEGREES) return [];

  const outlines = new Map<string, BarangayOutline>();
  for (const { code, rings } of await selectPolygonsIn(db, bbox)) {
    const outline = outlines.get(code) ?? { ...barangayOf(code), rings: [] };
    outline.rings.push(...rings.map((ring) => simplify(ring, span * FINEST_SHARE)));
    outlines.set(code, outline);
  }
  return [...outlines.values()];
}
