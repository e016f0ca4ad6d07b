import { expect, test } from 'vitest';

import townPoints from '../data/townPoints.json' with { type: 'json' };
import { findBarangay, townLines } from './barangays';
import { searchBarangays } from './barangaySearch';

const MAGINHAWA = { lat: 14.6455, lng: 121.061 };
const TACLOBAN = { lat: 11.24, lng: 125 };
const PASAY = { lat: 14.54, lng: 121 };

const found = (typed, near = MAGINHAWA, limit = 5) =>
  searchBarangays(typed, near, limit).map(({ name, city }) => `${name}, ${city}`);

test.each([
  ['Sto. Nino', 'Santo Niño, Quezon City'],
  ['  SANTO   NIÑO ', 'Santo Niño, Quezon City'],
  ['santo nin\u0303o', 'Santo Niño, Quezon City'],
  ['sto nino marikina', 'Santo Niño, Marikina City'],
  ['poblacion makati', 'Poblacion, Makati City'],
  ['makati pob.', 'Poblacion, Makati City'],
  ['Brgy. Malaya, Q.C.', 'Malaya, Quezon City'],
  ['up village', 'U.P. Village, Quezon City'],
  ["teacher's village w", 'Teachers Village West, Quezon City'],
  ['bagong pagasa', 'Bagong Pag-asa, Quezon City'],
  ['de la paz pasig', 'Dela Paz, Pasig City'],
  ['ligas qc', 'Krus Na Ligas, Quezon City'],
  ['wawa 2', 'Wawa II, Rosario'],
  ['project vi', 'Project 6, Quezon City'],
  ['san i', 'San Isidro, Quezon City'],
  ['bacao 2 gen trias', 'Bacao II, General Trias City'],
  ['brgy 5 laoag', 'Bgy. No. 5, San Pedro, Laoag City'],
  ['tondo 76', 'Barangay 76, Manila'],
  ['brgy 630 sta mesa', 'Barangay 630, Manila'],
  ['bgc', 'Fort Bonifacio, Taguig City'],
  ['lahug, city of cebu', 'Lahug, Cebu City'],
])('%j finds %s first', (typed, barangay) => {
  expect(found(typed)[0]).toBe(barangay);
});

test.each([
  ['qc', 'Quezon City'],
  ['quezon city', 'Quezon City'],
  ['gen trias', 'General Trias City'],
  ['sta mesa', 'Manila'],
  ['manila', 'Manila'],
])('%j lists the barangays of %s, with or without a point', (typed, city) => {
  for (const near of [MAGINHAWA, null]) {
    expect(searchBarangays(typed, near, 5).map((match) => match.city)).toEqual(Array(5).fill(city));
  }
});

test.each(['brgy 76', 'Bgy. No. 76', 'brgy76', '#76'])('%j is the nearest Barangay 76', (typed) => {
  expect(found(typed, PASAY)[0]).toBe('Barangay 76, Pasay City');
  expect(found(typed, TACLOBAN)[0]).toBe('Barangay 76, Tacloban City');
});

test('a number comes before the longer numbers that start with it', () => {
  expect(found('5', { lat: 18.198, lng: 120.594 })[0]).toBe('Bgy. No. 5, San Pedro, Laoag City');
});

test('blank text offers the barangay that a nearby place is named after', () => {
  expect(found(' ', { lat: 14.698, lng: 121.083 })[0]).toBe('Commonwealth, Quezon City');
});

test('blank text offers the poblacion at a town centre', () => {
  expect(found('', { lat: 12.367, lng: 122.681 })[0]).toBe('Poblacion, Cajidiocan');
});

test('blank text with no point offers nothing', () => {
  expect(found('', null)).toEqual([]);
});

test.each([
  ['a name that no barangay has', 'malaya zzzz'],
  ['pattern characters', 'zz(.*[ \\'],
  ['a pasted page', 'the quick brown fox '.repeat(5000)],
])('%s finds nothing', (_, typed) => {
  expect(found(typed)).toEqual([]);
});

test('a short list is the start of a long one, and every code looks up', () => {
  const long = searchBarangays('san', TACLOBAN, 400);
  expect(searchBarangays('san', TACLOBAN, 10)).toEqual(long.slice(0, 10));
  expect(long[0].province).toMatch(/Leyte|Samar/);
  for (const { province, ...barangay } of long) {
    expect(findBarangay(barangay.code)).toEqual(barangay);
  }
});

test('every town has a point', () => {
  expect(townPoints.towns.filter((places) => places.length >= 2)).toHaveLength(townLines.length);
});
