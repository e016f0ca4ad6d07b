import type { Poll } from '@kapitaso/contract/polls';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { Refusal } from '@/domain/failures';
import { confirmByTouch } from '@/platform/haptics';
import { amendProfile, refreshDog } from '@/services/cache/dogs';
import { castVote, suggestName } from '@/services/polls';

const MOVES = { vote: castVote, suggestion: suggestName };

/** Sends a name. It never waits in the outbox, for the poll could close in the meantime. */
export function usePollMove(
  move: keyof typeof MOVES,
  dogId: string,
  pollId: string,
): UseMutationResult<Poll, Error, string> {
  return useMutation({
    mutationFn: (name) => MOVES[move](pollId, name),
    onSuccess: (poll) => {
      confirmByTouch();
      amendProfile(dogId, { poll });
    },
    // A refusal may mean that the poll has moved on.
    onError: (error) => void (error instanceof Refusal && refreshDog(dogId)),
  });
}
