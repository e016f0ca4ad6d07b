import waters from '../data/waters.json' with { type: 'json' };
import { bboxHolds, ringHolds, type Bbox, type Point } from './geo';

/** The one inhabited island that the outline of the country's waters leaves out. */
const PAG_ASA: Bbox = [114.18, 10.95, 114.39, 11.15];

/** True on land and in the waters between the islands, so that no shoreline pin is refused. */
export function isInPhilippines(point: Point): boolean {
  return ringHolds(waters.outline, point) || bboxHolds(PAG_ASA, point);
}
