import { POLL_RULES } from '@kapitaso/contract/limits';
import type { Poll } from '@kapitaso/contract/polls';
import { nameKey } from '@kapitaso/contract/text';

import type { Caller } from '../accounts/callers';
import type { Context } from '../context';
import { requireVisible, withLockedDog } from '../dogs/guards';
import { announceDog } from '../realtime/announce';
import { Refusal } from '../refusal';
import { settlePoll } from './lifecycle';
import { requireKindName } from './profanity';
import { insertOption, insertVote, selectDogOfPoll, selectPoll } from './queries';

/** 0 for a name that is not in the poll. */
function placeOf(name: string, { options }: Poll): number {
  return options.findIndex((option) => nameKey(option.name) === nameKey(name)) + 1;
}

interface Move {
  name: string;
  /** Where the poll shows this move once it is made, which is how a resend is known. */
  shownAs: 'mySuggestion' | 'myVote';
  make(tx: Context, poll: Poll): Promise<void>;
}

async function takePart(ctx: Context, caller: Caller, pollId: string, move: Move): Promise<Poll> {
  const found = await selectDogOfPoll(ctx.db, pollId);
  if (!found) throw new Refusal('notFound');

  return withLockedDog(ctx, found.dogId, async (tx, dog) => {
    requireVisible(dog);
    // The time may have run out since the job last looked.
    await settlePoll(tx, dog);

    const poll = await selectPoll(tx.db, dog.id, caller.id);
    if (nameKey(poll[move.shownAs] ?? '') === nameKey(move.name)) return poll;
    if (poll.status === 'closed') throw new Refusal('pollClosed');

    await move.make(tx, poll);
    await settlePoll(tx, dog);
    await announceDog(tx, dog);
    return selectPoll(tx.db, dog.id, caller.id);
  });
}

/** Suggesting a name that is already there changes nothing, and leaves the caller their turn. */
export function suggestName(
  ctx: Context,
  caller: Caller,
  pollId: string,
  name: string,
): Promise<Poll> {
  return takePart(ctx, caller, pollId, {
    name,
    shownAs: 'mySuggestion',
    async make(tx, poll) {
      if (placeOf(name, poll) > 0) return;
      requireKindName(name);
      if (poll.mySuggestion) throw new Refusal('alreadySuggested');
      if (poll.options.length >= POLL_RULES.options) throw new Refusal('pollFull');
      const place = poll.options.length + 1;
      await insertOption(tx.db, pollId, { place, name, key: nameKey(name), userId: caller.id });
    },
  });
}

export function castVote(
  ctx: Context,
  caller: Caller,
  pollId: string,
  name: string,
): Promise<Poll> {
  return takePart(ctx, caller, pollId, {
    name,
    shownAs: 'myVote',
    async make(tx, poll) {
      if (poll.myVote) throw new Refusal('alreadyVoted');
      const place = placeOf(name, poll);
      if (place === 0)
        throw new Refusal('invalid', 'name: Suggest this name before voting for it.');
      await insertVote(tx.db, pollId, place, caller.id);
    },
  });
}
