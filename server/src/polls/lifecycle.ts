import { POLL_RULES } from '@kapitaso/contract/limits';
import type { Poll } from '@kapitaso/contract/polls';

import { logLifeEvent } from '../activity/logging';
import { happenedAt, shift } from '../clock';
import type { Context } from '../context';
import { withLockedDog } from '../dogs/guards';
import type { DogState } from '../dogs/queries';
import { raiseAlert } from '../notifications/alerts';
import { announceDog } from '../realtime/announce';
import {
  extendPoll,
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

async function nameDog(
  tx: Context,
  dog: DogState,
  poll: Poll,
  winner: Poll['options'][number],
): Promise<void> {
  const { name } = winner;
  const at = happenedAt(poll.closesAt, tx.clock.now());
  const voterIds = await selectVoterIds(tx.db, poll.id);
  await recordResult(tx.db, dog.id, { ...winner, voters: voterIds.length, at });
  await logLifeEvent(tx, dog, 'named', { at, note: name });
  await raiseAlert(tx, [dog.createdBy, ...voterIds], dog.id, { kind: 'named', name });
}

/** Closes or reopens a poll that is won or out of time. The dog's lock makes that happen once. */
export async function settlePoll(tx: Context, dog: DogState): Promise<void> {
  const { openMs, winningVotes } = POLL_RULES;
  const now = tx.clock.now();
  const poll = await selectPoll(tx.db, dog.id, null);
  const overdueMs = now.getTime() - Date.parse(poll.closesAt);
  // The sort is stable, so a tie goes to the earlier suggestion.
  const [leader] = poll.options.toSorted((one, other) => other.votes - one.votes);
  const isWon = leader !== undefined && leader.votes >= winningVotes;
  if (poll.status === 'closed' || (overdueMs < 0 && !isWon)) return;

  if (leader?.votes) await nameDog(tx, dog, poll, leader);
  else await extendPoll(tx.db, poll.id, shift(now, openMs - (overdueMs % openMs)));
  await announceDog(tx, dog);
}

export async function closeDuePolls(ctx: Context): Promise<boolean> {
  const due = await selectDogsWithDuePolls(ctx.db, ctx.clock.now());
  for (const dogId of due) await withLockedDog(ctx, dogId, settlePoll);
  return due.length > 0;
}
