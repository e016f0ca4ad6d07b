import { MINUTE_MS } from '@kapitaso/contract/limits';

import { backoffMs } from '@/domain/backoff';
import { Refusal } from '@/domain/failures';
import { isDevicePhoto } from '@/domain/photos';

import { photosOf, type Objection, type OutboxItem, type Progress } from './items';

export type Verdict =
  | { outcome: 'sent' }
  | { outcome: 'refused'; objection: Objection }
  | { outcome: 'waiting'; progress: Partial<Progress> };

/** The server's reason, where it has dropped an item or holds it up. */
export function objectionIn(verdict: Verdict): Objection | null | undefined {
  if (verdict.outcome === 'sent') return null;
  return verdict.outcome === 'refused' ? verdict.objection : verdict.progress.objection;
}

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
  const takesBack = item.kind === 'retraction' || item.kind === 'withdrawal';
  if (status === 404 && takesBack) return { outcome: 'sent' };
  return FINAL_STATUSES.includes(status) ? { outcome: 'refused', objection } : wait();
}
