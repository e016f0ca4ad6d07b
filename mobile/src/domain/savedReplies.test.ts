import { serialiseReplies } from './savedReplies';

const query = (queryKey, data, dataUpdatedAt) => ({
  queryKey,
  state: { data, dataUpdatedAt, status: 'error', error: new Error('offline') },
});
const saved = (queries) =>
  JSON.parse(serialiseReplies({ clientState: { queries } })).clientState.queries;

test('keeps the feed and the newest replies that fit', () => {
  const large = 'x'.repeat(250_000);
  const kept = saved([
    query(['dog', 'old'], large, 2),
    query(['feed'], large, 1),
    query(['dog', 'new'], large, 3),
  ]);
  expect(kept.map(({ queryKey }) => queryKey.join())).toEqual(['feed', 'dog,new']);
});

test('keeps the first pages of the last good reply, even after a failed refetch', () => {
  const [{ state }] = saved([
    query(['feed'], { pages: [1, 2, 3], pageParams: [null, 'a', 'b'] }, 1),
  ]);
  expect(state).toMatchObject({
    status: 'success',
    error: null,
    data: { pages: [1, 2], pageParams: [null, 'a'] },
  });
});
