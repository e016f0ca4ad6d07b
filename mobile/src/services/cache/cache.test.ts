import { read, write } from '../../../jest/scriptedNetwork';

import { InfiniteQueryObserver } from '@tanstack/react-query';

import { Refusal, Unreachable } from '@/domain/failures';
import { paging } from '@/domain/pages';
import { deliver } from '@/services/outbox/deliver';
import { keepSession } from '@/stores/session';

import { refetchFromTop } from './amend';
import { replies } from './client';
import { feedCardOf, refreshDog } from './dogs';
import { rememberEdit } from './entries';
import { keys } from './keys';
import { markersQuery } from './maps';

jest.useFakeTimers();

const at = '2027-01-08T08:00:00.000Z';
const FEED = [...keys.feed, {}];
const card = (id) => ({
  id,
  status: 'active',
  photoKeys: [],
  conditions: [],
  lastFedAt: null,
  latestNote: 'Limping',
});
const note = {
  id: 'note',
  dogId: 'tagpi',
  type: 'tagNote',
  note: 'Limping',
  photoKeys: [],
  conditions: [],
  at,
};
const feeding = { ...note, id: 'feeding', type: 'feeding', note: null };

const paged = (...pages) => ({
  pages: pages.map((items, index) => ({ items, next: String(index + 1) })),
  pageParams: pages.map((_, index) => (index ? String(index) : undefined)),
});
const itemsAt = (key) => replies.getQueryData(key).pages.flatMap(({ items }) => items);
const profile = () => replies.getQueryData(keys.profile('tagpi'));
const settle = () => jest.advanceTimersByTimeAsync(0);

function holdNextRead() {
  let answer;
  read.mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  return (reply) => {
    answer(reply);
    return settle();
  };
}

function openFeed() {
  const feed = new InfiniteQueryObserver(replies, {
    queryKey: FEED,
    queryFn: () => read(),
    ...paging,
  });
  feed.subscribe(() => undefined);
  return feed;
}

async function send(kind, reply, body = {}) {
  write.mockResolvedValueOnce(reply);
  await deliver({ kind, id: reply?.id, dogId: kind === 'dog' ? reply.id : 'tagpi', body });
  await settle();
}

// The signal lasts for the write alone, unless a test says otherwise.
beforeEach(() => {
  keepSession({ userId: 'nena', token: 'token', isAnonymous: true });
  replies.clear();
  read.mockReset().mockRejectedValue(new Unreachable());
  replies.setQueryData(FEED, paged([card('tagpi')], [card('puti')]));
  replies.setQueryData(keys.profile('tagpi'), { ...card('tagpi'), firstNote: { text: 'Limping' } });
  replies.setQueryData(keys.activity('tagpi', 'all'), paged([note]));
  replies.setQueryData(keys.activity('tagpi', 'notes'), paged([note]));
  replies.setQueryData(keys.activity('tagpi', 'care'), paged([]));
});

const lists = () => ['all', 'notes', 'care'].map((one) => itemsAt(keys.activity('tagpi', one)));

test('a feeding that has left the outbox stays on the card, the profile and its lists', async () => {
  await send('activity', feeding);
  expect([feedCardOf('tagpi').lastFedAt, profile().lastFedAt]).toEqual([at, at]);
  expect(lists()).toEqual([[feeding, note], [note], [feeding]]);
});

test('a feeding outlasts the next page of the feed, if that was on its way', async () => {
  const answer = holdNextRead();
  void openFeed().fetchNextPage();
  await send('activity', feeding);
  await answer({ items: [card('bantay')], next: null });
  expect(itemsAt(FEED).map(({ lastFedAt }) => lastFedAt)).toEqual([at, null, null]);
});

test('a new tag leads a feed that was still loading, and asks for it no second time', async () => {
  replies.removeQueries({ queryKey: FEED });
  const answer = holdNextRead();
  openFeed();
  await send('dog', card('new'));
  await answer({ items: [card('tagpi')], next: null });
  expect(itemsAt(FEED).map(({ id }) => id)).toEqual(['new', 'tagpi']);
  expect(read.mock.calls).toEqual([[], ['/dogs/new']]);
});

test('the card and the quoted note follow an edit', () => {
  const edited = { ...note, note: 'Walking again', edited: true };
  rememberEdit(edited);
  expect([feedCardOf('tagpi').latestNote, profile().firstNote.text]).toEqual([
    edited.note,
    edited.note,
  ]);
  expect(lists()).toEqual([[edited], [edited], []]);
});

test('a deleted note does not come back', async () => {
  await send('retraction', undefined, { activityId: 'note' });
  expect([feedCardOf('tagpi').latestNote, profile().firstNote]).toEqual([null, null]);
  expect(lists()).toEqual([[], [], []]);
});

test('a reply that was overtaken does not turn the card back', async () => {
  const [answerOlder, answerNewer] = [holdNextRead(), holdNextRead()];
  void refreshDog('tagpi');
  await settle();
  void refreshDog('tagpi');
  await settle();
  await answerNewer({ ...card('tagpi'), lastFedAt: at });
  await answerOlder(card('tagpi'));
  expect(feedCardOf('tagpi').lastFedAt).toBe(at);
});

test('a hidden dog leaves the saved feed, maps and memorials, and its neighbours stay', async () => {
  const map = markersQuery([121, 14, 122, 15]).queryKey;
  const memorials = [...keys.memorialLists, {}];
  replies.setQueryData(map, { pins: [card('tagpi'), card('puti')], clusters: [] });
  replies.setQueryData(memorials, paged([{ dog: card('tagpi') }, { dog: card('puti') }]));
  read.mockRejectedValueOnce(new Refusal(404, { code: 'notFound', message: '' }));
  await refreshDog('tagpi');

  expect(JSON.stringify(replies.getQueriesData({}).map(([, data]) => data))).not.toMatch('tagpi');
  expect(replies.getQueryData(map).pins).toEqual([card('puti')]);
  expect(itemsAt(memorials)).toEqual([{ dog: card('puti') }]);
});

test('a refresh fetches one page, and with no signal loses none', async () => {
  openFeed();
  await refetchFromTop(FEED);
  expect(itemsAt(FEED)).toHaveLength(2);

  read.mockResolvedValue({ items: [card('bantay')], next: '1' });
  await refetchFromTop(FEED);
  expect(itemsAt(FEED)).toEqual([card('bantay')]);
});
