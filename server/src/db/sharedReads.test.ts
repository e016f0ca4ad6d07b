import { setImmediate } from 'node:timers/promises';

import { expect, test, vi } from 'vitest';

import { shareReads } from './sharedReads';

test('those who ask during a query share the next one, and so see what was written meanwhile', async () => {
  let stored = 'old';
  const read = vi.fn(() => setImmediate(stored));
  const ask = shareReads(read);

  const before = ask({ page: 1 });
  stored = 'new';
  const after = [ask({ page: 1 }), ask({ page: 1 })];
  await before;
  await expect.poll(() => read.mock.calls.length).toBe(2);
  stored = 'newest';

  expect(await Promise.all([before, ...after, ask({ page: 1 })])).toEqual([
    'old',
    'new',
    'new',
    'newest',
  ]);
  expect(read).toHaveBeenCalledTimes(3);
});

test('different questions share nothing', async () => {
  const ask = shareReads(({ page }) => setImmediate(page));
  expect(await Promise.all([1, 2, 1, 2].map((page) => ask({ page })))).toEqual([1, 2, 1, 2]);
});

test('a failed query fails only those who shared it', async () => {
  const ask = shareReads(vi.fn().mockRejectedValueOnce(new Error('down')).mockResolvedValue('up'));
  const [first, second] = [ask('feed'), ask('feed')];
  await expect(first).rejects.toThrow('down');
  expect(await second).toBe('up');
  expect(await ask('feed')).toBe('up');
});
