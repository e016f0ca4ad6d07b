import type { Activity } from '@kapitaso/contract/activity';

import type { Caller } from '../accounts/callers';
import type { Context } from '../context';
import { requireAuthor, requireVisible, withLockedDog } from '../dogs/guards';
import { publicText } from '../dogs/privacy';
import type { DogState } from '../dogs/queries';
import { detachPhotos } from '../media/photos';
import { announceDog } from '../realtime/announce';
import { Refusal } from '../refusal';
import { emptyEntry, selectEntry, updateNote, type EntryRow } from './queries';
import { toActivity } from './reading';

/** A feeding speaks for itself; a note has to say or show something. */
export function requireSubstance({ type, note, photoKeys, conditions, lat }: EntryRow): void {
  if (type === 'tagNote' && !note && photoKeys.length + conditions.length === 0 && lat === null) {
    throw new Refusal('invalid', 'note: This cannot be blank.');
  }
}

/** "Safe with me" is between the finder and the owner. */
export function canSee(viewer: Caller, entry: EntryRow, dog: DogState): boolean {
  return !entry.withMe || [entry.createdBy, dog.createdBy].includes(viewer.id);
}

async function findEntry(ctx: Context, id: string): Promise<EntryRow> {
  const entry = await selectEntry(ctx.db, id);
  if (!entry) throw new Refusal('notFound');
  return entry;
}

/** Runs `change` under the dog's lock, on an entry that the caller can see, and tells watchers. */
export async function changeEntry<Result>(
  ctx: Context,
  caller: Caller,
  id: string,
  change: (tx: Context, entry: EntryRow, dog: DogState) => Promise<Result>,
): Promise<Result> {
  const { dogId } = await findEntry(ctx, id);
  return withLockedDog(ctx, dogId, async (tx, dog) => {
    const entry = await findEntry(tx, id);
    if (!canSee(caller, entry, dog)) throw new Refusal('notFound');
    const result = await change(tx, entry, requireVisible(dog));
    if (!entry.withMe) await announceDog(tx, dog);
    return result;
  });
}

export function editNote(
  ctx: Context,
  caller: Caller,
  id: string,
  typed: string | null,
): Promise<Activity> {
  return changeEntry(ctx, caller, id, async (tx, entry, dog) => {
    if (entry.deleted) throw new Refusal('notFound');
    requireAuthor(entry, caller);
    const note = publicText(dog, typed);
    requireSubstance({ ...entry, note });
    if (note !== entry.note) await updateNote(tx.db, id, note, tx.clock.now());
    return toActivity(await findEntry(tx, id), caller.displayName, dog, caller);
  });
}

/** The entry made by tagging holds the dog's first pin, so it loses only its note. */
export async function removeEntry(tx: Context, { id, dogId, photoKeys }: EntryRow): Promise<void> {
  if (id === dogId) return updateNote(tx.db, id, null, tx.clock.now());
  await emptyEntry(tx.db, id, tx.clock.now());
  await detachPhotos(tx, { dogId, activityId: id }, photoKeys);
}

export function deleteOwnEntry(ctx: Context, caller: Caller, id: string): Promise<void> {
  return changeEntry(ctx, caller, id, async (tx, entry) => {
    requireAuthor(entry, caller);
    await removeEntry(tx, entry);
  });
}
