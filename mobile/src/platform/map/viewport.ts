import type { Bbox, Point } from '@kapitaso/contract/geo';

import type { Viewport } from './types';

/** A few pixels of a phone's screen, as a share of the view. */
const ROUNDING_SLACK = 0.01;

export function centreOf([west, south, east, north]: Bbox): Point {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

/** A map comes to rest on a whole pixel. Where it was sent to `aim`, report that very point. */
export function restingOn(aim: Point | null, { centre, bbox }: Viewport): Viewport {
  const [west, south, east, north] = bbox;
  const arrived =
    aim !== null &&
    Math.abs(aim.lat - centre.lat) <= (north - south) * ROUNDING_SLACK &&
    Math.abs(aim.lng - centre.lng) <= (east - west) * ROUNDING_SLACK;
  return { centre: arrived ? aim : centre, bbox };
}
