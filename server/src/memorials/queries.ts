import type { FullMemorial, MemorialEdit } from '@kapitaso/contract/memorials';
import { countCharacters } from '@kapitaso/contract/text';

import { allAsJson, asIso, givenOr, sql, when, type Db, type Sql } from '../db/database';
import { PAGE_LIMIT } from '../db/paging';
import { CARD_COLUMNS, LIFE_COLUMN, type CardRow } from '../dogs/card';
import { FIRST_NOTE, type ProfileRow } from '../dogs/profileQuery';
import { ALL_DOGS, gathered } from '../dogs/queries';
import type { DeathReportRow } from './deathQueries';

export interface MemorialRow
  extends CardRow, Pick<FullMemorial, 'story' | 'passedOn' | 'candles' | 'life'> {
  diedAt: string;
  mournedFrom: string;
  authorId: string | null;
}

interface FullMemorialRow
  extends
    MemorialRow,
    Pick<FullMemorial, 'storyBy' | 'litToday' | 'feeders' | 'naming'>,
    Pick<ProfileRow, 'createdBy' | 'firstNote'> {
  firstAt: string;
  firstBarangayCode: string;
}

interface MemorialFilter {
  barangay?: string;
  /** Folded, as names are for searching. */
  namePart?: string | null;
  mournedFrom?: string[];
  cursor?: { at: string; id: string };
}

const MEMORIAL_COLUMNS = sql`
  ${CARD_COLUMNS}, ${LIFE_COLUMN}, ${asIso(sql`d.died_at`)} as "diedAt", m.story,
  m.passed_on as "passedOn", m.mourned_from as "mournedFrom", m.candles, m.created_by as "authorId"`;

const PIECE_LENGTH = 3;
const MANY_NAMESAKES = 50;

/** A common name soon fills a page from the newest memorials. A rare one has to be looked up. */
async function candidatesNamed(db: Db, part: string): Promise<Sql> {
  if (countCharacters(part) < PIECE_LENGTH) return ALL_DOGS;
  const ids = await db.column<string>(sql`
    select id from dogs where status = 'deceased' and pieces_of(search_name) @> (select pieces_of(${part}))
    limit ${sql.lit(MANY_NAMESAKES)}`);
  return ids.length < MANY_NAMESAKES ? gathered(sql`id = any(${ids})`) : ALL_DOGS;
}

export async function selectMemorials(db: Db, filter: MemorialFilter): Promise<MemorialRow[]> {
  const candidates = await candidatesNamed(db, filter.namePart ?? '');
  return allAsJson(
    db,
    sql`
    select ${MEMORIAL_COLUMNS} from dogs d join memorials m on m.dog_id = d.id
    where d.id = any(array(
      select id from ${candidates} where status = 'deceased'
        ${when(filter.barangay, (code) => sql`and barangay_code = ${code}`)}
        ${when(filter.namePart, (part) => sql`and strpos(search_name, ${part}) > 0`)}
        ${when(
          filter.mournedFrom,
          (days) => sql`
          and id = any(array(select dog_id from memorials where mourned_from = any(${days})))`,
        )}
        ${when(filter.cursor, ({ at, id }) => sql`and (died_at, id) < (${at}, ${id})`)}
      order by died_at desc, id desc ${PAGE_LIMIT}
    ))
    order by d.died_at desc, d.id desc`,
  );
}

/** Finds that of a hidden dog too. */
export function selectMemorial(
  db: Db,
  dogId: string,
  viewerId: string | null,
  today: string,
): Promise<FullMemorialRow | undefined> {
  return db.first(sql`
    select ${MEMORIAL_COLUMNS}, d.feeders, d.created_by as "createdBy", ${FIRST_NOTE} as "firstNote",
      origin.at as "firstAt", origin.barangay_code as "firstBarangayCode",
      (select display_name from users where id = m.created_by) as "storyBy",
      exists (
        select from candles where dog_id = d.id and user_id = ${viewerId} and lit_on >= ${today}
      ) as "litToday",
      (
        select json_build_object('at', closes_at, 'votes', winning_votes, 'voters', voters)
        from polls where dog_id = d.id and winner is not null
      ) as naming
    from dogs d join memorials m on m.dog_id = d.id join activities origin on origin.id = d.id
    where d.id = ${dogId} and d.died_at is not null and d.withdrawn_at is null`);
}

/** After an undone memorial, a new one keeps its candles and remembrances. */
export async function upsertMemorial(db: Db, report: DeathReportRow, today: string): Promise<void> {
  await db.run(sql`
    insert into memorials (dog_id, story, created_by, passed_on, reported_on)
    values (${report.dogId}, ${report.story}, ${report.createdBy}, ${report.passedOn}, ${today})
    on conflict (dog_id) do update set story = excluded.story, created_by = excluded.created_by,
      passed_on = excluded.passed_on, reported_on = excluded.reported_on`);
}

export async function updateMemorial(db: Db, dogId: string, edit: MemorialEdit): Promise<void> {
  await db.run(sql`
    update memorials
    set story = ${givenOr(edit.story, 'story')}, passed_on = ${givenOr(edit.passedOn, 'passed_on')}
    where dog_id = ${dogId}`);
}

export function selectStory(
  db: Db,
  dogId: string,
): Promise<{ text: string; createdBy: string | null } | undefined> {
  return db.first(sql`
    select story as text, created_by as "createdBy" from memorials
    where dog_id = ${dogId} and story is not null`);
}

/** Its author goes with it, and so cannot write it back. */
export async function removeStory(db: Db, dogId: string, authorId: string | null): Promise<void> {
  await db.run(sql`
    update memorials set story = null, created_by = null
    where dog_id = ${dogId} and created_by is not distinct from ${authorId}`);
}

/** Resolves to the memorial's count, which a second candle on one day leaves as it is. */
export function insertCandle(
  db: Db,
  dogId: string,
  userId: string,
  today: string,
): Promise<{ candles: number }> {
  return db.one(sql`
    with lit as (
      insert into candles (user_id, dog_id, lit_on) values (${userId}, ${dogId}, ${today})
      on conflict (user_id, dog_id) do update set lit_on = excluded.lit_on
        where candles.lit_on < excluded.lit_on
      returning 1
    )
    update memorials set candles = candles + (select count(*) from lit)
    where dog_id = ${dogId} returning candles`);
}
