import type { Profile, TrailPoint } from '@kapitaso/contract/dogs';
import { bboxCentre, type Bbox, type Point } from '@kapitaso/contract/geo';

import { areaAround, degreesOf, heightOf, unionOf, widthOf } from '@/domain/map/mapAreas';

export interface TrailStop extends TrailPoint {
  number: number;
  /** Where the pet was last seen. */
  latest: boolean;
}

const LEAST_SPAN_M = 300;
/** Leaves room for the markers at the trail's edges. */
const MARGIN = 1.5;

/** Oldest first. The server leaves out a long trail's older sightings, which keep their numbers. */
export function stopsOf({ trail, sightings }: Pick<Profile, 'trail' | 'sightings'>): TrailStop[] {
  const leftOut = sightings - (trail.length - 1);
  const times = trail.map(({ at }) => Date.parse(at));
  const latest = times.lastIndexOf(Math.max(...times));
  return trail.map((point, index) => ({
    ...point,
    number: index === 0 ? 1 : index + 1 + leftOut,
    latest: index === latest,
  }));
}

/** The start of the trail and its newest stops, `most` in all. */
export function abridged(stops: TrailStop[], most: number): TrailStop[] {
  return stops.filter((_, index) => index === 0 || index > stops.length - most);
}

export function areaOfTrail(points: Point[]): Bbox {
  const covered = unionOf(points.map((point) => areaAround(point)));
  const span = (degrees: number): number => Math.max(degrees * MARGIN, degreesOf(LEAST_SPAN_M));
  return areaAround(bboxCentre(covered), span(widthOf(covered)), span(heightOf(covered)));
}
