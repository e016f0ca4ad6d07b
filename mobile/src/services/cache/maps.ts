import type { Bbox } from '@kapitaso/contract/geo';
import { MOST_MAP_MARKERS } from '@kapitaso/contract/limits';
import type { MapMarkers } from '@kapitaso/contract/map';

import type { SavedMap } from '@/domain/map/mapMarkers';
import { fetchMarkers } from '@/services/map';

import { amendReplies } from './amend';
import { replies } from './client';
import { keys } from './keys';

const MAPS = [...keys.dogLists, 'map'];

// Every pan brings a reply. Unbounded, they would push opened profiles out of the device's storage.
const KEPT = { areas: 24, markers: 3 * MOST_MAP_MARKERS };

function forgetOldMaps(): void {
  const cache = replies.getQueryCache();
  let markers = 0;
  cache
    .findAll({ queryKey: MAPS })
    .sort((one, other) => other.state.dataUpdatedAt - one.state.dataUpdatedAt)
    .forEach((query, newer) => {
      const data = query.state.data as MapMarkers | undefined;
      markers += data ? data.pins.length + data.clusters.length : 0;
      const fits = newer < KEPT.areas && markers <= KEPT.markers;
      if (!fits && query.getObserversCount() === 0) cache.remove(query);
    });
}

export function markersQuery(area: Bbox): {
  queryKey: unknown[];
  queryFn: () => Promise<MapMarkers>;
} {
  return {
    queryKey: [...MAPS, area],
    queryFn: async () => {
      const markers = await fetchMarkers(area);
      forgetOldMaps();
      return markers;
    },
  };
}

export function savedMaps(): SavedMap[] {
  return replies
    .getQueriesData<MapMarkers>({ queryKey: MAPS })
    .flatMap(([key, markers]) => (markers ? { area: key[MAPS.length] as Bbox, markers } : []));
}

/** Refetches the open map. False if it is loading already: on slow data, restarts would starve it. */
export function refreshMap(): boolean {
  if (replies.isFetching({ queryKey: MAPS, type: 'active' }) > 0) return false;
  void replies.invalidateQueries({ queryKey: MAPS });
  return true;
}

/** Takes a dog off every saved map, so that it does not come back with a pan or offline. */
export function unpinDog(dogId: string): void {
  amendReplies<MapMarkers>(MAPS, (markers) => {
    const pins = markers.pins.filter(({ id }) => id !== dogId);
    return pins.length < markers.pins.length ? { ...markers, pins } : markers;
  });
}
