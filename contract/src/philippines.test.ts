import { expect, test } from 'vitest';

import { isInPhilippines } from './philippines';

test.each([
  ['Quezon City', 14.6455, 121.061],
  ['reclaimed land in Manila Bay', 14.535, 120.979],
  ['Itbayat, in the far north', 20.787, 121.841],
  ['Sitangkai, in the far south', 4.661, 119.392],
  ['Balabac', 7.986, 117.063],
  ['Caraga, in the far east', 7.329, 126.565],
  ['Mapun', 6.977, 118.514],
  ['Pag-asa island', 11.053, 114.285],
])('accepts %s', (_, lat, lng) => {
  expect(isInPhilippines({ lat, lng })).toBe(true);
});

test.each([
  ['a fix of zero', 0, 0],
  ['Sandakan', 5.84, 118.118],
  ['Semporna', 4.48, 118.611],
  ['southern Taiwan', 21.95, 120.8],
  ['Hong Kong', 22.32, 114.17],
  ['Manila with its coordinates swapped', 120.98, 14.6],
  ['no number', NaN, NaN],
])('refuses %s', (_, lat, lng) => {
  expect(isInPhilippines({ lat, lng })).toBe(false);
});
