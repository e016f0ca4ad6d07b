import type { DogCorrection, Profile } from '@kapitaso/contract/dogs';

import type { Caller } from '../accounts/callers';
import { updateFirstEntry } from '../activity/queries';
import { happenedAt } from '../clock';
import type { Context } from '../context';
import { attachPhotos, detachPhotos } from '../media/photos';
import { pinIn, placePin, requireBarangay } from '../places/barangays';
import { requireKindName } from '../polls/profanity';
import { announceDog } from '../realtime/announce';
import { Refusal } from '../refusal';
import { requireCreator, requireVisible, withLockedDog } from './guards';
import { publicText } from './privacy';
import { profileAfterWrite } from './profile';
import { updateDogDetails, type DogState } from './queries';

/** A tagger can correct a name that they typed, but not take the naming from the neighbours. */
function requireRenameable(stray: DogState, name: string): void {
  if (name === stray.name) return;
  if (stray.nameLocked || stray.name === null) throw new Refusal('nameLocked');
  requireKindName(name);
}

async function replacePhotos(
  tx: Context,
  caller: Caller,
  dog: DogState,
  keys: string[],
): Promise<void> {
  const holder = { dogId: dog.id, activityId: null };
  const added = keys.filter((key) => !dog.photoKeys.includes(key));
  const dropped = dog.photoKeys.filter((key) => !keys.includes(key));
  await attachPhotos(tx, caller, holder, added);
  await detachPhotos(tx, holder, dropped);
}

/** The creator corrects their own pin. One that a neighbour placed later still comes after it. */
async function correctOrigin(tx: Context, dog: DogState, correction: DogCorrection): Promise<void> {
  const pin = pinIn(correction);
  const { barangayCode } = correction;
  const lastSeenAt = dog.kind === 'missingPet' ? correction.lastSeenAt : undefined;
  if (!pin && !barangayCode && !lastSeenAt) return;

  const now = tx.clock.now();
  const origin = {
    at: lastSeenAt ? happenedAt(lastSeenAt, now) : undefined,
    barangayCode: barangayCode ? requireBarangay(barangayCode).code : undefined,
    ...(pin && (await placePin(tx.db, pin))),
  };
  await updateFirstEntry(tx.db, dog.id, origin, now);
}

export async function correctDog(
  ctx: Context,
  caller: Caller,
  id: string,
  correction: DogCorrection,
): Promise<Profile> {
  await withLockedDog(ctx, id, async (tx, dog) => {
    requireCreator(requireVisible(dog), caller);
    const { name, marks, description, temperament, photoKeys } = correction;
    const isStray = dog.kind === 'stray';
    if (name && isStray) requireRenameable(dog, name);
    if (photoKeys) await replacePhotos(tx, caller, dog, photoKeys);

    await updateDogDetails(tx.db, id, {
      ...correction,
      name: publicText(dog, name),
      marks: publicText(dog, marks),
      description: isStray ? undefined : publicText(dog, description),
      temperament: isStray ? temperament : undefined,
    });
    await correctOrigin(tx, dog, correction);
    await announceDog(tx, dog);
  });
  return profileAfterWrite(ctx, caller, id);
}
