import type { Bbox } from '@kapitaso/contract/geo';
import { MOST_MAP_MARKERS } from '@kapitaso/contract/limits';
import type { MapPin } from '@kapitaso/contract/map';

import { allAsJson, asIso, sql, takeTurnsOn, when, type Db, type Sql } from '../db/database';
import { boxOf } from '../db/geometry';
import { COARSEST_LEVEL, FINEST_LEVEL, type CellRange } from './grid';

export interface PinRow extends Omit<MapPin, 'barangay'> {
  barangayCode: string;
  cell: null;
}

export interface ClusterRow {
  lat: number;
  lng: number;
  cell: [x: number, y: number, dogs: number, missing: number];
}

const FOLD_BATCH = 5000;

const ON_THE_MAP = sql`status in ('active', 'missing')`;

const PIN_COLUMNS = sql`
  null::json as cell, lat, lng, id, status, name, barangay_code as "barangayCode",
  photo_keys[1] as "photoKey",
  ${asIso(sql`case status when 'missing' then last_seen_at else last_activity_at end`)} as at`;

/** With each column listed, the index is entered once for each, and not read from end to end. */
function isWithin({ west, south, east, north }: CellRange): Sql {
  const columns = Array.from({ length: east - west + 1 }, (_, index) => west + index);
  return sql`x = any(${columns}) and y between ${south} and ${north}`;
}

/** Leaves out the changes of the last second or so. */
export async function estimateDogsIn(db: Db, range: CellRange): Promise<number> {
  const { dogs } = await db.one<{ dogs: number }>(sql`
    select coalesce(sum(dogs), 0) as dogs from map_cells
    where level = ${range.level} and ${isWithin(range)}`);
  return dogs;
}

/**
 * A cluster for each cell with several dogs, and a pin for each dog that is alone in its cell. With
 * `asPins`, every dog in that box is a pin, unless there are too many. Changes that the job has not
 * folded in yet are added here, so that a count is never behind the event that announced it.
 */
export function selectMarkers(
  db: Db,
  range: CellRange,
  asPins: Bbox | null,
): Promise<(PinRow | ClusterRow)[]> {
  const { level } = range;
  const scale = 2 ** level;
  const fewEnough = sql`(select coalesce(sum(dogs), 0) from cells) <= ${sql.lit(MOST_MAP_MARKERS)}`;

  return allAsJson(
    db,
    sql`
    with cells as (
      select x, y, sum(dogs) as dogs, sum(missing) as missing,
        round(sum(lat_sum::float8) / sum(dogs)) / 1e5 as lat,
        round(sum(lng_sum::float8) / sum(dogs)) / 1e5 as lng
      from (
        select x, y, dogs, missing, lat_sum, lng_sum from map_cells where level = ${level}
        union all
        select floor(lng * ${scale})::int, floor(lat * ${scale})::int, dogs, missing, lat_sum, lng_sum
        from map_changes
      ) counts
      where ${isWithin(range)}
      group by x, y having sum(dogs) > 0
    )
    select * from (
      select alone.* from cells c, lateral (
        select ${PIN_COLUMNS} from dogs
        where ${ON_THE_MAP} and point(lng, lat) ~= point(c.lng, c.lat) offset 0
      ) alone
      where c.dogs = 1
      union all
      select json_build_array(x, y, dogs, missing), lat, lng, null, null, null, null, null, null
      from cells where dogs > 1
    ) markers
    ${when(
      asPins,
      (bbox) => sql`
      where not ${fewEnough}
      union all
      select ${PIN_COLUMNS} from dogs
      where ${fewEnough} and ${ON_THE_MAP} and point(lng, lat) <@ ${boxOf(bbox)}`,
    )}`,
  );
}

/** Moves a batch of changes into the cells of every level. True if more may be waiting. */
export async function foldMapChanges(db: Db): Promise<boolean> {
  if (!(await db.first(sql`select 1 from map_changes limit 1`))) return false;

  return db.transaction(async (tx) => {
    await takeTurnsOn(tx, 'map cells');
    const { count } = await tx.one<{ count: number }>(sql`
      with taken as (
        delete from map_changes
        where id = any(array(select id from map_changes order by id limit ${sql.lit(FOLD_BATCH)}))
        returning *
      ), folded as (
        insert into map_cells as c
        select level, floor(lng * 2 ^ level), floor(lat * 2 ^ level),
          sum(dogs), sum(missing), sum(lat_sum), sum(lng_sum)
        from taken, generate_series(${COARSEST_LEVEL}::int, ${FINEST_LEVEL}::int) level
        group by 1, 2, 3
        on conflict (level, x, y) do update set
          dogs = c.dogs + excluded.dogs, missing = c.missing + excluded.missing,
          lat_sum = c.lat_sum + excluded.lat_sum, lng_sum = c.lng_sum + excluded.lng_sum
      )
      select count(*) from taken`);
    return count === FOLD_BATCH;
  });
}
