import type { Bbox } from '@kapitaso/contract/geo';

/** A cell at level n is 1 / 2^n degrees wide: from 220 km down to 110 m. */
export const COARSEST_LEVEL = -1;
export const FINEST_LEVEL = 10;

// About as many clusters as a phone's screen shows apart. The country has fewer coarsest cells.
const MOST_CELLS = 100;

/** The cells that cover a view, both ends included. */
export interface CellRange {
  level: number;
  west: number;
  south: number;
  east: number;
  north: number;
}

/** The finest cells of which the view takes few enough. A widened viewport is covered exactly. */
export function cellsCovering(bbox: Bbox, level = FINEST_LEVEL): CellRange {
  const scale = 2 ** level;
  const west = Math.floor(bbox[0] * scale);
  const south = Math.floor(bbox[1] * scale);
  const east = Math.max(west, Math.ceil(bbox[2] * scale) - 1);
  const north = Math.max(south, Math.ceil(bbox[3] * scale) - 1);

  const fits = (east - west + 1) * (north - south + 1) <= MOST_CELLS;
  if (fits || level === COARSEST_LEVEL) return { level, west, south, east, north };
  return cellsCovering(bbox, level - 1);
}

export function bboxOfCell(level: number, x: number, y: number): Bbox {
  const size = 2 ** -level;
  return [x * size, y * size, (x + 1) * size, (y + 1) * size];
}
