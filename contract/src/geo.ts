export interface Point {
  lat: number;
  lng: number;
}

export type Bbox = [west: number, south: number, east: number, north: number];

export const METRO_MANILA: Point = { lat: 14.5995, lng: 121.0244 };

const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** About 870 m: the finest that a viewport is ever told to the server. */
const FINEST_GRID_DEGREES = 1 / 128;

export function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 1e5) / 1e5;
}

export function distanceM(from: Point, to: Point): number {
  const haversine = (degrees: number): number => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const parallels = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const chord = haversine(to.lat - from.lat) + parallels * haversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(chord));
}

export function bboxAround({ lat, lng }: Point, radiusM: number): Bbox {
  const latSpan = radiusM / METRES_PER_DEGREE;
  const lngSpan = latSpan / Math.cos(lat * RADIANS_PER_DEGREE);
  return [lng - lngSpan, lat - latSpan, lng + lngSpan, lat + latSpan];
}

export function bboxCentre([west, south, east, north]: Bbox): Point {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

export function bboxHolds([west, south, east, north]: Bbox, { lat, lng }: Point): boolean {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

/** Whether a ring of [lng, lat] corners holds the point, by the even-odd rule. */
export function ringHolds(ring: readonly (readonly number[])[], { lat, lng }: Point): boolean {
  let inside = false;
  let [fromLng = 0, fromLat = 0] = ring[ring.length - 1] ?? [];
  for (const [toLng = 0, toLat = 0] of ring) {
    const crosses = fromLat > lat !== toLat > lat;
    if (crosses && lng < fromLng + ((lat - fromLat) / (toLat - fromLat)) * (toLng - fromLng)) {
      inside = !inside;
    }
    fromLng = toLng;
    fromLat = toLat;
  }
  return inside;
}

/** Snaps a viewport outwards to a coarse grid, so that its centre gives no GPS fix away. */
export function widenBbox([west, south, east, north]: Bbox): Bbox {
  const span = Math.max(east - west, north - south);
  const step = Math.max(FINEST_GRID_DEGREES, 2 ** Math.floor(Math.log2(span / 4)));
  const down = (degrees: number): number => Math.floor(degrees / step) * step;
  const up = (degrees: number): number => down(degrees) + step;
  return [
    Math.max(down(west), -180),
    Math.max(down(south), -90),
    Math.min(up(east), 180),
    Math.min(up(north), 90),
  ];
}
