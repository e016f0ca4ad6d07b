import type { AlertChoices } from '@kapitaso/contract/accounts';
import type { Alert } from '@kapitaso/contract/notifications';
import type { Language } from '@kapitaso/contract/vocabulary';

import { sql, when, type Db } from '../db/database';
import { PAGE_LIMIT } from '../db/paging';
import type { AlertText } from './wording';

export type Channel = 'push' | 'mail';

interface AlertRecord {
  kind: Alert['kind'];
  dogId: string;
  userIds: string[];
  wording: Record<Language, AlertText>;
  /** The choice that a user must have left on to get this alert at all. */
  choice: keyof AlertChoices | null;
  channels: Channel[];
}

export interface Delivery extends AlertText {
  id: number;
  attempts: number;
  userId: string;
  email: string | null;
  language: Language;
  dogId: string;
  at: string;
}

const ALERT_COLUMNS = sql`id, kind, dog_id as "dogId", title, body, at, read`;

/** Stores an alert for each user, in their language, with the deliveries that it is owed. */
export function insertAlerts(
  db: Db,
  record: AlertRecord,
  now: Date,
): Promise<(Alert & { userId: string })[]> {
  return db.all(sql`
    with stored as (
      insert into alerts (user_id, kind, dog_id, title, body, at)
      select u.id, ${record.kind}, ${record.dogId}, words ->> 'title', words ->> 'body', ${now}
      from users u, jsonb_extract_path(${JSON.stringify(record.wording)}, u.language) words
      where u.id = any(${record.userIds})
        and (u.alert_choices ->> ${record.choice}::text)::boolean is not false
      returning ${ALERT_COLUMNS}, user_id as "userId"
    ), queued as (
      insert into alert_deliveries (alert_id, channel, due_at)
      select id, channel, at from stored, unnest(${record.channels}::text[]) channel
      where channel = 'push' or (
        select (alert_choices ->> 'sightingEmails')::boolean from users where id = "userId"
      )
    )
    select * from stored`);
}

export function selectInbox(
  db: Db,
  userId: string,
  before: number | undefined,
): Promise<(Alert & { seq: number })[]> {
  return db.all(sql`
    select ${ALERT_COLUMNS}, seq from alerts
    where user_id = ${userId} ${when(before, (seq) => sql`and seq < ${seq}`)}
    order by seq desc ${PAGE_LIMIT}`);
}

export async function countUnread(db: Db, userId: string): Promise<number> {
  const { count } = await db.one<{ count: number }>(sql`
    select count(*) from alerts where user_id = ${userId} and not read`);
  return count;
}

export async function markAllRead(db: Db, userId: string): Promise<void> {
  await db.run(sql`update alerts set read = true where user_id = ${userId} and not read`);
}

/** Takes due deliveries until `leaseEnd`, after which another process may try them. */
export function claimDeliveries(
  db: Db,
  channel: Channel,
  now: Date,
  leaseEnd: Date,
): Promise<Delivery[]> {
  return db.all(sql`
    with claimed as (
      update alert_deliveries set due_at = ${leaseEnd}, attempts = attempts + 1
      where id = any(array(
        select id from alert_deliveries where channel = ${channel} and due_at <= ${now}
        order by due_at, id limit 10 for update skip locked
      ))
      returning *
    )
    select c.id, c.attempts, a.user_id as "userId", u.email, u.language, a.dog_id as "dogId",
      a.title, a.body, a.at
    from claimed c join alerts a on a.id = c.alert_id join users u on u.id = a.user_id
    order by c.id`);
}

/** Tries a delivery again at `retryAt`, or with null is done with it. */
export async function settleDelivery(db: Db, id: number, retryAt: Date | null): Promise<void> {
  await db.run(
    retryAt
      ? sql`update alert_deliveries set due_at = ${retryAt} where id = ${id}`
      : sql`delete from alert_deliveries where id = ${id}`,
  );
}
