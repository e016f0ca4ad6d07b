import type { NewDog, NewMissingPet, NewStray, Profile } from '@kapitaso/contract/dogs';
import { ANONYMOUS_TAGS_PER_DAY } from '@kapitaso/contract/limits';
import { startOfManilaDay, startOfNextManilaDay } from '@kapitaso/contract/manila';

import type { Caller } from '../accounts/callers';
import { insertEntry, type EntryRecord } from '../activity/queries';
import { happenedAt } from '../clock';
import { transact, type Context } from '../context';
import { takeTurnsOn } from '../db/database';
import { attachPhotos } from '../media/photos';
import { alertOwnersOfLookAlike } from '../missing/lookAlikes';
import { placePin } from '../places/barangays';
import { openPoll } from '../polls/lifecycle';
import { requireKindName } from '../polls/profanity';
import { announceDog, announceEntry } from '../realtime/announce';
import { Refusal } from '../refusal';
import { isResend } from './guards';
import { publicText } from './privacy';
import { profileAfterWrite } from './profile';
import {
  countTagsSince,
  insertDog,
  selectDogState,
  type DogRecord,
  type DogState,
} from './queries';

type Particulars = Pick<DogRecord, 'kind' | 'ownerPetId' | 'temperament' | 'description'>;
type FirstEntry = Pick<EntryRecord, 'type' | 'at' | 'note' | 'conditions'>;

async function createDog(
  tx: Context,
  caller: Caller,
  input: NewDog,
  particulars: Particulars,
  firstEntry: FirstEntry,
): Promise<DogState> {
  const now = tx.clock.now();
  const origin = { id: input.clientId, createdBy: caller.id, pin: await placePin(tx.db, input) };
  const record: DogRecord = {
    ...origin,
    ...particulars,
    name: publicText(particulars, input.name ?? null),
    marks: publicText(particulars, input.marks ?? null),
    description: publicText(particulars, particulars.description),
    sex: input.sex ?? 'unknown',
    colours: input.colours ?? [],
    photoKeys: input.photoKeys,
  };

  const dog = await insertDog(tx.db, record, now);
  if (!dog || !(await insertEntry(tx.db, dog, { ...origin, ...firstEntry }, now))) {
    throw new Refusal('idTaken');
  }
  await attachPhotos(tx, caller, { dogId: dog.id, activityId: null }, input.photoKeys);
  await announceDog(tx, dog);
  return dog;
}

async function requireTagsLeft({ db, clock }: Context, caller: Caller): Promise<void> {
  const now = clock.now();
  if ((await countTagsSince(db, caller.id, startOfManilaDay(now))) >= ANONYMOUS_TAGS_PER_DAY) {
    const untilTomorrow = startOfNextManilaDay(now).getTime() - now.getTime();
    throw new Refusal('dailyTagLimit').retryAfter(untilTomorrow);
  }
}

async function tagStray(tx: Context, caller: Caller, input: NewStray): Promise<void> {
  const { name, temperament = null, note, conditions, at } = input;
  if (name) requireKindName(name);
  if (caller.isAnonymous) await requireTagsLeft(tx, caller);

  const dog = await createDog(
    tx,
    caller,
    input,
    { kind: 'stray', temperament, ownerPetId: null, description: null },
    { type: 'tagNote', at: happenedAt(at, tx.clock.now()), note, conditions },
  );
  if (!name) await openPoll(tx, dog);
  await alertOwnersOfLookAlike(tx, dog);
  announceEntry(tx, { id: dog.id, dogId: dog.id, type: 'tagNote' }, dog);
}

async function reportMissing(tx: Context, caller: Caller, input: NewMissingPet): Promise<void> {
  if (caller.isAnonymous) throw new Refusal('signInRequired');
  const { ownerPetId, description, lastSeenAt } = input;
  await createDog(
    tx,
    caller,
    input,
    { kind: 'missingPet', temperament: null, ownerPetId, description },
    { type: 'lastSeen', at: happenedAt(lastSeenAt, tx.clock.now()) },
  );
}

export async function postDog(ctx: Context, caller: Caller, input: NewDog): Promise<Profile> {
  const dogId = input.clientId;
  await transact(ctx, async (tx) => {
    // One at a time, so that neither a concurrent resend nor a sixth tag slips past its check.
    await takeTurnsOn(tx.db, `dogs of ${caller.id}`);
    const stored = await selectDogState(tx.db, dogId);
    if (isResend(stored && { ...stored, dogId }, dogId, caller)) return;
    if (input.kind === 'missingPet') await reportMissing(tx, caller, input);
    else await tagStray(tx, caller, input);
  });
  return profileAfterWrite(ctx, caller, dogId);
}
