import { POLL_RULES } from '@kapitaso/contract/limits';

import { logLifeEvent } from '../activity/logging';
import { happenedAt, shift } from '../clock';
import type { Context } from '../context';
import { withLockedDog } from '../dogs/guards';
import type { DogState } from '../dogs/queries';
import { raiseAlert } from '../notifications/alerts';
import { announceDog } from '../realtime/announce';
import {
  extendPollsWithoutVotes,
  insertPoll,
  recordResult,
  selectDogsWithDuePolls,
  selectPoll,
  selectVoterIds,
} from './queries';

export function openPoll({ db, clock }: Context, dog: DogState): Promise<void> {
  const now = clock.now();
  return insertPoll(db, dog.id, now, shift(now, POLL_RULES.openMs));
}

/** Names the dog if its poll is out of time or has been won. The dog's lock makes that happen once. */
export async function closePollIfDecided(tx: Context, dog: DogState): Promise<void> {
  const now = tx.clock.now();
  const { id, status, closesAt, options } = await selectPoll(tx.db, dog.id, null);
  // The sort is stable, so a tie goes to the earlier suggestion.
  const [leader] = options.toSorted((one, other) => other.votes - one.votes);
  if (status === 'closed' || !leader?.votes) return;
  if (leader.votes < POLL_RULES.winningVotes && now < new Date(closesAt)) return;

  const { name } = leader;
  const at = happenedAt(closesAt, now);
  const voterIds = await selectVoterIds(tx.db, id);
  await recordResult(tx.db, dog.id, { ...leader, voters: voterIds.length, at });
  await logLifeEvent(tx, dog, 'named', { at, note: name });
  await raiseAlert(tx, [dog.createdBy, ...voterIds], dog.id, { kind: 'named', name });
  await announceDog(tx, dog);
}

export async function closeDuePolls(ctx: Context): Promise<boolean> {
  const now = ctx.clock.now();
  const due = await selectDogsWithDuePolls(ctx.db, now);
  if (due.length === 0) return false;

  const reopened = new Set(await extendPollsWithoutVotes(ctx.db, due, now, POLL_RULES.openMs));
  for (const dogId of due) {
    if (!reopened.has(dogId)) await withLockedDog(ctx, dogId, closePollIfDecided);
  }
  return true;
}
