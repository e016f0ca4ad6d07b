import { expect, it } from 'vitest';

import { daysRememberedOn, occasionsOn } from './occasions';

it.each([
  ['2027-01-01', '2027-01-01', null],
  ['2027-01-01', '2027-02-09', null],
  ['2027-01-01', '2027-02-10', 'fortiethDay'],
  ['2026-12-01', '2027-01-10', 'fortiethDay'],
  ['2020-06-12', '2027-06-12', 'anniversary'],
  ['2024-02-29', '2027-02-28', 'anniversary'],
  ['2024-02-29', '2028-02-28', null],
  ['2024-02-29', '2028-02-29', 'anniversary'],
  ['2027-03-03', '2027-11-01', 'undas'],
  ['2027-03-03', '2027-11-02', 'undas'],
  ['2027-03-03', '2027-11-03', null],
  ['2026-11-01', '2027-11-01', 'anniversary'],
])('a dog that passed on %s has on %s the occasion %s', (passedOn, today, occasion) => {
  expect(occasionsOn(today)(passedOn)).toBe(occasion);
});

it('names only days that exist, on 29 February too', () => {
  const days = [...daysRememberedOn('2028-02-29').keys()];
  expect(days.map((day) => new Date(day).toISOString().slice(0, 10))).toEqual(days);
});
