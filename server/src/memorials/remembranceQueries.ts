import { sql, when, type Db } from '../db/database';
import { PAGE_LIMIT } from '../db/paging';

export interface RemembranceRow {
  id: string;
  dogId: string;
  createdBy: string | null;
  /** Null once deleted. */
  text: string | null;
  at: string;
}

const COLUMNS = sql`id, dog_id as "dogId", created_by as "createdBy", text, at`;

/** False if the id is taken. */
export async function insertRemembrance(db: Db, row: RemembranceRow): Promise<boolean> {
  const inserted = await db.run(sql`
    insert into remembrances (id, dog_id, created_by, text, at)
    values (${row.id}, ${row.dogId}, ${row.createdBy}, ${row.text}, ${row.at})
    on conflict (id) do nothing`);
  return inserted > 0;
}

export function selectRemembrance(db: Db, id: string): Promise<RemembranceRow | undefined> {
  return db.first(sql`select ${COLUMNS} from remembrances where id = ${id}`);
}

export function selectRemembrances(
  db: Db,
  dogId: string,
  mutedIds: string[],
  before: number | undefined,
): Promise<(RemembranceRow & { seq: number; by: string | null })[]> {
  return db.all(sql`
    select ${COLUMNS}, seq, (select display_name from users u where u.id = r.created_by) as by
    from remembrances r
    where dog_id = ${dogId} and text is not null and (created_by = any(${mutedIds})) is not true
      ${when(before, (seq) => sql`and seq < ${seq}`)}
    order by seq desc ${PAGE_LIMIT}`);
}

export async function emptyRemembrance(db: Db, id: string): Promise<void> {
  await db.run(sql`update remembrances set text = null where id = ${id}`);
}
