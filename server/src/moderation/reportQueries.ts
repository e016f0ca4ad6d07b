import type { NewReport } from '@kapitaso/contract/moderation';

import { sql, when, type Db } from '../db/database';
import type { Post } from './posts';

interface ReportRow {
  dogId: string;
  createdBy: string | null;
  post: Post;
}

export function selectReport(db: Db, id: string): Promise<ReportRow | undefined> {
  return db.first(sql`
    select dog_id as "dogId", created_by as "createdBy",
      json_build_object('kind', post_kind, 'id', post_id, 'createdBy', posted_by) as post
    from reports where id = ${id}`);
}

/** False if the id is taken. */
export async function insertReport(
  db: Db,
  report: NewReport & ReportRow,
  now: Date,
): Promise<boolean> {
  const { post } = report;
  const inserted = await db.run(sql`
    insert into reports (
      id, dog_id, created_by, reason, note, at, post_kind, post_id, post_text, post_photo_keys, posted_by
    ) values (
      ${report.clientId}, ${report.dogId}, ${report.createdBy}, ${report.reason},
      ${report.note ?? null}, ${now},
      ${post.kind}, ${post.id}, ${post.text ?? null}, ${post.photoKeys ?? []},
      (select id from users where id = ${post.createdBy} for key share)
    )
    on conflict (id) do nothing`);
  return inserted > 0;
}

/** The people whose word counts toward hiding a dog: not deleted, banned or overruled on it. */
export function selectDoubterIds(db: Db, dogId: string): Promise<string[]> {
  return db.column(sql`
    select u.id from reports r join users u on u.id = r.created_by
    where r.dog_id = ${dogId} and r.reason = 'incorrectSighting' and r.post_kind = 'profile'
      and u.banned_at is null
    group by u.id having bool_or(r.status = 'open') and not bool_or(r.overruled)`);
}

export async function overruleDoubters(db: Db, dogId: string): Promise<void> {
  await db.run(sql`
    update reports set overruled = true where dog_id = ${dogId} and reason = 'incorrectSighting'`);
}

/** Closes a dog's open reports, or only those on one post, and drops their copies of the text. */
export async function closeReports(
  db: Db,
  dogId: string,
  status: 'actioned' | 'dismissed',
  post?: Post,
): Promise<void> {
  await db.run(sql`
    update reports set status = ${status}, post_text = null
    where dog_id = ${dogId} and status = 'open'
      ${when(post, ({ kind, id }) => sql`and post_kind = ${kind} and post_id = ${id}`)}`);
}

export async function insertMute(db: Db, muterId: string, mutedId: string): Promise<void> {
  await db.run(sql`
    insert into mutes (created_by, user_id) select ${muterId}, id from users where id = ${mutedId}
    for key share on conflict do nothing`);
}

export async function deleteMutes(db: Db, muterId: string): Promise<void> {
  await db.run(sql`delete from mutes where created_by = ${muterId}`);
}
