import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { persist, type PersistStorage, type StorageValue } from 'zustand/middleware';

import { onStoredByOtherTab } from '@/platform/otherTabs';
import { deviceStorage } from '@/platform/storage';

interface DeviceStoreOptions<State> {
  name: string;
  /** Raise it, with a tested `migrate`, whenever the stored shape changes. */
  version: number;
  initial: State;
  migrate?: (stored: unknown, storedVersion: number) => State;
}

const KEY_PREFIX = 'kapitaso.store.';

export const useStorageTrouble = create(() => ({ unreadable: false, unwritable: [] as string[] }));

const loading: Promise<void>[] = [];

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

function fitsShape(stored: unknown, initial: unknown): boolean {
  if (stored === undefined || initial === null) return true;
  if (Array.isArray(initial)) return Array.isArray(stored) && !stored.includes(null);
  if (!isRecord(initial)) return typeof stored === typeof initial;
  return (
    isRecord(stored) && Object.keys(initial).every((key) => fitsShape(stored[key], initial[key]))
  );
}

/**
 * A value that is damaged, or from a newer release, is never overwritten: the store passes over
 * it to the next numbered slot.
 */
function slottedStorage<State>({
  name,
  version,
  initial,
}: DeviceStoreOptions<State>): PersistStorage<State> {
  let slotKey: string | null = null;

  async function read(key: string): Promise<StorageValue<State> | null> {
    const text = await deviceStorage.getItem(key);
    if (text === null) return null;
    const stored = JSON.parse(text) as Required<StorageValue<State>>;
    if (stored.version <= version && stored.state && fitsShape(stored.state, initial))
      return stored;
    throw new Error(`${key} is not in a format that this release reads.`);
  }

  function noteWrite(failed: boolean): void {
    const { unwritable } = useStorageTrouble.getState();
    if (unwritable.includes(name) === failed) return;
    useStorageTrouble.setState({
      unwritable: failed ? [...unwritable, name] : unwritable.filter((other) => other !== name),
    });
  }

  return {
    async getItem(key) {
      for (const candidate of [key, `${key}.2`, `${key}.3`, `${key}.4`]) {
        try {
          const stored = await read(candidate);
          slotKey = candidate;
          return stored;
        } catch {
          useStorageTrouble.setState({ unreadable: true });
        }
      }
      return null;
    },
    async setItem(_key, value) {
      if (!slotKey) return noteWrite(true);
      await deviceStorage.setItem(slotKey, JSON.stringify(value)).then(
        () => noteWrite(false),
        () => noteWrite(true),
      );
    },
    removeItem: () => slotKey && deviceStorage.removeItem(slotKey),
  };
}

/** A zustand store that outlives the app, under a storage key of its own. */
export function createDeviceStore<State extends object>(
  options: DeviceStoreOptions<State>,
): UseBoundStore<StoreApi<State>> {
  const { version, initial, migrate } = options;
  const name = KEY_PREFIX + options.name;
  const store = create<State>()(
    persist(() => initial, {
      name,
      version,
      migrate,
      storage: slottedStorage(options),
      skipHydration: true,
    }),
  );
  const load = async (): Promise<void> => store.persist.rehydrate();
  loading.push(load());
  onStoredByOtherTab((key) => key.startsWith(name) && load());
  return store;
}

/** Resolves once every store made so far has been read. Nothing may use a store before that. */
export async function deviceStoresLoaded(): Promise<void> {
  await Promise.all(loading);
}

/** The text of every store, unreadable ones included. */
export async function everythingStored(): Promise<string> {
  const keys = (await deviceStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  return (await deviceStorage.multiGet(keys)).join();
}
