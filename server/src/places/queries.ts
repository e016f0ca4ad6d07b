import type { Bbox, Point } from '@kapitaso/contract/geo';

import { sql, type Db } from '../db/database';
import { boxOf, pointOf } from '../db/geometry';

/** The codes of the imported boundaries that hold a point. */
export function selectBoundariesAround(db: Db, point: Point): Promise<string[]> {
  const spot = pointOf(point);
  // Only `&&` can use the index.
  return db.column(sql`
    select code from boundaries
    where outline && polygon(box(${spot})) and outline @> ${spot} and not ${spot} <@ any(holes)
    order by code`);
}

/** The barangay of each of the nearest dogs, nearest first. */
export function selectBarangaysOfDogsNear(db: Db, point: Point, within: Bbox): Promise<string[]> {
  return db.column(sql`
    select barangay_code from dogs
    where status in ('active', 'missing') and point(lng, lat) <@ ${boxOf(within)}
    order by point(lng, lat) <-> ${pointOf(point)} limit 30`);
}
