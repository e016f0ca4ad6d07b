import type { Dog } from '@kapitaso/contract/dogs';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { feedWithPending, type FeedScope } from '@/domain/feed';
import type { MaybePending } from '@/domain/outbox/pending';
import { itemsOf } from '@/domain/pages';
import { useLiveEvents } from '@/hooks/useLiveEvents';
import { refetchFromTop } from '@/services/cache/amend';
import { refreshDog } from '@/services/cache/dogs';
import { feedQuery } from '@/services/cache/feed';
import { WHOLE_COUNTRY, type Interest } from '@/services/live';
import { wasPostedHere } from '@/services/outbox/sender';
import { useOutboxItems } from '@/stores/outbox';
import { useIsSignedIn } from '@/stores/session';

interface DogFeed {
  dogs: MaybePending<Dog>[];
  query: UseInfiniteQueryResult;
  /** Something has happened that would reorder the cards; `refresh` shows it. */
  hasNews: boolean;
  refresh: () => Promise<void>;
}

/** Once there is news, hearing more of it would only cost data: the cards alone are watched. */
function interestIn({ barangay, followed }: FeedScope, dogs: Dog[], hasNews: boolean): Interest {
  if (followed || hasNews) return { dogIds: dogs.map(({ id }) => id) };
  return barangay ? { barangay } : { bbox: WHOLE_COUNTRY };
}

/** `isAtTop` says whether the cards may be reordered without asking. */
export function useDogFeed(scope: FeedScope, isAtTop: () => boolean): DogFeed {
  const signedIn = useIsSignedIn();
  const { queryKey } = feedQuery(scope);
  const query = useInfiniteQuery({
    ...feedQuery(scope),
    enabled: signedIn || !scope.followed,
    staleTime: 0,
  });
  const outbox = useOutboxItems();
  const dogs = useMemo(
    () =>
      feedWithPending(
        itemsOf(query.data, ({ id }) => id),
        outbox,
        scope,
      ),
    [query.data, outbox, scope],
  );
  const [hasNews, setHasNews] = useState(false);

  // Another filter's list is fetched afresh, so it has no news yet.
  const [newsScope, setNewsScope] = useState(scope);
  if (newsScope !== scope) {
    setNewsScope(scope);
    setHasNews(false);
  }

  function refresh(): Promise<void> {
    setHasNews(false);
    return refetchFromTop(queryKey);
  }

  useLiveEvents(interestIn(scope, dogs, hasNews), (event) => {
    if (event.type === 'notification.created') return;
    if (event.type === 'reconnected') return isAtTop() ? void refresh() : setHasNews(true);
    const card = dogs.find(({ id }) => id === event.dogId);
    if (event.type === 'activity.created') {
      if (!wasPostedHere(event.activityId)) setHasNews(true);
    } else if (card) {
      if (card.status !== event.status) void refreshDog(card.id);
    } else if (event.status === 'missing') {
      setHasNews(true);
    }
  });

  return { dogs, query, hasNews, refresh };
}
