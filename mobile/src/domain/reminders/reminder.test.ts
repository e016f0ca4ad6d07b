import { parseISO } from 'date-fns/parseISO';

import { clockTimeOf } from './calendar';
import {
  agendaItemOf,
  agendaOf,
  mostPressing,
  progressAfterEdit,
  ticked,
  unticked,
} from './reminder';

const at = (time) => parseISO(`2027-${time}`);

function setOn(now, firstAt, repeat) {
  const timing = { firstAt, repeat };
  return { ...timing, ...progressAfterEdit(undefined, timing, at(now)) };
}

function standing(reminder, now) {
  const { standing, dueAt } = agendaItemOf(reminder, at(now));
  return `${standing} ${clockTimeOf(dueAt).slice(5)}`;
}

const change = (how) => (reminder, now) => ({
  ...reminder,
  ...how(agendaItemOf(reminder, at(now)).dueAt, at(now)),
});
const [tick, untick] = [change(ticked), change(unticked)];

const daily = setOn('01-08T06:00', '2027-01-08T07:00', 'daily');

test('a reminder is overdue from its very minute, and one tick clears weeks of them', () => {
  expect(standing(daily, '01-08T06:59:59')).toBe('upcoming 01-08T07:00');
  expect(standing(daily, '01-08T07:00')).toBe('overdue 01-08T07:00');
  expect(standing(daily, '02-20T06:00')).toBe('overdue 02-19T07:00');
  expect(standing(tick(daily, '02-20T06:00'), '02-20T06:00')).toBe('upcoming 02-20T07:00');
});

test('a tick stays for the day, and can be taken back', () => {
  const done = tick(daily, '01-08T07:05');
  expect(standing(done, '01-08T23:59')).toBe('done 01-08T07:00');
  expect(standing(done, '01-09T00:00')).toBe('upcoming 01-09T07:00');
  expect(standing(untick(done, '01-08T08:00'), '01-08T08:00')).toBe('overdue 01-08T07:00');
});

test('taking back an early tick leaves the earlier ones ticked', () => {
  const early = tick(tick(daily, '01-08T07:05'), '01-09T06:00');
  expect(agendaItemOf(early, at('01-09T06:00')).nextAt).toEqual(at('01-10T07:00'));
  expect(standing(untick(early, '01-09T06:01'), '01-09T06:01')).toBe('upcoming 01-09T07:00');
});

test('a repeat that began before it was set is not overdue', () => {
  const vaccine = setOn('01-08T06:00', '2025-03-14T09:00', 'yearly');
  expect(standing(vaccine, '01-08T06:00')).toBe('upcoming 03-14T09:00');
});

test('a new title keeps the tick, and a new time clears it', () => {
  const done = tick(setOn('01-08T06:00', '2027-01-08T07:00', 'none'), '01-08T07:05');
  const edit = (change) => {
    const edited = { ...done, ...change };
    return { ...edited, ...progressAfterEdit(done, edited, at('01-20T08:00')) };
  };
  expect(standing(edit({ title: 'Purga' }), '01-20T08:00')).toBe('done 01-08T07:00');
  expect(standing(edit({ firstAt: '2027-02-01T07:00' }), '01-20T08:00')).toBe(
    'upcoming 02-01T07:00',
  );
});

test('a card shows what is overdue, or else what alerts next', () => {
  const vet = setOn('01-08T06:00', '2027-01-20T09:00', 'none');
  const pressing = (all) => mostPressing(agendaOf(all, at('01-08T08:00')))?.dueAt;
  expect(pressing([vet, daily])).toEqual(at('01-08T07:00'));
  expect(pressing([vet, tick(daily, '01-08T07:05')])).toEqual(at('01-09T07:00'));
  expect(pressing([tick(vet, '01-08T07:05')])).toBeUndefined();
});
