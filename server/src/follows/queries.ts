import { sql, type Db } from '../db/database';
import type { CheckInType } from '../notifications/wording';

export interface CheckIn {
  dogId: string;
  name: string | null;
  type: CheckInType;
  authorId: string | null;
  /** Set on a missing pet only. */
  ownerId: string | null;
  arrivedAt: string;
  /** False if the entry was undone, or the dog hidden, before its followers were told. */
  stillStands: boolean;
}

export async function insertFollow(
  db: Db,
  userId: string,
  dogId: string,
  now: Date,
): Promise<void> {
  await db.run(sql`
    insert into follows (user_id, dog_id, created_at, quiet_until)
    values (${userId}, ${dogId}, ${now}, ${now}) on conflict do nothing`);
}

export async function deleteFollow(db: Db, userId: string, dogId: string): Promise<void> {
  await db.run(sql`delete from follows where user_id = ${userId} and dog_id = ${dogId}`);
}

export function selectFollowerIds(db: Db, dogId: string): Promise<string[]> {
  return db.column(sql`select user_id from follows where dog_id = ${dogId}`);
}

/** Takes the oldest check-ins off their queue. They return to it if the transaction fails. */
export function takeCheckIns(tx: Db): Promise<CheckIn[]> {
  return tx.all(sql`
    with taken as (
      delete from check_ins
      where id = any(array(select id from check_ins order by id limit 50 for update skip locked))
      returning *
    )
    select d.id as "dogId", d.name, a.type, a.created_by as "authorId",
      case d.kind when 'missingPet' then d.created_by end as "ownerId",
      taken.arrived_at as "arrivedAt", a.public and d.status <> 'hidden' as "stillStands"
    from taken join activities a on a.id = taken.activity_id join dogs d on d.id = a.dog_id
    order by d.id, taken.id`);
}

/** Starts a quiet time for each follower who is not in one. The row lock settles any race. */
export function claimFollowers(
  tx: Db,
  checkIn: CheckIn,
  exceptIds: string[],
  quietUntil: Date,
): Promise<string[]> {
  return tx.column(sql`
    update follows set quiet_until = ${quietUntil}
    where dog_id = ${checkIn.dogId} and quiet_until <= ${checkIn.arrivedAt}
      and user_id <> all(${exceptIds})
    returning user_id`);
}
