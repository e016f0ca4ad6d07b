import { DAY_MS, HOUR_MS } from '@kapitaso/contract/limits';

import { nameIdeas } from './nameIdeas';
import { leaderOf, timeLeft } from './naming';

const pollOf = (tallies) => ({
  options: Object.entries(tallies).map(([name, votes]) => ({ name, votes })),
});

test('the earlier suggestion leads a tie, and nobody leads without a vote', () => {
  expect(leaderOf(pollOf({ Ube: 1, Taho: 2, Sago: 2 })).name).toBe('Taho');
  expect(leaderOf(pollOf({ Ube: 0 }))).toBeUndefined();
});

test.each([
  [7 * DAY_MS - 5000, { unit: 'days', count: 7 }],
  [25 * HOUR_MS, { unit: 'days', count: 1 }],
  [DAY_MS - 1, { unit: 'hours', count: 23 }],
  [1000, { unit: 'minutes', count: 1 }],
  [0, null],
])('%d ms before closing leaves %j', (ms, left) => {
  expect(timeLeft({ closesAt: new Date(ms).toISOString() }, new Date(0))).toEqual(left);
});

test('ideas ignore case and accents, and leave out names already in the poll', () => {
  expect(nameIdeas(pollOf({}), ' NINO')).toEqual(['Niño']);
  expect(nameIdeas(pollOf({ 'sio mai': 0 }), 'sio')).toEqual(['Siopao']);
  expect(nameIdeas(pollOf({}), 'Ube').length).toBeGreaterThanOrEqual(60);
});
