import type { MapPin } from '@kapitaso/contract/map';
import type { TFunction } from 'i18next';

import type { Pack } from '@/domain/map/packs';
import { abridged, type TrailStop } from '@/domain/trail';
import type { TimeWords } from '@/i18n/timeWords';
import type { MapMarker } from '@/platform/map/types';

const MOST_STOPS = 20;

export function dogMarker(t: TFunction, pin: MapPin): MapMarker {
  const { id, lat, lng, barangay } = pin;
  const kind = pin.status === 'missing' ? 'missing' : 'stray';
  const label = t(`map.markers.${kind}`, { name: pin.name ?? t('dog.unnamed'), barangay });
  return { id, lat, lng, label, look: { kind } };
}

export function packMarker(t: TFunction, pack: Pack): MapMarker {
  const { id, lat, lng, count, missing, pins } = pack;
  if (count === 1 && pins[0]) return dogMarker(t, pins[0]);
  const hasMissing = missing > 0;
  const label = t(`map.markers.${hasMissing ? 'packWithMissing' : 'pack'}`, {
    dogs: count,
    missing,
  });
  return { id, lat, lng, label, look: { kind: 'cluster', count, hasMissing } };
}

/** The latest stop gets none, since the pet's own pin stands there. */
export function stopMarkers(t: TFunction, { ago }: TimeWords, trail: TrailStop[]): MapMarker[] {
  const earlier = abridged(trail, MOST_STOPS).filter(({ latest }) => !latest);
  return earlier.map(({ lat, lng, barangay, at, number }) => {
    const label = t('map.markers.stop', { number, barangay, when: ago(at) });
    return {
      id: `stop ${number}`,
      lat,
      lng,
      label,
      look: { kind: 'trailStop', number, latest: false },
    };
  });
}
