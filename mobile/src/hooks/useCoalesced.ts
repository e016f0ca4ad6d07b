import { useCallback, useEffect, useRef } from 'react';

/** Gives a function that runs a task after `delayMs`, dropping others offered in the meantime. */
export function useCoalesced(delayMs: number): (task: () => unknown) => void {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);
  return useCallback(
    (task) => {
      timer.current ??= setTimeout(() => {
        timer.current = undefined;
        task();
      }, delayMs);
    },
    [delayMs],
  );
}
