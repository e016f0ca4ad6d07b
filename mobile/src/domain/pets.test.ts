import { parseISO } from 'date-fns/parseISO';

import { ageOn, daysToBirthday } from './pets';

test.each([
  ['2027-01-08', '2027-01-08T00:05', '0 days', 365],
  ['2026-12-26', '2027-01-08T09:00', '13 days', 352],
  ['2026-11-13', '2027-01-08T09:00', '8 weeks', 309],
  ['2026-01-09', '2027-01-08T23:59', '11 months', 1],
  ['2026-01-08', '2027-01-08T00:00', '1 years', 0],
  ['2020-01-07', '2027-01-08T09:00', '7 years', 364],
  ['2024-02-29', '2027-02-28T09:00', '3 years', 0],
  ['2024-02-29', '2028-02-28T09:00', '3 years', 1],
])('born on %s, at %s a pet is %s old, with %i days to go', (birthday, now, age, days) => {
  const { count, unit } = ageOn(birthday, parseISO(now));
  expect([`${count} ${unit}`, daysToBirthday(birthday, parseISO(now))]).toEqual([age, days]);
});
