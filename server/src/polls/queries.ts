import type { Poll } from '@kapitaso/contract/polls';
import { foldText } from '@kapitaso/contract/text';

import { inUtc } from '../clock';
import { sql, type Db, type Sql } from '../db/database';
import { PLACE_COLUMNS, type DogPlace } from '../dogs/queries';

interface PollResult {
  name: string;
  votes: number;
  voters: number;
  at: Date;
}

const IS_RUNNING = sql`winner is null and not stopped`;

/** A dog's Poll as one JSON value, or null. An option's place is its index plus one. */
export function pollOf(dogId: string, viewerId: string | null): Sql {
  return sql`(
    select json_build_object(
      'id', p.id,
      'status', case when ${IS_RUNNING} then 'open' else 'closed' end,
      'closesAt', p.closes_at,
      'winner', p.winner,
      'options', array(
        select json_build_object('name', o.name, 'votes',
          (select count(*) from votes v where v.poll_id = p.id and v.place = o.place))
        from poll_options o where o.poll_id = p.id order by o.place
      ),
      'myVote', (
        select o.name from votes v join poll_options o using (poll_id, place)
        where v.poll_id = p.id and v.user_id = ${viewerId}
      ),
      'mySuggestion', (
        select o.name from poll_options o where o.poll_id = p.id and o.created_by = ${viewerId}
      )
    )
    from polls p where p.dog_id = ${dogId}
  )`;
}

export async function selectPoll(db: Db, dogId: string, viewerId: string | null): Promise<Poll> {
  const { poll } = await db.one<{ poll: Poll }>(sql`select ${pollOf(dogId, viewerId)} as poll`);
  return { ...poll, closesAt: inUtc(poll.closesAt) };
}

export function selectDogOfPoll(db: Db, pollId: string): Promise<{ dogId: string } | undefined> {
  return db.first(sql`select dog_id as "dogId" from polls where id = ${pollId}`);
}

export async function insertPoll(db: Db, dogId: string, now: Date, closesAt: Date): Promise<void> {
  await db.run(sql`
    insert into polls (dog_id, opens_at, closes_at) values (${dogId}, ${now}, ${closesAt})`);
}

export async function insertOption(
  db: Db,
  pollId: string,
  option: { place: number; name: string; key: string; userId: string },
): Promise<void> {
  await db.run(sql`
    insert into poll_options (poll_id, place, name, name_key, created_by)
    values (${pollId}, ${option.place}, ${option.name}, ${option.key}, ${option.userId})`);
}

export async function insertVote(
  db: Db,
  pollId: string,
  place: number,
  userId: string,
): Promise<void> {
  await db.run(sql`
    insert into votes (poll_id, place, user_id) values (${pollId}, ${place}, ${userId})`);
}

export function selectVoterIds(db: Db, pollId: string): Promise<string[]> {
  return db.column(sql`select user_id from votes where poll_id = ${pollId}`);
}

export function selectDogsWithDuePolls(db: Db, now: Date): Promise<string[]> {
  return db.column(sql`
    select dog_id from polls where ${IS_RUNNING} and closes_at <= ${now}
    order by closes_at limit 20`);
}

export async function extendPoll(db: Db, pollId: string, closesAt: Date): Promise<void> {
  await db.run(sql`update polls set closes_at = ${closesAt} where id = ${pollId}`);
}

export async function recordResult(tx: Db, dogId: string, result: PollResult): Promise<void> {
  await tx.run(sql`
    update polls set winner = ${result.name}, winning_votes = ${result.votes},
      voters = ${result.voters}, closes_at = ${result.at}
    where dog_id = ${dogId}`);
  await tx.run(sql`
    update dogs set name = ${result.name}, search_name = ${foldText(result.name)}, name_locked = true
    where id = ${dogId}`);
}

export function selectDogsBeingNamedBy(db: Db, userId: string): Promise<DogPlace[]> {
  return db.all(sql`
    select ${PLACE_COLUMNS} from dogs where id = any(array(
      select dog_id from votes join polls on polls.id = poll_id
      where user_id = ${userId} and ${IS_RUNNING}
    ))`);
}
