import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

export const REPEATS = ['none', 'daily', 'weekly', 'monthly', 'yearly'] as const;
export type Repeat = (typeof REPEATS)[number];
export type Period = Exclude<Repeat, 'none'>;

/** YYYY-MM-DDTHH:mm with no zone: like an alarm clock's 7:00, it follows the phone. */
export type ClockTime = string;

export interface Timing {
  firstAt: ClockTime;
  repeat: Repeat;
}

export const clockTimeOf = (moment: Date): ClockTime => lightFormat(moment, "yyyy-MM-dd'T'HH:mm");

const PERIODS = {
  daily: { add: addDays, between: differenceInCalendarDays, length: 1 },
  weekly: { add: addDays, between: differenceInCalendarDays, length: 7 },
  monthly: { add: addMonths, between: differenceInCalendarMonths, length: 1 },
  yearly: { add: addMonths, between: differenceInCalendarMonths, length: 12 },
} as const;

/** A day that the month lacks becomes its last. */
export function addPeriods(moment: Date, period: Period, count: number): Date {
  const { add, length } = PERIODS[period];
  return add(moment, count * length);
}

function countBy(first: Date, period: Period, moment: Date): number {
  const { between, length } = PERIODS[period];
  const turns = Math.max(0, Math.floor(between(moment, first) / length));
  return addPeriods(first, period, turns) > moment ? turns : turns + 1;
}

/** Each is counted from the first, never from the one before, so a short month causes no drift. */
export function occurrencesAfter({ firstAt, repeat }: Timing, moment: Date, most: number): Date[] {
  const first = parseISO(firstAt);
  if (repeat === 'none') return first > moment ? [first] : [];
  const passed = countBy(first, repeat, moment);
  return Array.from({ length: most }, (_, turn) => addPeriods(first, repeat, passed + turn));
}

export function nextOccurrence(timing: Timing, moment: Date): Date | null {
  return occurrencesAfter(timing, moment, 1)[0] ?? null;
}

/** The last one at or before `moment`. */
export function latestOccurrence({ firstAt, repeat }: Timing, moment: Date): Date | null {
  const first = parseISO(firstAt);
  if (first > moment) return null;
  return repeat === 'none' ? first : addPeriods(first, repeat, countBy(first, repeat, moment) - 1);
}

/** Whether it repeats on a date that some months or years lack. */
export function meetsShortMonths({ firstAt, repeat }: Timing): boolean {
  const first = parseISO(firstAt);
  const meetsFebruary = repeat === 'monthly' || (repeat === 'yearly' && first.getMonth() === 1);
  return meetsFebruary && first.getDate() > 28;
}
