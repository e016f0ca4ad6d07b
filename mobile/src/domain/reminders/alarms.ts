import { addPeriods, meetsShortMonths, nextOccurrence, type Period, type Repeat } from './calendar';
import { agendaItemOf, type Reminder } from './reminder';

/** iOS keeps this many pending notifications, and silently drops the rest. */
export const MOST_ALARMS = 64;
const YEARS_AHEAD = 5;

export interface PlannedAlarm {
  reminder: Reminder;
  /** Its place among its reminder's alarms. */
  slot: number;
  /** When it first rings. */
  at: Date;
  /** How the phone repeats it by itself. */
  repeat: Repeat;
  /** Alarms after this one found no room, and wait for the app to be opened. */
  isLast?: boolean;
}

/** A daily reminder is also seven weekly ones, and a monthly reminder twelve yearly ones. */
const STRANDS: Partial<Record<Repeat, { period: Period; count: number }>> = {
  daily: { period: 'weekly', count: 7 },
  monthly: { period: 'yearly', count: 12 },
};

function alarmsFor(reminder: Reminder, now: Date): PlannedAlarm[] {
  // A phone's repeat has no start date: it rings at the very next match.
  const ringsFirstAt = (at: Date, period: Period): boolean => addPeriods(at, period, -1) <= now;
  const { repeat } = reminder;
  const shifts = meetsShortMonths(reminder);
  let at = agendaItemOf(reminder, now).nextAt;
  if (!at) return [];
  if (repeat === 'none' || (!shifts && ringsFirstAt(at, repeat)))
    return [{ reminder, slot: 0, at, repeat }];

  const alarms: PlannedAlarm[] = [];
  const horizon = addPeriods(at, 'yearly', YEARS_AHEAD);
  const strands = STRANDS[repeat];
  const repeating = new Set<number>();
  for (let turn = 0; at && at <= horizon && alarms.length <= MOST_ALARMS; turn++) {
    const strand = turn % (strands?.count ?? 1);
    if (!repeating.has(strand)) {
      const endsFebruary = shifts && at.getMonth() === 1;
      const repeats = strands && !endsFebruary && ringsFirstAt(at, strands.period);
      if (repeats) repeating.add(strand);
      alarms.push({ reminder, slot: alarms.length, at, repeat: repeats ? strands.period : 'none' });
    }
    at = nextOccurrence(reminder, at);
  }
  return alarms;
}

/**
 * Every reminder gets its next alarm first. The room that is left goes to the soonest of the rest,
 * which keeps all of them right for as long as possible while the app stays closed.
 */
export function planAlarms(reminders: Reminder[], now: Date): PlannedAlarm[] {
  const wanted = reminders
    .flatMap((reminder) => alarmsFor(reminder, now))
    .sort((a, b) => Math.sign(a.slot) - Math.sign(b.slot) || +a.at - +b.at);
  const last = wanted[MOST_ALARMS - 1];
  return last && wanted.length > MOST_ALARMS
    ? [...wanted.slice(0, MOST_ALARMS - 1), { ...last, isLast: true }]
    : wanted;
}
