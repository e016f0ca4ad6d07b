import { parseISO } from 'date-fns/parseISO';
import fc from 'fast-check';

import { MOST_ALARMS, planAlarms } from './alarms';
import { clockTimeOf, latestOccurrence, occurrencesAfter, REPEATS } from './calendar';

// Month ends, and 29 February above all, come up far more often than chance would have them.
const moments = fc
  .tuple(
    fc.constantFrom(2027, 2028),
    fc.oneof(fc.nat(11), fc.constantFrom(0, 1)),
    fc.oneof(fc.integer({ min: 1, max: 31 }), fc.constantFrom(28, 29, 30, 31)),
    fc.constantFrom(5, 7, 23),
    fc.constantFrom(0, 59),
  )
  .map((parts) => new Date(...parts));
const reminders = fc.record({
  firstAt: moments.map(clockTimeOf),
  repeat: fc.constantFrom(...REPEATS),
  settledThrough: fc.oneof(fc.constant('2020-01-01T00:00'), moments.map(clockTimeOf)),
  tickedAt: fc.constant(null),
});

const END = new Date(2032, 0, 1);
const DAYS = Array.from({ length: 5 * 365 + 1 }, (_, day) => new Date(2027, 0, 1 + day));
const lastDateOf = (day) => new Date(day.getFullYear(), day.getMonth() + 1, 0).getDate();

/** Goes through the calendar day by day, sharing no arithmetic with the code under test. */
function matches(like, repeat, isOnDate) {
  const fits = {
    none: (day) => isOnDate(day) && day.toDateString() === like.toDateString(),
    daily: () => true,
    weekly: (day) => day.getDay() === like.getDay(),
    monthly: isOnDate,
    yearly: (day) => day.getMonth() === like.getMonth() && isOnDate(day),
  };
  return DAYS.filter(fits[repeat]).map((day) =>
    new Date(day).setHours(like.getHours(), like.getMinutes()),
  );
}

function meant({ firstAt, repeat }) {
  const first = parseISO(firstAt);
  const isOnDate = (day) => day.getDate() === Math.min(first.getDate(), lastDateOf(day));
  return matches(first, repeat, isOnDate).filter((time) => time >= first);
}

const owed = (reminder, now) => {
  const settled = parseISO(reminder.settledThrough);
  return meant(reminder).filter((time) => time > now && time > settled);
};

/** What a phone rings while the app stays closed: its repeats know no start and no short month. */
const rung = (plan, reminder, now) =>
  plan
    .filter((alarm) => alarm.reminder === reminder)
    .flatMap(({ at, repeat }) => matches(at, repeat, (day) => day.getDate() === at.getDate()))
    .filter((time) => time > now)
    .sort((a, b) => a - b);

const reminderOf = (firstAt, repeat, settledThrough = '2020-01-01T00:00') => ({
  firstAt,
  repeat,
  settledThrough,
  tickedAt: null,
});

describe('occurrences', () => {
  test.each([
    ['2027-01-30', 'monthly', ['2027-02-28', '2027-03-30', '2027-04-30']],
    ['2027-12-31', 'monthly', ['2028-01-31', '2028-02-29', '2028-03-31', '2028-04-30']],
    ['2028-02-29', 'yearly', ['2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']],
  ])('from %s, %s, do not drift', (day, repeat, days) => {
    const firstAt = `${day}T07:00`;
    const after = occurrencesAfter({ firstAt, repeat }, parseISO(firstAt), days.length);
    expect(after.map(clockTimeOf)).toEqual(days.map((next) => `${next}T07:00`));
  });

  test('are those of a walk through the calendar, on either side of any moment', () => {
    fc.assert(
      fc.property(reminders, moments, (reminder, now) => {
        const all = meant(reminder);
        expect(occurrencesAfter(reminder, now, 3).map(Number)).toEqual(
          all.filter((time) => time > now).slice(0, 3),
        );
        expect(latestOccurrence(reminder, now)?.getTime()).toBe(
          all.findLast((time) => time <= now),
        );
      }),
      { numRuns: 300 },
    );
  });
});

describe('alarms', () => {
  const now = new Date(2027, 0, 8, 6);
  const repeatsOf = (reminder) => planAlarms([reminder], now).map(({ repeat }) => repeat);

  test('ring each owed time once until the last of them, and never at another time', () => {
    fc.assert(
      fc.property(fc.array(reminders, { minLength: 1, maxLength: 5 }), moments, (all, now) => {
        const plan = planAlarms(all, now);
        const until = plan.find(({ isLast }) => isLast)?.at ?? END;
        expect(plan.length).toBeLessThanOrEqual(MOST_ALARMS);
        for (const reminder of all) {
          const [rings, times] = [rung(plan, reminder, now), owed(reminder, now)];
          expect(rings[0]).toBe(times[0]);
          expect(rings.filter((time) => time < until).join()).toBe(
            times.filter((time) => time < until).join(),
          );
          const unrung = new Set(times);
          expect(rings.filter((time) => !unrung.delete(time))).toEqual([]);
        }
      }),
      { numRuns: 200 },
    );
  });

  test.each(REPEATS)('a reminder that is next due today, repeat "%s", takes one', (repeat) => {
    expect(repeatsOf(reminderOf('2027-01-08T07:00', repeat))).toEqual([repeat]);
  });

  test('a daily reminder ticked early goes on as weekly repeats', () => {
    const repeats = repeatsOf(reminderOf('2027-01-01T07:00', 'daily', '2027-01-08T07:00'));
    expect(repeats).toEqual([...Array(6).fill('weekly'), ...Array(58).fill('none')]);
  });

  test('the 31st goes on as yearly repeats, but for February', () => {
    const repeats = repeatsOf(reminderOf('2027-01-31T07:00', 'monthly'));
    expect(repeats.slice(0, 13)).toEqual(['yearly', 'none', ...Array(10).fill('yearly'), 'none']);
  });

  test('with more reminders than room, the soonest are set and the last says so', () => {
    const days = DAYS.slice(10, 80);
    const plan = planAlarms(days.map((day) => reminderOf(clockTimeOf(day), 'none')).reverse(), now);
    expect(plan.map(({ at }) => at)).toEqual(days.slice(0, MOST_ALARMS));
    expect(plan.filter(({ isLast }) => isLast)).toEqual([plan.at(-1)]);
  });
});
