import { MINUTE_MS } from '@kapitaso/contract/limits';

import { backoffMs } from '@/domain/backoff';
import { Refusal } from '@/domain/failures';
import { isDevicePhoto } from '@/domain/photos';

import { photosOf, type Objection, type OutboxItem, type Progress } from './items';

export type Verdict =
  | { outcome: 'sent' }
  | { outcome: 'refused'; objection: Objection }
  | { outcome: 'waiting'; progress: Partial<Progress> };

const FINAL_STATUSES = [403, 404, 413, 422];
const LONGEST_BACKOFF_MS = 5 * MINUTE_MS;

/** What becomes of an item after a failure. `photo` is set when its upload was what failed. */
export function judgeFailure(
  item: OutboxItem,
  error: unknown,
  now: number,
  photo?: string,
): Verdict {
  const wait = (progress: Partial<Progress> = {}): Verdict => ({
    outcome: 'waiting',
    progress: {
      failures: item.failures + 1,
      dueAt: now + backoffMs(item.failures, LONGEST_BACKOFF_MS),
      ...progress,
    },
  });
  if (!(error instanceof Refusal)) return wait();

  const { code, message, status, retryAfterMs } = error;
  const objection = { code, message, photo };
  if (status === 429) {
    return wait({
      dueAt: now + (retryAfterMs ?? MINUTE_MS),
      objection: code === 'dailyTagLimit' ? objection : null,
    });
  }
  if (photo) return FINAL_STATUSES.includes(status) ? wait({ dueAt: null, objection }) : wait();
  if (code === 'signInRequired') return wait({ dueAt: null, objection });
  if (code === 'photoUnknown' && photosOf(item).some(isDevicePhoto)) return wait({ uploaded: {} });
  // A taken id is this same record, sent before the session changed.
  if (status === 409) return { outcome: 'sent' };
  if (status === 404 && item.kind === 'retraction') return { outcome: 'sent' };
  return FINAL_STATUSES.includes(status) ? { outcome: 'refused', objection } : wait();
}
