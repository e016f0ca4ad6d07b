import {
  bboxCentre,
  bboxHolds,
  METRES_PER_DEGREE,
  type Bbox,
  type Point,
} from '@kapitaso/contract/geo';

/** The part of the view that no control covers, as shares of it: its size, and how high it sits. */
const CLEARING = { width: 0.76, height: 0.4, lift: 0.08 };

export const widthOf = ([west, , east]: Bbox): number => east - west;
export const heightOf = ([, south, , north]: Bbox): number => north - south;
export const degreesOf = (metres: number): number => metres / METRES_PER_DEGREE;

export function areaAround({ lat, lng }: Point, width = 0, height = width): Bbox {
  return [lng - width / 2, lat - height / 2, lng + width / 2, lat + height / 2];
}

export function unionOf(areas: Bbox[]): Bbox {
  const edges = (side: 0 | 1 | 2 | 3): number[] => areas.map((area) => area[side]);
  return [
    Math.min(...edges(0)),
    Math.min(...edges(1)),
    Math.max(...edges(2)),
    Math.max(...edges(3)),
  ];
}

/** From 0 for areas that share no ground to 1 for the same area. */
export function likeness(one: Bbox, other: Bbox): number {
  const both = unionOf([one, other]);
  const shared = (spanOf: (area: Bbox) => number): number =>
    Math.max(0, (spanOf(one) + spanOf(other)) / spanOf(both) - 1);
  return shared(widthOf) * shared(heightOf);
}

export function areInTheClear(points: Point[], view: Bbox): boolean {
  const { lat, lng } = bboxCentre(view);
  const clearing = areaAround(
    { lat: lat + heightOf(view) * CLEARING.lift, lng },
    widthOf(view) * CLEARING.width,
    heightOf(view) * CLEARING.height,
  );
  return points.every((point) => bboxHolds(clearing, point));
}

/** A view, no smaller than `least`, with the points between the controls and the preview card. */
export function viewFraming(points: Point[], least: Bbox): Bbox {
  const subject = unionOf(points.map((point) => areaAround(point)));
  const { lat, lng } = bboxCentre(subject);
  const width = Math.max(widthOf(subject) / CLEARING.width, widthOf(least));
  const height = Math.max(heightOf(subject) / CLEARING.height, heightOf(least));
  return areaAround({ lat: lat - height * CLEARING.lift, lng }, width, height);
}
