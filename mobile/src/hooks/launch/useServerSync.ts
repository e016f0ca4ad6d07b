import { useEffect } from 'react';

import { announceVerdict } from '@/hooks/outbox/verdictNews';
import { forgetReplies, replies } from '@/services/cache/client';
import { keepLive } from '@/services/live';
import { keepOutboxMoving, onVerdict } from '@/services/outbox/sender';
import { watchReachability } from '@/services/reachability';
import { onBackOnline } from '@/stores/connection';
import { isSignedIn, useSessionStore } from '@/stores/session';

/** Keeps the device and the server in step for as long as the app runs. */
export function useServerSync(): void {
  useEffect(() => {
    const stops = [
      watchReachability(),
      keepLive(),
      onVerdict(announceVerdict),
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
