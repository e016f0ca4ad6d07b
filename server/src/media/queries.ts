import type { Caller } from '../accounts/callers';
import { sql, type Db } from '../db/database';

/** Where photos show: an entry, or with no `activityId` the dog's own profile. */
export interface PhotoHolder {
  dogId: string;
  activityId: string | null;
}

interface PhotoAudience {
  /** Nothing shows it yet, and only its uploader knows the key. */
  isUnattached: boolean;
  isPublic: boolean | null;
  isForViewer: boolean | null;
}

export async function insertPhoto(db: Db, key: string, userId: string, now: Date): Promise<void> {
  await db.run(sql`
    insert into photos (key, created_by, created_at) values (${key}, ${userId}, ${now})`);
}

export function selectAudience(
  db: Db,
  key: string,
  viewer: Caller | null,
): Promise<PhotoAudience | undefined> {
  return db.first(sql`
    select p.state = 'unattached' as "isUnattached",
      bool_or(d.status <> 'hidden' and a.with_me is not true) as "isPublic",
      bool_or(
        d.status <> 'hidden' and ${viewer?.id ?? null}::uuid in (d.created_by, a.created_by)
        or ${viewer?.isModerator ?? false} and (a.with_me is not true or exists (
          select from reports r
          where r.dog_id = d.id and r.status = 'open' and p.key = any(r.post_photo_keys)
        ))
      ) as "isForViewer"
    from photos p
    left join photo_uses u on u.key = p.key
    left join dogs d on d.id = u.dog_id
    left join activities a on a.id = u.activity_id
    where p.key = ${key} and p.state <> 'discarded'
    group by p.key`);
}

/** Attaches those of `keys` that are this user's uploads, and resolves to how many they are. */
export function insertUses(
  db: Db,
  holder: PhotoHolder,
  keys: string[],
  userId: string,
): Promise<number> {
  // `is true` keeps the planner from looking for the keys among all of a busy user's photos.
  return db.run(sql`
    with own as (
      update photos set state = 'attached'
      where key = any(${keys}) and (created_by = ${userId}) is true and state <> 'discarded'
      returning key
    )
    insert into photo_uses (key, dog_id, activity_id)
    select key, ${holder.dogId}, ${holder.activityId} from own`);
}

export async function deleteUses(db: Db, holder: PhotoHolder, keys: string[]): Promise<void> {
  await db.run(sql`
    delete from photo_uses
    where key = any(${keys}) and dog_id = ${holder.dogId}
      and activity_id is not distinct from ${holder.activityId}`);
}

export function deleteUsesOnDog(db: Db, dogId: string): Promise<string[]> {
  return db.column(sql`delete from photo_uses where dog_id = ${dogId} returning key`);
}

export async function discardIfUnused(tx: Db, keys: string[]): Promise<void> {
  // Locked first, so that the next statement sees a use that was being added meanwhile.
  await tx.run(sql`select from photos where key = any(${keys}) order by key for update`);
  await tx.run(sql`
    update photos p set state = 'discarded'
    where key = any(${keys}) and not exists (select from photo_uses where key = p.key)`);
}

export async function discardUploadsBefore(db: Db, cutoff: Date): Promise<void> {
  await db.run(sql`
    update photos set state = 'discarded' where state = 'unattached' and created_at < ${cutoff}`);
}

export async function discardUploadsOf(db: Db, userId: string): Promise<void> {
  await db.run(sql`
    update photos set state = 'discarded' where state = 'unattached' and created_by = ${userId}`);
}

export function selectDiscarded(db: Db): Promise<string[]> {
  return db.column(sql`select key from photos where state = 'discarded' limit 100`);
}

export async function deletePhotos(db: Db, keys: string[]): Promise<void> {
  await db.run(sql`delete from photos where key = any(${keys})`);
}

/** The uploader of a photo on this dog, if the viewer can see it there. */
export function selectPhotoOnDog(
  db: Db,
  dogId: string,
  key: string,
  viewerId: string,
): Promise<{ createdBy: string | null } | undefined> {
  return db.first(sql`
    select p.created_by as "createdBy"
    from photos p join photo_uses u using (key) join dogs d on d.id = u.dog_id
    left join activities a on a.id = u.activity_id
    where key = ${key} and d.id = ${dogId}
      and (a.with_me is not true or ${viewerId} in (d.created_by, a.created_by))`);
}

/** Takes a photo off a dog's profile, and off each of its entries. */
export async function stripPhoto(tx: Db, dogId: string, key: string): Promise<void> {
  await tx.run(sql`
    update dogs set photo_keys = array_remove(photo_keys, ${key}) where id = ${dogId}`);
  await tx.run(sql`
    with uses as (delete from photo_uses where key = ${key} and dog_id = ${dogId} returning *)
    update activities set photo_keys = array_remove(photo_keys, ${key})
    where id in (select activity_id from uses)`);
}
