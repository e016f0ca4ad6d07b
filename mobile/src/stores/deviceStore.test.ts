import { deviceStorage } from '@/platform/storage';

import { createDeviceStore, deviceStoresLoaded, useStorageTrouble } from './deviceStore';

async function open(name, options = {}) {
  const store = createDeviceStore({ name, version: 1, initial: { pets: [] }, ...options });
  await deviceStoresLoaded();
  return store;
}

beforeEach(async () => {
  await deviceStorage.clear();
  useStorageTrouble.setState({ unreadable: false, unwritable: [] });
});

test.each([
  ['cut short', '{"state":{"pets":["Bro'],
  ['of another shape', '{"state":{"pets":"Brownie"},"version":1}'],
  ['from a newer release', '{"state":{"pets":["Brownie"]},"version":2}'],
  ['not an object', 'null'],
])(
  'a store that is %s is not overwritten, goes on working, and harms no other',
  async (_, stored) => {
    await (await open('other')).setState({ pets: ['Puti'] });
    await deviceStorage.setItem('kapitaso.store.pets', stored);

    await (await open('pets')).setState({ pets: ['Bantay'] });

    expect(useStorageTrouble.getState().unreadable).toBe(true);
    expect(await deviceStorage.getItem('kapitaso.store.pets')).toBe(stored);
    expect((await open('pets')).getState()).toEqual({ pets: ['Bantay'] });
    expect((await open('other')).getState()).toEqual({ pets: ['Puti'] });
  },
);

test('an older version is migrated', async () => {
  await (await open('pets')).setState({ pets: ['Bantay'] });
  const store = await open('pets', {
    version: 2,
    migrate: ({ pets }) => ({ pets: pets.map((name) => ({ name })) }),
  });
  expect(store.getState()).toEqual({ pets: [{ name: 'Bantay' }] });
});

test('a failed write is flagged until one succeeds', async () => {
  const store = await open('pets');
  deviceStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await store.setState({ pets: ['Bantay'] });
  expect(useStorageTrouble.getState().unwritable).toEqual(['pets']);
  await store.setState({ pets: [] });
  expect(useStorageTrouble.getState().unwritable).toEqual([]);
});
