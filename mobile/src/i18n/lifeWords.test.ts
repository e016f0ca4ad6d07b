import { lifeWords } from './lifeWords';
import { i18n } from './setup';

const wordsIn = (language) => lifeWords(i18n.getFixedT(language), (moment) => moment.slice(0, 10));
const place = { barangay: 'Malaya', city: 'Quezon City' };
const memorial = {
  dog: {
    kind: 'stray',
    name: null,
    photoKeys: [],
    foundAt: null,
    createdAt: '2026-03-01T04:00:00Z',
    ...place,
  },
  firstTagged: { at: '2026-03-01T04:00:00Z', ...place },
  createdAt: '2027-01-08T04:00:00Z',
  passedOn: null,
  naming: null,
  feeders: 0,
  life: { feedings: 0, vetVisits: 0 },
};

test.each([
  [null, ['Known since 2026-03-01', 'Remembered since 2027-01-08']],
  ['2026-03-01', ['Known since 2026-03-01', 'Passed away 2026-03-01']],
  ['2025-12-25', ['Passed away 2025-12-25']],
])('the dates of a dog that passed on %s', (passedOn, dates) => {
  expect(wordsIn('en').ofDog({ ...memorial, passedOn })).toMatchObject({
    name: 'A beloved aspin',
    dates,
  });
});

test('a life with no care logged claims none', () => {
  expect(
    wordsIn('en')
      .chapters(memorial)
      .map(({ kind }) => kind),
  ).toEqual(['tagged', 'passed']);
});

test.each([
  [214, 19, 'Fed 214 times by 19 neighbours', 'Pinakain nang 214 beses ng 19 kapitbahay'],
  [1, 1, 'Fed once by a neighbour', 'Pinakain nang 1 beses ng 1 kapitbahay'],
  [3, 0, 'Fed 3 times', 'Pinakain nang 3 beses'],
])('%i feedings by %i people', (feedings, feeders, ...lines) => {
  const fed = { ...memorial, feeders, life: { feedings, vetVisits: 0 } };
  expect(['en', 'fil'].map((language) => wordsIn(language).chapters(fed)[1].title)).toEqual(lines);
});
