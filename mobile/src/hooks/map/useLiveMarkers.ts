import { widenBbox, type Bbox } from '@kapitaso/contract/geo';
import { SECOND_MS } from '@kapitaso/contract/limits';
import type { MapMarkers } from '@kapitaso/contract/map';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo, useRef } from 'react';

import { isOnTheMap, markersWithPending, patchTogether } from '@/domain/map/mapMarkers';
import { useCoalesced } from '@/hooks/useCoalesced';
import { useLiveEvents } from '@/hooks/useLiveEvents';
import { markersQuery, refreshMap, savedMaps, unpinDog } from '@/services/cache/maps';
import type { LiveEvent } from '@/services/live';
import { useOutboxItems } from '@/stores/outbox';

const REFRESH_MS = 30 * SECOND_MS;
const EVENT_BURST_MS = SECOND_MS;
/** A cluster's count may be this far behind the event that changed it. */
const COUNT_LAG_MS = 2 * SECOND_MS;

interface LiveMarkers {
  markers: MapMarkers;
  query: UseQueryResult<MapMarkers>;
}

function mayMoveMarkers(event: LiveEvent): boolean {
  if (event.type !== 'activity.created') return event.type !== 'notification.created';
  return event.activityType !== 'feeding' && event.activityType !== 'vetVisit';
}

/** The dogs in and around a view, kept current while the screen is in front. */
export function useLiveMarkers(view: Bbox): LiveMarkers {
  const area = useMemo(() => widenBbox(view), [view]);
  const query = useQuery({
    ...markersQuery(area),
    enabled: useIsFocused(),
    // Nothing is heard of an area while it is out of view.
    staleTime: 0,
    refetchInterval: REFRESH_MS,
  });
  const outbox = useOutboxItems();
  const markers = useMemo(
    () => markersWithPending(query.data ?? patchTogether(area, savedMaps()), outbox),
    [query.data, area, outbox],
  );

  const soon = useCoalesced(EVENT_BURST_MS);
  const countsSettleAt = useRef(0);

  function catchUp(): void {
    if (!refreshMap() || Date.now() < countsSettleAt.current) soon(catchUp);
  }

  useLiveEvents({ bbox: area }, (event) => {
    if (!mayMoveMarkers(event)) return;
    if (event.type === 'dog.updated' && !isOnTheMap(event.status)) unpinDog(event.dogId);
    if (markers.clusters.length > 0) countsSettleAt.current = Date.now() + COUNT_LAG_MS;
    soon(catchUp);
  });

  return { markers, query };
}
