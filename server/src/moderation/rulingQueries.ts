import type { Report, RulingRecord } from '@kapitaso/contract/moderation';

import { sql, when, type Db } from '../db/database';
import { PAGE_LIMIT } from '../db/paging';
import { CARD_COLUMNS, type CardRow } from '../dogs/card';

export interface QueueRow extends CardRow {
  reports: Report[];
}

interface Ruling {
  action: RulingRecord['action'];
  dogId: string;
  reportId: string | null;
  moderatorId: string;
}

const QUEUE_COLUMNS = sql`${CARD_COLUMNS}, to_json(array(
  select json_build_object('id', id, 'reason', reason, 'note', note, 'at', at,
    'post', case when post_kind <> 'profile' then
      json_build_object('kind', post_kind, 'text', post_text, 'photoKeys', array(
        select key from photos where key = any(post_photo_keys) and state = 'attached'
      ))
    end)
  from reports where dog_id = d.id and status = 'open' order by seq limit 100
)) as reports`;

/** Dogs with open reports, the one that has waited longest first. */
export function selectReportedDogs(
  db: Db,
  after: number | undefined,
): Promise<(QueueRow & { seq: number })[]> {
  return db.all(sql`
    select ${QUEUE_COLUMNS}, oldest.seq from reports oldest join dogs d on d.id = oldest.dog_id
    where oldest.status = 'open' and d.withdrawn_at is null and oldest.seq > ${after ?? 0}
      and not exists (
        select from reports where dog_id = oldest.dog_id and status = 'open' and seq < oldest.seq
      )
    order by oldest.seq ${PAGE_LIMIT}`);
}

export function selectHiddenDogs(
  db: Db,
  cursor: { at: string; id: string } | undefined,
): Promise<(QueueRow & { hiddenAt: string })[]> {
  return db.all(sql`
    select ${QUEUE_COLUMNS}, hidden_at as "hiddenAt" from dogs d
    where hidden_at is not null and withdrawn_at is null
      ${when(cursor, ({ at, id }) => sql`and (hidden_at, id) < (${at}, ${id})`)}
    order by hidden_at desc, id desc ${PAGE_LIMIT}`);
}

/** False for a moderator, who cannot be banned. */
export async function banUser(db: Db, userId: string, now: Date): Promise<boolean> {
  const banned = await db.run(sql`
    update users set banned_at = coalesce(banned_at, ${now}) where id = ${userId} and role = 'user'`);
  return banned > 0;
}

export async function insertRuling(db: Db, ruling: Ruling, now: Date): Promise<void> {
  await db.run(sql`
    insert into rulings (action, dog_id, report_id, created_by, at)
    values (${ruling.action}, ${ruling.dogId}, ${ruling.reportId}, ${ruling.moderatorId}, ${now})`);
}

export function selectRulings(db: Db, before: number | undefined): Promise<RulingRecord[]> {
  return db.all(sql`
    select r.id::text, action, dog_id as "dogId", at,
      (select name from dogs where id = r.dog_id) as "dogName",
      (select coalesce(display_name, email) from users where id = r.created_by) as by
    from rulings r ${when(before, (id) => sql`where r.id < ${id}`)}
    order by r.id desc ${PAGE_LIMIT}`);
}
