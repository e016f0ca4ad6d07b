import type { Bbox, Point } from '@kapitaso/contract/geo';

import { sql, type Sql } from './database';

export function pointOf({ lat, lng }: Point): Sql {
  return sql`point(${lng}, ${lat})`;
}

export function boxOf([west, south, east, north]: Bbox): Sql {
  return sql`box(point(${west}, ${south}), point(${east}, ${north}))`;
}
