import { sql, type Db, type Sql } from '../db/database';

export interface DeathReportRow {
  id: string;
  dogId: string;
  createdBy: string;
  story: string;
  passedOn: string | null;
  at: string;
}

const COLUMNS = sql`
  id, dog_id as "dogId", created_by as "createdBy", story, passed_on as "passedOn", at`;

/** Each person's first standing report, unless they are banned or were overruled on this dog. */
function countedReports(dogId: string): Sql {
  return sql`(
    select distinct on (r.created_by) r.*
    from death_reports r join users u on u.id = r.created_by
    where r.dog_id = ${dogId} and r.state = 'standing' and u.banned_at is null and not exists (
      select from death_reports earlier
      where earlier.dog_id = r.dog_id and earlier.created_by = r.created_by
        and earlier.state = 'overruled'
    )
    order by r.created_by, r.seq
  ) counted`;
}

/** A profile's `deathReports`, as one JSON value. */
export function deathReportsOf(dogId: string, viewerId: string | null): Sql {
  return sql`(
    select json_build_object(
      'confirmations', count(*), 'mine', bool_or(counted.created_by = ${viewerId}) is true
    ) from ${countedReports(dogId)}
  )`;
}

/** Oldest first. */
export function selectCountedReports(db: Db, dogId: string): Promise<DeathReportRow[]> {
  return db.all(sql`select ${COLUMNS} from ${countedReports(dogId)} order by seq`);
}

export function selectDeathReport(db: Db, id: string): Promise<DeathReportRow | undefined> {
  return db.first(sql`select ${COLUMNS} from death_reports where id = ${id}`);
}

/** False if the id is taken. */
export async function insertDeathReport(db: Db, report: DeathReportRow): Promise<boolean> {
  const { id, dogId, createdBy, story, passedOn, at } = report;
  const inserted = await db.run(sql`
    insert into death_reports (id, dog_id, created_by, story, passed_on, at)
    values (${id}, ${dogId}, ${createdBy}, ${story}, ${passedOn}, ${at})
    on conflict (id) do nothing`);
  return inserted > 0;
}

/** A dog's own creator is never overruled: nobody else can say that a missing pet has died. */
export async function setDeathReportsAside(
  db: Db,
  dogId: string,
  state: 'undone' | 'overruled',
): Promise<void> {
  await db.run(sql`
    update death_reports r
    set state = case r.created_by when d.created_by then 'undone' else ${state} end
    from dogs d where d.id = r.dog_id and r.dog_id = ${dogId} and r.state = 'standing'`);
}

/** Once told on the memorial, a story lives only there, where its author can change or delete it. */
export async function clearToldStories(db: Db, dogId: string): Promise<void> {
  await db.run(sql`update death_reports set story = '' where dog_id = ${dogId}`);
}
