import { useCallback, useEffect, useRef } from 'react';

type Task = () => unknown;

/**
 * Gives a function that runs the latest task offered, after `delayMs`. One that is offered while
 * another runs waits for it to end: on slow data, restarting a fetch each time would starve it.
 */
export function useCoalesced(delayMs: number): (task: Task) => void {
  const next = useRef<Task>(null);
  const busy = useRef(false);
  const mounted = useRef(true);
  useEffect(() => {
    mounted.current = true;
    return () => void (mounted.current = false);
  }, []);

  return useCallback(
    (task) => {
      function runNext(): void {
        busy.current = next.current !== null;
        if (!busy.current) return;
        setTimeout(() => {
          const due = mounted.current ? next.current : null;
          next.current = null;
          void Promise.resolve(due?.()).finally(runNext);
        }, delayMs);
      }
      next.current = task;
      if (!busy.current) runNext();
    },
    [delayMs],
  );
}
