import type { Dog } from '@kapitaso/contract/dogs';
import type { Page } from '@kapitaso/contract/fields';
import type { Bbox } from '@kapitaso/contract/geo';
import type { MapMarkers } from '@kapitaso/contract/map';

import { read } from './api';

/** `area` is a viewport after `widenBbox`. */
export const fetchMarkers = (area: Bbox): Promise<MapMarkers> =>
  read('/map', { bbox: area.join() });

/** `bbox` is drawn around markers, so it says nothing of where the user is. */
export const fetchDogsIn = (bbox: Bbox, after?: string): Promise<Page<Dog>> =>
  read('/dogs', { bbox: bbox.join(), after });
