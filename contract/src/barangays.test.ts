import { expect, test } from 'vitest';

import { findBarangay, readTown, townLines } from './barangays';

test('holds all 42,011 barangays, each in a city and a province', () => {
  const towns = townLines.map(readTown);
  expect(towns.flatMap(({ names }) => names.filter(Boolean))).toHaveLength(42_011);
  expect(towns.filter(({ city, province }) => !city || !province)).toEqual([]);
});

test.each([
  ['0102801001', 'Adams', 'Adams'],
  ['0102802002', 'Buyon', 'Bacarra'],
  ['1380601076', 'Barangay 76', 'Manila'],
  ['1381300001', 'Alicia', 'Quezon City'],
  ['0730600001', 'Adlaon', 'Cebu City'],
])('finds %s', (code, name, city) => {
  expect(findBarangay(code)).toEqual({ code, name, city });
});

test.each(['', '1381300000', '1381300999', '9999999001', '13813001', '1381300 01', 'constructor'])(
  'has no barangay %j',
  (code) => {
    expect(findBarangay(code)).toBeNull();
  },
);
