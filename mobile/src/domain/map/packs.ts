import { bboxCentre, type Bbox, type Point } from '@kapitaso/contract/geo';
import type { MapCluster, MapMarkers, MapPin } from '@kapitaso/contract/map';

import type { MaybePending } from '@/domain/outbox/pending';

import { areaAround, degreesOf, heightOf, unionOf, widthOf } from './mapAreas';

/** Some dogs, counted. `pins` are those that the server named; it only counted the others. */
export interface Headcount extends Pick<MapCluster, 'count' | 'missing' | 'bbox'> {
  pins: MaybePending<MapPin>[];
}

/** The dogs behind one marker. */
export interface Pack extends Headcount, Point {
  id: string;
}

/** No zoom shows dogs this close as separate pins. */
const SAME_SPOT = degreesOf(15);
const CLOSEST_VIEW = degreesOf(100);
const STREET_CORNER = degreesOf(300);
const ZOOM_MARGIN = 1.5;
/** A tap zooms in to at most this share of the view, which is two whole steps. */
const LEAST_ZOOM = 0.24;
/** A missing pet keeps its own pin until that would all but cover another marker. */
const MISSING_PET_REACH = 0.4;

export function countTogether(packs: Headcount[]): Headcount {
  return {
    count: packs.reduce((sum, { count }) => sum + count, 0),
    missing: packs.reduce((sum, { missing }) => sum + missing, 0),
    bbox: unionOf(packs.map(({ bbox }) => bbox)),
    pins: packs.flatMap(({ pins }) => pins),
  };
}

function packOfOne(pin: MapPin): Pack {
  const { id, lat, lng, status } = pin;
  const missing = Number(status === 'missing');
  return { id, lat, lng, count: 1, missing, bbox: areaAround(pin), pins: [pin] };
}

function crowd(one: Pack, other: Pack, reach: number): boolean {
  const withMissingPet = [one, other].some(({ pins }) => pins[0]?.status === 'missing');
  const gap = Math.max(Math.abs(one.lat - other.lat), Math.abs(one.lng - other.lng));
  return gap < reach * (withMissingPet ? MISSING_PET_REACH : 1);
}

/** Joins markers less than `reach` degrees apart, which would hide each other on the screen. */
export function gatherPacks({ pins, clusters }: MapMarkers, reach: number): Pack[] {
  const counted = clusters.map((cluster) => ({ ...cluster, id: cluster.bbox.join(), pins: [] }));
  // A fixed order, so that a refresh moves no marker.
  const loose = [...counted, ...pins.map(packOfOne)].sort(
    (one, other) => other.count - one.count || (one.id < other.id ? -1 : 1),
  );
  const groups: { leader: Pack; members: Pack[] }[] = [];
  for (const pack of loose) {
    const near = groups.find(({ leader }) => crowd(leader, pack, reach));
    if (near) near.members.push(pack);
    else groups.push({ leader: pack, members: [pack] });
  }
  return groups.map(({ leader, members }) =>
    members.length > 1 ? { ...leader, ...countTogether(members), id: `with ${leader.id}` } : leader,
  );
}

/** The view that takes a pack apart, or null if no zoom would, and it has to be listed. */
export function closerView(pack: Pack, view: Bbox): Bbox | null {
  const extent = Math.max(widthOf(pack.bbox), heightOf(pack.bbox));
  if (extent <= SAME_SPOT || widthOf(view) <= STREET_CORNER) return null;
  const whole = Math.max(extent * ZOOM_MARGIN, CLOSEST_VIEW);
  const widest = Math.min(widthOf(view), heightOf(view)) * LEAST_ZOOM;
  return whole <= widest ? areaAround(bboxCentre(pack.bbox), whole) : areaAround(pack, widest);
}

/** As the feed has them: missing pets first, then the latest news. */
export function inFeedOrder<Pin extends MapPin>(pins: Pin[]): Pin[] {
  const urgency = ({ status }: Pin): number => Number(status === 'missing');
  return [...pins].sort(
    (one, other) => urgency(other) - urgency(one) || Date.parse(other.at) - Date.parse(one.at),
  );
}
