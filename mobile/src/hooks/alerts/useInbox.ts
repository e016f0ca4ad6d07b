import type { Alert, InboxPage } from '@kapitaso/contract/notifications';
import {
  useInfiniteQuery,
  useMutation,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { firstPages, itemsOf, paging, type Pages } from '@/domain/pages';
import { replies } from '@/services/cache/client';
import { keys } from '@/services/cache/keys';
import { fetchInbox, markInboxRead } from '@/services/inbox';
import { useIsOnline } from '@/stores/connection';
import { useHasSession } from '@/stores/session';

type InboxQuery = UseInfiniteQueryResult<InfiniteData<InboxPage>>;

const queryKey = keys.inbox;

function useInboxQuery(staleTime: number): InboxQuery {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchInbox(pageParam),
    enabled: useHasSession(),
    staleTime,
    ...paging,
  });
}

export async function refreshInbox(): Promise<void> {
  // A first load that is still under way may have been answered before the change.
  await replies.cancelQueries({ queryKey });
  await replies.invalidateQueries({ queryKey });
}

/** Fetched once a launch; after that the socket says when it changes. */
export function useUnreadCount(): number {
  return useInboxQuery(Infinity).data?.pages[0]?.unread ?? 0;
}

/** Seeing the list reads it. What was unread keeps its mark until the screen closes. */
export function useInbox(): { alerts: Alert[]; query: InboxQuery } {
  const query = useInboxQuery(0);
  const alerts = itemsOf(query.data, ({ id }) => id);
  const newestId = alerts[0]?.id;
  const unread = query.data?.pages[0]?.unread ?? 0;

  // The unread ones are the newest, so a count also marks those on pages yet to be fetched.
  const [arrival, setArrival] = useState<{ newestId?: string; unread: number } | null>(null);
  if (!arrival && unread > 0) setArrival({ newestId, unread });
  const marked = arrival
    ? alerts.findIndex(({ id }) => id === arrival.newestId) + arrival.unread
    : 0;

  const { mutate: markRead } = useMutation({ mutationFn: markInboxRead, onSuccess: refreshInbox });
  const focused = useIsFocused();
  const online = useIsOnline();
  const seen = focused && online && !query.isFetching && unread > 0 && newestId;
  useEffect(() => void (seen && markRead()), [seen, markRead]);

  // The bell would otherwise refetch every page that was ever scrolled to.
  useEffect(
    () => () =>
      void replies.setQueryData<Pages<Alert>>(queryKey, (inbox) => inbox && firstPages(inbox, 1)),
    [],
  );

  return {
    query,
    alerts: alerts.map((alert, index) => (index < marked ? { ...alert, read: false } : alert)),
  };
}
