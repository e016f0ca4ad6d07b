import type { DogStatus } from '@kapitaso/contract/vocabulary';

import type { Caller } from '../accounts/callers';
import { transact, type Context } from '../context';
import { Refusal } from '../refusal';
import { lockDogState, selectDogState, type DogState } from './queries';

/** A hidden dog is not there, except for a moderator who is reading. */
export function requireVisible<Found extends { status: DogStatus; isWithdrawn?: boolean }>(
  dog: Found | undefined,
  reader: Caller | null = null,
): Found {
  if (!dog || dog.isWithdrawn || (dog.status === 'hidden' && !reader?.isModerator)) {
    throw new Refusal('notFound');
  }
  return dog;
}

export function requireCreator(dog: Pick<DogState, 'createdBy'>, caller: Caller): void {
  if (dog.createdBy !== caller.id) throw new Refusal('ownerOnly');
}

/** A stray has a tagger, but no owner. */
export function requireOwner(dog: DogState, caller: Caller): void {
  requireCreator(dog, caller);
  if (dog.kind !== 'missingPet') {
    throw new Refusal('ownerOnly', 'Only the owner of a missing pet can do this.');
  }
}

export function requireAuthor(post: { createdBy: string | null }, caller: Caller): void {
  if (post.createdBy !== caller.id) throw new Refusal('authorOnly');
}

export async function findVisibleDog(
  ctx: Context,
  id: string,
  reader: Caller | null,
): Promise<DogState> {
  return requireVisible(await selectDogState(ctx.db, id), reader);
}

/** Runs `work` in a transaction that holds the dog's lock. The dog may be a hidden one. */
export function withLockedDog<Result>(
  ctx: Context,
  id: string,
  work: (tx: Context, dog: DogState) => Promise<Result>,
): Promise<Result> {
  return transact(ctx, async (tx) => {
    const dog = await lockDogState(tx.db, id);
    if (!dog) throw new Refusal('notFound');
    return work(tx, dog);
  });
}

/** Whether a record under this clientId is the caller's own earlier send. Another's is refused. */
export function isResend<Stored extends { dogId: string; createdBy: string | null }>(
  stored: Stored | undefined,
  dogId: string,
  caller: Caller,
): stored is Stored {
  if (!stored) return false;
  if (stored.createdBy !== caller.id || stored.dogId !== dogId) throw new Refusal('idTaken');
  return true;
}
