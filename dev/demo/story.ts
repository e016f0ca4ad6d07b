import type { Pin } from '@kapitaso/contract/fields';
import { DAY_MS, HOUR_MS } from '@kapitaso/contract/limits';
import type {
  Condition,
  LoggedActivityType,
  ReportReason,
  Sex,
  Temperament,
} from '@kapitaso/contract/vocabulary';

import type { Look } from '../portraits/looks';
import type { Shot } from '../portraits/portrait';

// Every time in a story is how long ago it happened, in milliseconds.
export const hours = (count: number): number => count * HOUR_MS;
export const days = (count: number): number => count * DAY_MS;

const pinIn =
  (barangayCode: string) =>
  (lat: number, lng: number): Pin => ({ lat, lng, barangayCode });

export const teachersEast = pinIn('1381300122');
export const teachersWest = pinIn('1381300123');
export const upVillage = pinIn('1381300125');
export const sikatuna = pinIn('1381300113');
export const krusNaLigas = pinIn('1381300051');
export const malaya = pinIn('1381300057');

export type Entry = readonly [
  ago: number,
  type: LoggedActivityType,
  note: string | null,
  extras?: { conditions?: Condition[]; pin?: Pin; shot?: Shot },
];

export interface DogStory {
  /** For a dog with a poll, the first name suggested. */
  name: string;
  sex: Sex;
  look: Look;
  shots: Shot[];
  marks: string;
  pin: Pin;
  /** When it was tagged, or last seen by its owner. */
  since: number;
  entries?: Entry[];
}

export interface StrayStory extends DogStory {
  temperament: Temperament;
  note: string;
  conditions?: Condition[];
  /** Everyday feedings with no note, besides those in `entries`. */
  meals: number;
  /** Votes for each name. The dog is tagged unnamed, and the poll closes if a week has passed. */
  poll?: Record<string, number>;
  /** `onLastEntry` reports the last of `entries` in place of the profile. */
  reports?: { reason: ReportReason; note: string; onLastEntry?: boolean }[];
}

export interface MemorialStory extends StrayStory {
  passed: number | 'aYearAgoToday';
  story: string[];
  remembrances: [by: string | null, text: string][];
  candles: number;
}

export interface MissingPetStory extends DogStory {
  /** The owner's e-mail address. */
  owner: string;
  description: string;
  found?: number;
}
