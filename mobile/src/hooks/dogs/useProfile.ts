import type { Profile } from '@kapitaso/contract/dogs';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';

import { isRefusal } from '@/domain/failures';
import { isRecordId } from '@/domain/links';
import type { OutboxItemOf } from '@/domain/outbox/items';
import { dogWithPending, pendingProfile, type MaybePending } from '@/domain/outbox/pending';
import { useCoalesced } from '@/hooks/useCoalesced';
import { useLiveEvents } from '@/hooks/useLiveEvents';
import { catchUpOnDog, loseSightOf, profileQuery, regainSightOf } from '@/services/cache/dogs';
import { useOutboxItems, useRefusedDog, useUnsentDog } from '@/stores/outbox';

const EVENT_BURST_MS = 200;

interface ProfileState {
  dog: MaybePending<Profile> | undefined;
  refused: OutboxItemOf<'dog'> | undefined;
  /** Hidden, withdrawn, or never there. */
  gone: boolean;
  query: UseQueryResult<Profile>;
}

/** A dog with its pending changes. Every query under `keys.dog` stays live while this is used. */
export function useProfile(wantedId: string | null): ProfileState {
  const dogId = wantedId ?? '';
  const outbox = useOutboxItems();
  const unsent = useUnsentDog(dogId);
  const refused = useRefusedDog(dogId);
  const isOnServer = wantedId !== null && !unsent && !refused;
  // Coming back into view refetches it, for no events are heard behind another screen.
  const focused = useIsFocused();
  const query = useQuery({
    ...profileQuery(dogId),
    enabled: isOnServer && focused,
  });

  useEffect(() => {
    if (!isOnServer || !focused) return;
    regainSightOf(dogId);
    return () => loseSightOf(dogId);
  }, [dogId, isOnServer, focused]);

  const soon = useCoalesced(EVENT_BURST_MS);
  // From the start, and not from the first reply: a change in between would go unheard.
  useLiveEvents({ dogIds: isRecordId(dogId) ? [dogId] : [] }, (event) => {
    if (isOnServer && (event.type === 'reconnected' || event.dogId === dogId))
      soon(() => catchUpOnDog(dogId));
  });

  const dog = useMemo(() => {
    const known = unsent ? pendingProfile(unsent) : query.data;
    return known && dogWithPending(known, outbox);
  }, [unsent, query.data, outbox]);

  return {
    dog,
    refused,
    gone: isRefusal(query.error, 'notFound') || isRefusal(query.error, 'invalid'),
    query,
  };
}
