import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

/** An instant, or a calendar date as YYYY-MM-DD. */
type Moment = string | Date;

export interface TimeWords {
  /** "2 h ago", or the date after a month. */
  ago: (moment: Moment) => string;
  /** "Jan 8" */
  monthAndDay: (moment: Moment) => string;
  /** "Jan 8, 2027" */
  date: (moment: Moment) => string;
  /** "Today", "Yesterday", "Tomorrow" or the date. */
  day: (moment: Moment) => string;
  /** "3:05 PM" */
  clock: (moment: Moment) => string;
  /** "Today, 3:05 PM" */
  dayAndClock: (moment: Moment) => string;
}

const MINUTES_PER_DAY = 24 * 60;
const NEAR_DAYS = ['time.yesterday', 'time.today', 'time.tomorrow'] as const;

const toDate = (moment: Moment): Date => (typeof moment === 'string' ? parseISO(moment) : moment);

// date-fns has no Filipino locale, so it does the arithmetic and our strings do the wording.
export function timeWords(t: TFunction, now: Date, serverAheadMs = 0): TimeWords {
  const monthAndDay = (moment: Moment): string => {
    const when = toDate(moment);
    return `${t('time.months').split(' ')[when.getMonth()]} ${when.getDate()}`;
  };
  const date = (moment: Moment): string =>
    `${monthAndDay(moment)}, ${toDate(moment).getFullYear()}`;
  const day = (moment: Moment): string => {
    const near = NEAR_DAYS[differenceInCalendarDays(toDate(moment), now) + 1];
    return near ? t(near) : date(moment);
  };
  const clock = (moment: Moment): string => lightFormat(toDate(moment), 'h:mm a');
  const ago = (moment: Moment): string => {
    const minutes = differenceInMinutes(+now + serverAheadMs, toDate(moment));
    if (minutes < 1) return t('time.justNow');
    if (minutes < 60) return t('time.minutesAgo', { amount: minutes });
    if (minutes < MINUTES_PER_DAY) return t('time.hoursAgo', { amount: Math.floor(minutes / 60) });
    const days = Math.floor(minutes / MINUTES_PER_DAY);
    return days <= 30 ? t('time.daysAgo', { amount: days }) : date(moment);
  };
  return {
    ago,
    monthAndDay,
    date,
    day,
    clock,
    dayAndClock: (moment) => `${day(moment)}, ${clock(moment)}`,
  };
}
