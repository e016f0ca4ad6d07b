import type { NearbyDog } from '@kapitaso/contract/dogs';
import type { CoatColour } from '@kapitaso/contract/vocabulary';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { pinOf, type Place } from '@/domain/place';
import type { Tag } from '@/domain/tagForm';
import { newId } from '@/platform/ids';
import { keys } from '@/services/cache/keys';
import { fetchNearbyDogs } from '@/services/dogs';

import { postWithThanks } from './posting';

/** Gives a function that tags a stray and returns its id, with or without a signal. */
export function useTagStray(): (tag: Tag) => string {
  const { t } = useTranslation();
  return ({ place, ...details }) => {
    const dogId = newId();
    const body = { ...details, ...pinOf(place), clientId: dogId, at: new Date().toISOString() };
    postWithThanks(
      { kind: 'dog', dogId, dogName: body.name ?? null, body, barangay: place.barangay },
      { message: t('tagging.tagged') },
    );
    return dogId;
  };
}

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
