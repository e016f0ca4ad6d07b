import { i18n } from './setup';
import * as strings from './strings';
import { timeWords } from './timeWords';

const flatten = (tree, path = []) =>
  Object.entries(tree).flatMap(([key, node]) =>
    Array.isArray(node)
      ? [{ key: [...path, key].join('.'), pair: node }]
      : flatten(node, [...path, key]),
  );
const all = flatten(strings);
const keysWhere = (isWrong) => all.filter(isWrong).map(({ key }) => key);
const placeholders = (text) => [...new Set(text.match(/{{\w+}}/g))].sort().join();

test('both languages fill in the same values', () => {
  expect(
    keysWhere(
      ({ key, pair }) => !key.endsWith('_one') && placeholders(pair[0]) !== placeholders(pair[1]),
    ),
  ).toEqual([]);
});

test('Filipino reads the same in both plural forms, since its "one" covers most numbers', () => {
  const other = (key) => all.find((string) => string.key === key.replace(/_one$/, '_other'));
  expect(
    keysWhere(({ key, pair }) => key.endsWith('_one') && other(key)?.pair[1] !== pair[1]),
  ).toEqual([]);
});

test('a dog is never an askal', () => {
  expect(keysWhere(({ pair }) => /askal/i.test(pair.join()))).toEqual([]);
});

test('what a user typed stays as typed inside a string', () => {
  const name = '<b>$t(common.back) {{place}} $& Ñoño';
  expect(i18n.t('tagging.sameDogAs', { name })).toBe(`Same dog: ${name}`);
});

test.each([
  ['2027-01-08T12:00:30', 'just now', 'ngayon lang'],
  ['2027-01-08T11:15:00', '45 min ago', '45 min na'],
  ['2027-01-08T09:50:00', '2 h ago', '2 oras na'],
  ['2027-01-05T09:00:00', '3 d ago', '3 araw na'],
  ['2026-11-02', 'Nov 2, 2026', 'Nob 2, 2026'],
])('%s is "%s" and "%s"', (moment, ...words) => {
  const now = new Date(2027, 0, 8, 12);
  expect(
    ['en', 'fil'].map((language) => timeWords(i18n.getFixedT(language), now).ago(moment)),
  ).toEqual(words);
});
