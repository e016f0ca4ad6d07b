import { useEffect } from 'react';

import type { OutboxItem } from '@/domain/outbox/items';
import { objectionIn, type Verdict } from '@/domain/outbox/verdict';
import { refusalText } from '@/i18n/errorText';
import { showToast } from '@/platform/toast';
import { forgetReplies, replies } from '@/services/cache/client';
import { keepLive } from '@/services/live';
import { keepOutboxMoving, onVerdict } from '@/services/outbox/sender';
import { watchReachability } from '@/services/reachability';
import { onBackOnline } from '@/stores/connection';
import { isSignedIn, useSessionStore } from '@/stores/session';

function announceObjection(item: OutboxItem, verdict: Verdict): void {
  const objection = objectionIn(verdict);
  if (objection && objection.code !== item.objection?.code)
    showToast({ message: refusalText(objection), tone: 'missing' });
}

/** Keeps the device and the server in step for as long as the app runs. */
export function useServerSync(): void {
  useEffect(() => {
    const stops = [
      watchReachability(),
      keepLive(),
      onVerdict(announceObjection),
      keepOutboxMoving(),
      onBackOnline(() =>
        replies.refetchQueries({
          type: 'active',
          predicate: ({ state }) => state.status === 'error',
        }),
      ),
      useSessionStore.subscribe(
        (now, before) =>
          (before.session || isSignedIn(now)) &&
          now.session?.token !== before.session?.token &&
          forgetReplies(),
      ),
    ];
    return () => stops.forEach((stop) => stop());
  }, []);
}
