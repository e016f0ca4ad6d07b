import { randomUUID } from 'node:crypto';

import type { Activity, NewActivity } from '@kapitaso/contract/activity';
import type { ActivityType, DogKind, LoggedActivityType } from '@kapitaso/contract/vocabulary';

import type { Caller } from '../accounts/callers';
import { happenedAt } from '../clock';
import type { Context } from '../context';
import { isResend, requireCreator, requireVisible, withLockedDog } from '../dogs/guards';
import { publicText } from '../dogs/privacy';
import type { DogState } from '../dogs/queries';
import { attachPhotos } from '../media/photos';
import { alertOwnerOfSighting } from '../missing/sightings';
import { pinIn, placePin } from '../places/barangays';
import { announceDog, announceEntry } from '../realtime/announce';
import { Refusal } from '../refusal';
import { requireSubstance } from './editing';
import type { CareWriter } from './plainCare';
import { insertEntry, selectEntry, type EntryRecord } from './queries';
import { toActivity } from './reading';

const LIVING_STRAY = { kind: 'stray', status: 'active' } as const;

function photoKeysIn({ photoKey, photoKeys }: NewActivity): string[] {
  return photoKey ? [photoKey] : (photoKeys ?? []);
}

async function toRecord(
  ctx: Context,
  caller: Caller,
  dog: { kind: DogKind },
  input: NewActivity,
): Promise<EntryRecord> {
  const { type } = input;
  // Care holds no coordinates, and neither does an owner's update: they would trace a person.
  const takesPin = type === 'sighting' || (type === 'tagNote' && dog.kind === 'stray');
  const pin = takesPin ? pinIn(input) : null;
  return {
    id: input.clientId,
    type,
    createdBy: caller.id,
    at: happenedAt(input.at, ctx.clock.now()),
    note: publicText(dog, input.note),
    photoKeys: photoKeysIn(input),
    // A passer-by's guess is no badge for somebody's pet.
    conditions: dog.kind === 'stray' ? input.conditions : null,
    pin: pin && (await placePin(ctx.db, pin)),
    withMe: input.withMe ?? false,
    isCheckIn: type !== 'tagNote' && !input.withMe,
  };
}

function requireOpenTo(dog: DogState, caller: Caller, { type, withMe }: NewActivity): void {
  requireVisible(dog);
  if (dog.status === 'deceased') throw new Refusal('dogDeceased');
  if (dog.status === 'found' && type === 'sighting') throw new Refusal('alreadyFound');
  if (dog.kind === 'missingPet' && type === 'tagNote') requireCreator(dog, caller);
  if (withMe && (dog.kind !== 'missingPet' || type !== 'sighting')) {
    throw new Refusal('invalid', 'withMe: Only a sighting of a missing pet can be private.');
  }
}

/**
 * Most entries are care for a living stray, with no photo. No rule can refuse those, so they share
 * a statement, with no transaction. Undefined where the entry or the dog is of another sort.
 */
async function logPlainCare(
  ctx: Context,
  writeCare: CareWriter,
  caller: Caller,
  dogId: string,
  input: NewActivity,
): Promise<Activity | undefined> {
  const isCare = input.type === 'feeding' || input.type === 'vetVisit';
  if (!isCare || input.withMe || photoKeysIn(input).length > 0) return undefined;

  const dog = { id: dogId, ...LIVING_STRAY };
  const record = await toRecord(ctx, caller, dog, input);
  const entry = await writeCare({ dog, entry: record });
  if (!entry) return undefined;
  announceEntry(ctx, entry, entry.dogWas);
  return toActivity(entry, caller.displayName, dog, caller);
}

function logWithChecks(
  ctx: Context,
  caller: Caller,
  dogId: string,
  input: NewActivity,
): Promise<Activity> {
  return withLockedDog(ctx, dogId, async (tx, dog) => {
    if (input.clientId === dogId) throw new Refusal('idTaken');
    const stored = await selectEntry(tx.db, input.clientId);
    if (isResend(stored, dogId, caller)) return toActivity(stored, caller.displayName, dog, caller);
    requireOpenTo(dog, caller, input);

    const record = await toRecord(tx, caller, dog, input);
    const entry = await insertEntry(tx.db, dog, record, tx.clock.now());
    if (!entry) throw new Refusal('idTaken');
    requireSubstance(entry);
    await attachPhotos(tx, caller, { dogId, activityId: entry.id }, entry.photoKeys);

    const { pin, at } = record;
    if (pin && dog.kind === 'missingPet') {
      await alertOwnerOfSighting(tx, dog, { ...pin, at, withMe: entry.withMe });
    }
    if (!entry.withMe) {
      announceEntry(tx, entry, dog, { ...dog, ...pin });
      if (pin) await announceDog(tx, dog);
    }
    return toActivity(entry, caller.displayName, dog, caller);
  });
}

export async function logActivity(
  ctx: Context,
  writeCare: CareWriter,
  caller: Caller,
  dogId: string,
  input: NewActivity,
): Promise<Activity> {
  return (
    (await logPlainCare(ctx, writeCare, caller, dogId, input)) ??
    logWithChecks(ctx, caller, dogId, input)
  );
}

/** An entry that nobody wrote. Log it while the locked dog still has the status it was read with. */
export async function logLifeEvent(
  tx: Context,
  dog: DogState,
  type: Exclude<ActivityType, LoggedActivityType>,
  details: { at: Date; note?: string },
): Promise<void> {
  const id = randomUUID();
  await insertEntry(tx.db, dog, { id, type, createdBy: null, ...details }, tx.clock.now());
  announceEntry(tx, { id, type, dogId: dog.id }, dog);
}
