import { bboxAround, METRO_MANILA, type Bbox } from '@kapitaso/contract/geo';
import type { Barangay } from '@kapitaso/contract/places';
import type { Language } from '@kapitaso/contract/vocabulary';

import type { FeedFilter } from '@/domain/feed';

import { createDeviceStore } from './deviceStore';

interface Preferences {
  /** Null follows the phone. */
  language: Language | null;
  feedFilter: FeedFilter;
  home: Barangay | null;
  /** The user whose account `home` was last compared with. */
  homeOf: string | null;
  /** The one area that a map last showed; never a history. */
  lastArea: Bbox | null;
  /** The barangay of the last confirmed pin, offered again for one tap. */
  lastBarangay: Barangay | null;
}

export const usePreferences = createDeviceStore<Preferences>({
  name: 'preferences',
  version: 1,
  initial: {
    language: null,
    feedFilter: 'all',
    home: null,
    homeOf: null,
    lastArea: null,
    lastBarangay: null,
  },
});

export function prefer(change: Partial<Preferences>): void {
  usePreferences.setState(change);
}

/** So that the next account on this device does not inherit where the last one lives or was. */
export function forgetHome(): void {
  prefer({ home: null, homeOf: null, feedFilter: 'all', lastArea: null, lastBarangay: null });
}

const METRO_RADIUS_M = 9000;

/** Where a map opens when it has nothing better to show. */
export function lastViewedArea(): Bbox {
  return usePreferences.getState().lastArea ?? bboxAround(METRO_MANILA, METRO_RADIUS_M);
}
