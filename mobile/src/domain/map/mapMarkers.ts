import type { Dog } from '@kapitaso/contract/dogs';
import { bboxHolds, type Bbox } from '@kapitaso/contract/geo';
import type { MapMarkers, MapPin } from '@kapitaso/contract/map';
import type { DogStatus } from '@kapitaso/contract/vocabulary';

import type { OutboxItem } from '@/domain/outbox/items';
import { pendingProfile, type MaybePending } from '@/domain/outbox/pending';

import { likeness } from './mapAreas';

export interface SavedMap {
  area: Bbox;
  markers: MapMarkers;
}

export const isOnTheMap = (status: DogStatus): status is 'active' | 'missing' =>
  status === 'active' || status === 'missing';

export function mapPinOf(dog: MaybePending<Dog>): MaybePending<MapPin> {
  const { id, lat, lng, status, name, barangay, pending } = dog;
  const at = (status === 'missing' && dog.lastSeenAt) || dog.lastActivityAt;
  return { id, lat, lng, status, name, barangay, pending, at, photoKey: dog.photoKeys[0] ?? null };
}

export function markersWithPending(sent: MapMarkers | null, outbox: OutboxItem[]): MapMarkers {
  const { pins = [], clusters = [] } = sent ?? {};
  const unsent = outbox
    .filter((item) => item.kind === 'dog')
    .filter((item) => !pins.some(({ id }) => id === item.id))
    .map((item) => mapPinOf(pendingProfile(item)));
  return { pins: [...pins, ...unsent], clusters };
}

/**
 * Pieces an area together from the replies for others, the most alike first. Each adds only the
 * ground that those before it leave bare, so no dog is counted twice. Null if none touches it.
 */
export function patchTogether(wanted: Bbox, saved: SavedMap[]): MapMarkers | null {
  const patches = saved
    .filter(({ area }) => likeness(area, wanted) > 0)
    .sort((one, other) => likeness(other.area, wanted) - likeness(one.area, wanted));
  if (patches.length === 0) return null;

  const pins = new Map<string, MapPin>();
  const clusters: MapMarkers['clusters'] = [];
  const covered: Bbox[] = [];
  for (const { area, markers } of patches) {
    for (const pin of markers.pins) {
      const isNew = !pins.has(pin.id) && !covered.some((done) => bboxHolds(done, pin));
      if (isNew && bboxHolds(wanted, pin)) pins.set(pin.id, pin);
    }
    for (const cluster of markers.clusters) {
      const isNew = !covered.some((done) => likeness(done, cluster.bbox) > 0);
      if (isNew && bboxHolds(wanted, cluster)) clusters.push(cluster);
    }
    covered.push(area);
  }
  return { pins: [...pins.values()], clusters };
}
