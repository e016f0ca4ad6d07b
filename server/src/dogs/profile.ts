import type { Profile } from '@kapitaso/contract/dogs';

import type { Caller } from '../accounts/callers';
import { inUtc } from '../clock';
import type { Context } from '../context';
import { barangayOf } from '../places/barangays';
import { Refusal } from '../refusal';
import { toDog } from './card';
import { requireVisible } from './guards';
import { isMuted, shownAuthor } from './privacy';
import { selectProfile, type ProfileRow } from './profileQuery';

function toProfile(row: ProfileRow, viewer: Caller | null, now: Date): Profile {
  const { poll, firstNote } = row;
  const mine = row.createdBy === viewer?.id;
  const start = row.trail?.[0];
  return {
    ...toDog(row, viewer, now),
    mine,
    ...(mine && row.ownerPetId ? { ownerPetId: row.ownerPetId } : {}),
    ...(mine && start ? { startBarangay: barangayOf(start.code) } : {}),
    following: row.following,
    poll: poll && { ...poll, closesAt: inUtc(poll.closesAt) },
    trail: (row.trail ?? []).map(({ id, lat, lng, at, code }) => ({
      activityId: id === row.id ? null : id,
      lat,
      lng,
      at: inUtc(at),
      barangay: barangayOf(code).name,
    })),
    firstNote:
      firstNote && !isMuted(row, viewer, firstNote.authorId)
        ? { text: firstNote.text, at: inUtc(firstNote.at), by: shownAuthor(row, firstNote.by) }
        : null,
    life: row.life,
    sightings: row.sightings,
    recentPhotoKeys: [...new Set(row.recentPhotoKeys)].filter(
      (key) => !row.photoKeys.includes(key),
    ),
    deathReports: row.deathReports,
  };
}

/** With no viewer, exactly what the public may see. */
export async function readProfile(
  ctx: Context,
  viewer: Caller | null,
  id: string,
): Promise<Profile> {
  const row = requireVisible(await selectProfile(ctx.db, id, viewer), viewer);
  return toProfile(row, viewer, ctx.clock.now());
}

/** The answer to a write by the dog's creator, which a resend gets even once the dog is hidden. */
export async function profileAfterWrite(
  ctx: Context,
  creator: Caller,
  id: string,
): Promise<Profile> {
  const row = await selectProfile(ctx.db, id, creator);
  if (!row) throw new Refusal('notFound');
  return toProfile(row, creator, ctx.clock.now());
}
