import type { Bbox, Point } from '@kapitaso/contract/geo';
import type { BarangayOutline, BarangaySuggestions } from '@kapitaso/contract/places';

import { read } from './api';

export const suggestBarangays = ({ lat, lng }: Point): Promise<BarangaySuggestions> =>
  read('/barangays/suggest', { lat, lng });

export const fetchOutlines = (widened: Bbox): Promise<{ items: BarangayOutline[] }> =>
  read('/barangays/outlines', { bbox: widened.join() });
