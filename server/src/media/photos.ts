import { randomUUID } from 'node:crypto';

import fastq from 'fastq';

import { DAY_MS } from '@kapitaso/contract/limits';

import type { Caller } from '../accounts/callers';
import { shift } from '../clock';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import {
  deletePhotos,
  deleteUses,
  deleteUsesOnDog,
  discardIfUnused,
  discardUploadsBefore,
  insertPhoto,
  insertUses,
  selectAudience,
  selectDiscarded,
  stripPhoto,
  type PhotoHolder,
} from './queries';

// A phone that is away for longer is told `photoUnknown`, and uploads again.
const UNATTACHED_KEPT_MS = 30 * DAY_MS;

// A photo takes one of Node's four threads, which also read files and compress.
const PHOTOS_AT_ONCE = 2;
const darkroom = fastq.promise(
  async (upload: Buffer) => (await import('./renderPhoto')).renderPhoto(upload),
  PHOTOS_AT_ONCE,
);

export async function uploadPhoto(ctx: Context, caller: Caller, upload: Buffer): Promise<string> {
  const renditions = await darkroom.push(upload);
  const key = randomUUID();
  // The row comes first, so that the sweep knows of every file that a crash could leave.
  await insertPhoto(ctx.db, key, caller.id, ctx.clock.now());
  await ctx.photos.write(key, renditions);
  return key;
}

/** Refuses a photo that the viewer may not see, as if there were none. */
export async function checkPhotoAccess(
  ctx: Context,
  viewer: Caller | null,
  key: string,
): Promise<'public' | 'private'> {
  const audience = await selectAudience(ctx.db, key, viewer);
  if (audience?.isPublic) return 'public';
  if (audience?.isUnattached || audience?.isForViewer) return 'private';
  throw new Refusal('notFound');
}

export async function attachPhotos(
  tx: Context,
  caller: Caller,
  holder: PhotoHolder,
  keys: string[],
): Promise<void> {
  if (keys.length === 0) return;
  const attached = await insertUses(tx.db, holder, keys, caller.id);
  if (attached < keys.length) throw new Refusal('photoUnknown');
}

async function discard(tx: Context, keys: string[]): Promise<void> {
  await discardIfUnused(tx.db, keys);
  tx.db.afterCommit(() => tx.nudge('sweepPhotos'));
}

/** Takes photos off their holder, and deletes those that nothing else shows. */
export async function detachPhotos(
  tx: Context,
  holder: PhotoHolder,
  keys: string[],
): Promise<void> {
  if (keys.length === 0) return;
  await deleteUses(tx.db, holder, keys);
  await discard(tx, keys);
}

export async function removePhotoFromDog(tx: Context, dogId: string, key: string): Promise<void> {
  await stripPhoto(tx.db, dogId, key);
  await discard(tx, [key]);
}

export async function detachAllPhotos(tx: Context, dogId: string): Promise<void> {
  await discard(tx, await deleteUsesOnDog(tx.db, dogId));
}

export async function sweepPhotos({ db, clock, photos }: Context): Promise<boolean> {
  await discardUploadsBefore(db, shift(clock.now(), -UNATTACHED_KEPT_MS));
  const keys = await selectDiscarded(db);
  for (const key of keys) await photos.remove(key);
  await deletePhotos(db, keys);
  return keys.length > 0;
}
