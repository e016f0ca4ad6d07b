import type { Bbox, Point } from '@kapitaso/contract/geo';

import { sql, type Db, type Sql } from '../db/database';
import { boxOf, pointOf } from '../db/geometry';

/** `@>` takes an area under 1e-6 as zero, which in degrees is a whole city block, so magnify. */
function holds(ring: Sql, spot: Sql): Sql {
  return sql`polygon(path(${ring}) * point(1e5, 0)) @> (${spot} * point(1e5, 0))`;
}

/** The codes of the imported boundaries that hold a point. */
export function selectBoundariesAround(db: Db, point: Point): Promise<string[]> {
  const spot = pointOf(point);
  // Only `&&` can use the index.
  return db.column(sql`
    select code from boundaries
    where outline && polygon(box(${spot})) and ${holds(sql`outline`, spot)}
      and not exists (select from unnest(holes) as hole where ${holds(sql`hole`, spot)})
    order by code`);
}

/** The barangay of each of the nearest dogs, nearest first. */
export function selectBarangaysOfDogsNear(db: Db, point: Point, within: Bbox): Promise<string[]> {
  return db.column(sql`
    select barangay_code from dogs
    where status in ('active', 'missing') and point(lng, lat) <@ ${boxOf(within)}
    order by point(lng, lat) <-> ${pointOf(point)} limit 30`);
}
