import { DAY_MS } from '@kapitaso/contract/limits';
import type { Memorial } from '@kapitaso/contract/memorials';

// Dates here are Manila's, as YYYY-MM-DD.

const EARLIEST_YEAR = 1970;

const addDays = (date: string, days: number): string =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

const isLeapYear = (year: number): boolean => addDays(`${year}-02-28`, 1).endsWith('29');

export function isUndas(today: string): boolean {
  return /-11-0[12]$/.test(today);
}

/** The days of passing that have their 40th day or an anniversary today. */
export function daysRememberedOn(today: string): Map<string, Memorial['occasion']> {
  const days = new Map<string, Memorial['occasion']>([[addDays(today, -40), 'fortiethDay']]);
  const thisYear = Number(today.slice(0, 4));
  // 29 February is remembered on the last day of that month, whichever it is.
  const endsFebruary = addDays(today, 1).endsWith('03-01');

  for (let year = EARLIEST_YEAR; year < thisYear; year += 1) {
    if (!today.endsWith('02-29')) days.set(year + today.slice(4), 'anniversary');
    if (endsFebruary && isLeapYear(year)) days.set(`${year}-02-29`, 'anniversary');
  }
  return days;
}

/** Gives today's occasion for a day of passing. At Undas every dog has one. */
export function occasionsOn(today: string): (passedOn: string) => Memorial['occasion'] {
  const days = daysRememberedOn(today);
  return (passedOn) => days.get(passedOn) ?? (isUndas(today) ? 'undas' : null);
}
