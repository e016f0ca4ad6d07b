import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { entriesWithPending } from '@/domain/outbox/pending';
import { itemsOf, paging } from '@/domain/pages';
import {
  FILTER_TYPES,
  passesFilter,
  toTimeline,
  type FeedingRun,
  type TimelineFilter,
  type TimelineRow,
} from '@/domain/timeline';
import { fetchActivity } from '@/services/activity';
import { refreshDog } from '@/services/cache/dogs';
import { keys } from '@/services/cache/keys';
import { useOutboxItems, useUnsentDog } from '@/stores/outbox';

interface Timeline {
  rows: TimelineRow[];
  query: UseInfiniteQueryResult;
  unfold: (run: FeedingRun) => void;
  refresh: () => Promise<void>;
}

export function useTimeline(dogId: string, filter: TimelineFilter): Timeline {
  const query = useInfiniteQuery({
    queryKey: keys.activity(dogId, filter),
    queryFn: ({ pageParam }) => fetchActivity(dogId, FILTER_TYPES[filter], pageParam),
    enabled: !useUnsentDog(dogId),
    ...paging,
  });
  const outbox = useOutboxItems();
  const [unfolded, setUnfolded] = useState(new Set<string>());

  const rows = useMemo(() => {
    const entries = entriesWithPending(
      dogId,
      itemsOf(query.data, ({ id }) => id),
      outbox,
    );
    return toTimeline(
      entries.filter((entry) => passesFilter(entry, filter)),
      unfolded,
    );
  }, [dogId, query.data, outbox, filter, unfolded]);

  return {
    rows,
    query,
    refresh: async () => (query.isEnabled ? refreshDog(dogId) : undefined),
    unfold: ({ entries }) =>
      setUnfolded((ids) => new Set([...ids, ...entries.map(({ id }) => id)])),
  };
}
