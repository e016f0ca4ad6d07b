import type { Memorial } from '@kapitaso/contract/memorials';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import { useEffect, useMemo, useRef, useState } from 'react';

import { memorialId, nameMatches, type MemorialScope } from '@/domain/memorials';
import { itemsOf, paging } from '@/domain/pages';
import { useCoalesced } from '@/hooks/useCoalesced';
import { useLiveEvents } from '@/hooks/useLiveEvents';
import { refetchFromTop } from '@/services/cache/amend';
import { replies } from '@/services/cache/client';
import { refreshDog } from '@/services/cache/dogs';
import { keys } from '@/services/cache/keys';
import { expectMemorial } from '@/services/cache/memorials';
import { WHOLE_COUNTRY } from '@/services/live';
import { fetchMemorials } from '@/services/memorials';

const TYPING_PAUSE_MS = 250;
const EVENT_BURST_MS = 1000;
const NEAR_TOP = 300;

export interface MemorialList {
  memorials: Memorial[];
  query: UseInfiniteQueryResult;
}

export function useMemorialList(scope: MemorialScope): MemorialList {
  const query = useInfiniteQuery({
    queryKey: [...keys.memorialLists, scope],
    queryFn: ({ pageParam }) => fetchMemorials(scope, pageParam),
    // Coming back into view refetches it, for no events are heard behind another screen.
    subscribed: useIsFocused(),
    staleTime: 0,
    meta: { unsaved: Boolean(scope.q) },
    ...paging,
  });
  return { query, memorials: useMemo(() => itemsOf(query.data, memorialId), [query.data]) };
}

/** Until the server answers, and while offline, it searches the cards that the device has. */
export function useMemorialSearch(barangay: string | undefined, typed: string): MemorialList {
  const [q, setQ] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setQ(typed.trim() || undefined), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const all = useMemorialList({ barangay });
  const found = useMemorialList({ barangay, q });
  if (!q) return all;
  if (found.query.data) return found;
  return { ...found, memorials: all.memorials.filter(({ dog }) => nameMatches(dog.name, q)) };
}

interface LiveMemorials {
  refresh: () => Promise<void>;
  onScrolledTo: (offset: number) => void;
}

/** Keeps every list of memorials live. A new card waits until it would move nothing being read. */
export function useLiveMemorials(barangay: string | undefined, shown: Memorial[]): LiveMemorials {
  const soon = useCoalesced(EVENT_BURST_MS);
  const atTop = useRef(true);
  const behind = useRef(false);

  async function refresh(): Promise<void> {
    behind.current = false;
    const open = replies.getQueriesData({ queryKey: keys.memorialLists, type: 'active' });
    await Promise.all(open.map(([queryKey]) => refetchFromTop(queryKey)));
  }

  const where = barangay ? { barangay } : { bbox: WHOLE_COUNTRY };
  useLiveEvents({ ...where, status: 'deceased', dogIds: shown.map(memorialId) }, (event) => {
    if (event.type === 'dog.updated' && event.status !== 'deceased') {
      if (shown.some(({ dog }) => dog.id === event.dogId)) void refreshDog(event.dogId);
    } else if (event.type === 'dog.updated' || event.type === 'reconnected') {
      behind.current = true;
      soon(() => atTop.current && refresh());
    }
  });

  return {
    refresh,
    onScrolledTo: (offset) => {
      atTop.current = offset < NEAR_TOP;
      if (atTop.current && behind.current) void refresh();
    },
  };
}

export function openMemorial(dogId: string): void {
  expectMemorial(dogId);
  router.navigate(`/dogs/${dogId}/memorial`);
}
