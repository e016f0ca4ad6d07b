import { MINUTE_MS, SECOND_MS } from '@kapitaso/contract/limits';

/** Doubles with each failure. The jitter keeps a whole town from retrying in step. */
export function backoffMs(failures: number, longestMs: number = MINUTE_MS / 2): number {
  return Math.min(longestMs, SECOND_MS * 2 ** failures) * (0.5 + Math.random() / 2);
}
