import { DAY_MS, HOUR_MS } from './limits';

// The Philippines has one time zone and no daylight saving.
const MANILA_OFFSET_MS = 8 * HOUR_MS;

/** The calendar date in Manila, as YYYY-MM-DD. */
export function manilaDate(instant: Date): string {
  return new Date(instant.getTime() + MANILA_OFFSET_MS).toISOString().slice(0, 10);
}

export function startOfManilaDay(instant: Date): Date {
  return new Date(Date.parse(manilaDate(instant)) - MANILA_OFFSET_MS);
}

export function startOfNextManilaDay(instant: Date): Date {
  return new Date(startOfManilaDay(instant).getTime() + DAY_MS);
}
