import { MINUTE_MS } from '@kapitaso/contract/limits';
import { isSameDay } from 'date-fns/isSameDay';
import { parseISO } from 'date-fns/parseISO';

import {
  clockTimeOf,
  latestOccurrence,
  nextOccurrence,
  type ClockTime,
  type Timing,
} from './calendar';

export const REMINDER_TYPES = ['vet', 'medication', 'walk', 'other'] as const;
export type ReminderType = (typeof REMINDER_TYPES)[number];

/** What the owner fills in. */
export interface ReminderDetails extends Timing {
  type: ReminderType;
  title: string;
}

interface Progress {
  /** Nothing up to this time is owed: it was ticked, or came before the reminder was set. */
  settledThrough: ClockTime;
  tickedAt: ClockTime | null;
}

export interface Reminder extends ReminderDetails, Progress {
  id: string;
  petId: string;
}

export const STANDINGS = ['overdue', 'upcoming', 'done'] as const;

export interface AgendaItem {
  reminder: Reminder;
  standing: (typeof STANDINGS)[number];
  /** The occurrence that the tick box stands for. */
  dueAt: Date;
  /** When it next alerts. */
  nextAt: Date | null;
}

/** New timing starts afresh from now; a new title or type keeps what was ticked. */
export function progressAfterEdit(
  before: Reminder | undefined,
  timing: Timing,
  now: Date,
): Progress {
  return before?.firstAt === timing.firstAt && before.repeat === timing.repeat
    ? { settledThrough: before.settledThrough, tickedAt: before.tickedAt }
    : { settledThrough: clockTimeOf(now), tickedAt: null };
}

export function agendaItemOf(reminder: Reminder, now: Date): AgendaItem {
  const settled = parseISO(reminder.settledThrough);
  const latest = latestOccurrence(reminder, now);
  const nextAt = nextOccurrence(reminder, settled > now ? settled : now);
  if (latest && latest > settled) return { reminder, standing: 'overdue', dueAt: latest, nextAt };

  const done: AgendaItem = { reminder, standing: 'done', dueAt: settled, nextAt };
  if (!nextAt) return done;
  // A tick stays for the day, so that a second tap undoes it and does not skip tomorrow's dose.
  const staysTicked =
    reminder.tickedAt !== null &&
    (settled > now || (isSameDay(parseISO(reminder.tickedAt), now) && !isSameDay(nextAt, now)));
  return staysTicked ? done : { reminder, standing: 'upcoming', dueAt: nextAt, nextAt };
}

/** Overdue and upcoming, soonest first; then done, latest first. */
export function agendaOf(reminders: Reminder[], now: Date): AgendaItem[] {
  const rank = ({ standing }: AgendaItem): number => STANDINGS.indexOf(standing);
  const time = ({ standing, dueAt }: AgendaItem): number => (standing === 'done' ? -dueAt : +dueAt);
  return reminders
    .map((reminder) => agendaItemOf(reminder, now))
    .sort((a, b) => rank(a) - rank(b) || time(a) - time(b));
}

/** The one to show where there is room for no more: the longest overdue, or the next to alert. */
export function mostPressing(agenda: AgendaItem[]): AgendaItem | undefined {
  return (
    agenda.find(({ standing }) => standing === 'overdue') ??
    agenda
      .flatMap((item): AgendaItem[] =>
        item.nextAt ? [{ ...item, standing: 'upcoming', dueAt: item.nextAt }] : [],
      )
      .sort((a, b) => +a.dueAt - +b.dueAt)[0]
  );
}

/** Ticking also settles any that were missed before it. */
export function ticked(dueAt: Date, now: Date): Progress {
  return { settledThrough: clockTimeOf(dueAt), tickedAt: clockTimeOf(now) };
}

export function unticked(dueAt: Date): Progress {
  return { settledThrough: clockTimeOf(new Date(+dueAt - MINUTE_MS)), tickedAt: null };
}
