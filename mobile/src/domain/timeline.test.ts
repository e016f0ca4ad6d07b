import { toTimeline } from './timeline';

const entry = (id, at, more = {}) => ({
  id,
  at: `2027-01-${at}:00:00`,
  type: 'feeding',
  note: null,
  photoKeys: [],
  conditions: [],
  ...more,
});
const outline = (rows) =>
  rows.map((row) =>
    row.kind === 'run' ? row.entries.map(({ id }) => id).join('+') : (row.entry?.id ?? 'day'),
  );

const entries = [
  entry('pending', '08T13', { pending: true }),
  entry('a', '08T12'),
  entry('b', '08T11'),
  entry('c', '08T10'),
  entry('noted', '08T09', { note: 'Ate well' }),
  entry('d', '08T08'),
  entry('e', '07T20'),
];

test('bare feedings fold within a day, and never take a note or a pending entry with them', () => {
  expect(outline(toTimeline(entries, new Set()))).toEqual([
    'day',
    'pending',
    'a+b+c',
    'noted',
    'd',
    'day',
    'e',
  ]);
});

test('an unfolded run shows each feeding', () => {
  expect(outline(toTimeline(entries.slice(1, 4), new Set(['a', 'b', 'c'])))).toEqual([
    'day',
    'a',
    'b',
    'c',
  ]);
});
