import { storyFormSchema } from '@/domain/forms/storyForms';

import { farewellStep, remembrancesWithPending, withOpening } from './memorials';

afterEach(() => jest.useRealTimers());

test.each([
  ['2027-01-08T15:59:00Z', false],
  ['2027-01-08T16:00:00Z', true],
])('at %s, whether 9 January has come in Manila is %s', (now, accepted) => {
  jest.useFakeTimers({ now: new Date(now) });
  expect(storyFormSchema.safeParse({ story: 'Paalam.', passedOn: '2027-01-09' }).success).toBe(
    accepted,
  );
});

test.each([
  ['a neighbour', {}, 'write'],
  ['a neighbour who has reported', { reported: true }, 'wait'],
  ['a reporter who then signed in as the tagger', { reported: true, mine: true }, 'write'],
  ['a neighbour of a missing pet', { kind: 'missingPet' }, 'ownerOnly'],
  ['its owner', { kind: 'missingPet', mine: true }, 'write'],
  ['an old link', { status: 'deceased' }, 'memorial'],
  ['somebody still writing', { status: 'deceased', draft: true }, 'write'],
  [
    'somebody whose reply was lost',
    { status: 'deceased', draft: true, reported: true },
    'memorial',
  ],
])('the memorial form for %s', (_, { draft = false, reported = false, ...dog }, step) => {
  const stray = { kind: 'stray', status: 'active', mine: false, deathReports: { mine: reported } };
  expect(farewellStep({ ...stray, ...dog }, draft)).toBe(step);
});

test('a prompt opens the story, or its next paragraph', () => {
  expect(withOpening(' ', 'Every day')).toBe('Every day ');
  expect(withOpening('Mabait siya.\n', 'Every day')).toBe('Mabait siya.\n\nEvery day ');
});

test('a remembrance whose reply was lost shows once, and only on its own dog', () => {
  const queued = (id, dogId) => ({ kind: 'remembrance', id, dogId, body: { text: id } });
  const outbox = [queued('arrived', 'tagpi'), queued('waiting', 'tagpi'), queued('other', 'puti')];
  expect(
    remembrancesWithPending('tagpi', [{ id: 'arrived' }], outbox).map(({ id, pending }) => [
      id,
      pending,
    ]),
  ).toEqual([
    ['waiting', true],
    ['arrived', undefined],
  ]);
});
