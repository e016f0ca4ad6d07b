import { bboxHolds, type Bbox } from '@kapitaso/contract/geo';
import { MOST_MAP_MARKERS } from '@kapitaso/contract/limits';
import type { MapCluster, MapMarkers, MapPin } from '@kapitaso/contract/map';

import type { Context } from '../context';
import { barangayOf } from '../places/barangays';
import { bboxOfCell, cellsCovering } from './grid';
import { selectMarkers, type ClusterRow, type PinRow } from './queries';

// About 7 km. Up to here dogs are shown one by one, for as long as they are few enough.
const NEIGHBOURHOOD_DEGREES = 1 / 16;

function toPin({ id, lat, lng, status, name, barangayCode, photoKey, at }: PinRow): MapPin {
  return { id, lat, lng, status, name, photoKey, at, barangay: barangayOf(barangayCode).name };
}

function toCluster(
  level: number,
  { lat, lng, cell: [x, y, count, missing] }: ClusterRow,
): MapCluster {
  return { lat, lng, count, missing, bbox: bboxOfCell(level, x, y) };
}

export async function readMap(ctx: Context, bbox: Bbox): Promise<MapMarkers> {
  const [west, south, east, north] = bbox;
  const isNeighbourhood = Math.max(east - west, north - south) <= NEIGHBOURHOOD_DEGREES;
  const cells = cellsCovering(bbox);
  const rows = await selectMarkers(ctx.db, cells, isNeighbourhood ? bbox : null);

  const markers: MapMarkers = { pins: [], clusters: [] };
  for (const row of rows.slice(0, MOST_MAP_MARKERS)) {
    if (row.cell) markers.clusters.push(toCluster(cells.level, row));
    else if (bboxHolds(bbox, row)) markers.pins.push(toPin(row));
  }
  return markers;
}
