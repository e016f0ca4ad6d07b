import type { Bbox } from '@kapitaso/contract/geo';

import { sql, type Db } from '../db/database';
import { boxOf } from '../db/geometry';
import type { Boundary, Ring } from './boundaryFile';

const polygonText = (ring: Ring): string => ring.map(([lng, lat]) => `${lng},${lat}`).join();

/** Rows up to this id are from earlier imports. */
export async function selectLastBoundaryId(db: Db): Promise<number> {
  const { id } = await db.one<{ id: number }>(
    sql`select coalesce(max(id), 0) as id from boundaries`,
  );
  return id;
}

export async function insertBoundaries(db: Db, boundaries: Boundary[]): Promise<void> {
  const rows = boundaries.flatMap(({ code, polygons }) =>
    polygons.map((rings) => {
      const [outline, ...holes] = rings.map(polygonText);
      return { code, outline, holes };
    }),
  );
  await db.run(sql`
    insert into boundaries (code, outline, holes)
    select * from json_to_recordset(${JSON.stringify(rows)})
      as given(code text, outline polygon, holes polygon[])`);
}

/** Takes back each new boundary that has fewer polygons than its old one, and gives their codes. */
export function deleteShrunkenBoundaries(db: Db, lastOldId: number): Promise<string[]> {
  return db.column(sql`
    with shrunken as (
      select code from boundaries group by code
      having count(*) filter (where id > ${lastOldId}) * 2 < count(*)
    ), deleted as (
      delete from boundaries where id > ${lastOldId} and code in (table shrunken) returning code
    )
    select distinct code from deleted`);
}

export async function deleteReplacedBoundaries(
  db: Db,
  lastOldId: number,
  codes: string[],
): Promise<void> {
  await db.run(sql`
    delete from boundaries using unnest(${codes}::text[]) as replaced(code)
    where boundaries.code = replaced.code and id <= ${lastOldId}`);
}

/** Statements that were planned while the table was empty would go on scanning all of it. */
export async function replanBoundaryQueries(db: Db): Promise<void> {
  await db.run(sql`analyze boundaries`);
}

export function selectPolygonsIn(db: Db, bbox: Bbox): Promise<{ code: string; rings: Ring[] }[]> {
  return db.all(sql`
    select code, translate(array_prepend(outline, holes)::text, '{}()"', '[][]')::json as rings
    from boundaries where outline && polygon(${boxOf(bbox)}) order by code, id`);
}
