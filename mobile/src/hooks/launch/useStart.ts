import { useMutation } from '@tanstack/react-query';

import { ensureSession } from '@/services/api';
import { markStarted } from '@/stores/session';

/** Start leads on at once. If the session cannot be had now, the first write asks again. */
export function useStart(): () => void {
  return useMutation({ onMutate: markStarted, mutationFn: ensureSession }).mutate;
}
