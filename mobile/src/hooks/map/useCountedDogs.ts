import type { MapPin } from '@kapitaso/contract/map';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { isOnTheMap, mapPinOf } from '@/domain/map/mapMarkers';
import { inFeedOrder, type Headcount } from '@/domain/map/packs';
import { itemsOf, paging } from '@/domain/pages';
import { keys } from '@/services/cache/keys';
import { fetchDogsIn } from '@/services/map';

/** Pages through the dogs of a headcount. Until the server answers, its pins stand for them. */
export function useCountedDogs({ bbox, pins }: Headcount): {
  dogs: MapPin[];
  query: UseInfiniteQueryResult;
} {
  const query = useInfiniteQuery({
    queryKey: [...keys.dogLists, 'within', bbox],
    queryFn: ({ pageParam }) => fetchDogsIn(bbox, pageParam),
    gcTime: 0,
    meta: { unsaved: true },
    ...paging,
  });
  if (!query.data) return { dogs: inFeedOrder(pins), query };
  const sent = itemsOf(query.data, ({ id }) => id).filter(({ status }) => isOnTheMap(status));
  const unsent = pins.filter((pin) => pin.pending && !sent.some(({ id }) => id === pin.id));
  return { dogs: [...unsent, ...sent.map(mapPinOf)], query };
}
