import type { NearbyDog } from '@kapitaso/contract/dogs';
import type { CoatColour } from '@kapitaso/contract/vocabulary';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import type { Place } from '@/domain/place';
import { keys } from '@/services/cache/keys';
import { fetchNearbyDogs } from '@/services/dogs';

/** The dogs that the one being tagged could be. Nothing is asked until the pin is confirmed. */
export function usePossibleMatches(place: Place | null, colours: CoatColour[]): NearbyDog[] {
  const { data } = useQuery({
    queryKey: [...keys.dogLists, 'nearby', place?.lat, place?.lng, colours],
    queryFn: place ? () => fetchNearbyDogs(place, colours) : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { unsaved: true },
  });
  return place && data ? [...data.items, ...data.lookAlikes] : [];
}
