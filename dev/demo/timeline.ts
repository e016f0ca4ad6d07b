import { DAY_MS, HOUR_MS } from '@kapitaso/contract/limits';
import { startOfManilaDay } from '@kapitaso/contract/manila';

import type { Chance } from '../portraits/chance';

export interface Happening {
  at: Date;
  /** Its request carries its own `at`, so the clock need not stop there. */
  backdated?: boolean;
  happen(): Promise<unknown>;
}

/** A moment between two hours of the Manila day on which an instant falls. */
export const sometimeThatDay = (
  instant: number,
  [from, to]: readonly [number, number],
  chance: Chance,
): Date =>
  new Date(startOfManilaDay(new Date(instant)).getTime() + chance.between(from, to) * HOUR_MS);

/** Exact for the last two days. Anything older moves into its day's daylight. */
export function momentAgo(now: Date, ago: number, chance: Chance): Date {
  const instant = now.getTime() - ago;
  return ago < 2 * DAY_MS ? new Date(instant) : sometimeThatDay(instant, [8, 17], chance);
}

const REQUESTS_AT_ONCE = 8;

/** Lives through the happenings, oldest first. */
export async function relive(
  happenings: Happening[],
  travelTo: (time: Date) => Promise<void>,
): Promise<void> {
  const waiting: Happening[] = [];
  const inOrder = happenings.toSorted((one, other) => one.at.getTime() - other.at.getTime());
  for (const happening of inOrder) {
    if (happening.backdated && happening !== inOrder.at(-1)) {
      waiting.push(happening);
      continue;
    }
    await travelTo(happening.at);
    while (waiting.length > 0) {
      await Promise.all(waiting.splice(0, REQUESTS_AT_ONCE).map(({ happen }) => happen()));
    }
    await happening.happen();
  }
}
