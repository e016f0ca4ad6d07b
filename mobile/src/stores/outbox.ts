import {
  canBeHurried,
  swapPhotos,
  toOutboxItem,
  type OutboxItem,
  type OutboxItemOf,
  type Write,
} from '@/domain/outbox/items';
import type { Verdict } from '@/domain/outbox/verdict';

import { createDeviceStore } from './deviceStore';
import { useServerClock } from './serverClock';

interface OutboxState {
  /** Oldest first. */
  items: OutboxItem[];
  /** Dropped by the server, and kept until the user has seen why. */
  refused: OutboxItem[];
}

export const useOutboxStore = createDeviceStore<OutboxState>({
  name: 'outbox',
  version: 1,
  initial: { items: [], refused: [] },
});

export const useOutboxItems = (): OutboxItem[] => useOutboxStore(({ items }) => items);

const postOfDog = (
  dogId: string | undefined,
  items: OutboxItem[],
): OutboxItemOf<'dog'> | undefined =>
  items.filter((item) => item.kind === 'dog').find(({ id }) => id === dogId);

/** A dog's own tag or report, while that waits to be sent. */
export const useUnsentDog = (dogId: string): OutboxItemOf<'dog'> | undefined =>
  useOutboxStore(({ items }) => postOfDog(dogId, items));

export const useRefusedDog = (dogId: string | undefined): OutboxItemOf<'dog'> | undefined =>
  useOutboxStore(({ refused }) => postOfDog(dogId, refused));

function changeItem(id: string, change: (item: OutboxItem) => OutboxItem): void {
  useOutboxStore.setState(({ items }) => ({
    items: items.map((item) => (item.id === id ? change(item) : item)),
  }));
}

export function addToOutbox(write: Write): void {
  const item = toOutboxItem(write, new Date(), useServerClock.getState().aheadMs);
  useOutboxStore.setState(({ items }) => ({ items: [...items, item] }));
}

export function recordVerdict(item: OutboxItem, verdict: Verdict): void {
  if (verdict.outcome === 'waiting')
    return changeItem(item.id, (current) => ({ ...current, ...verdict.progress }));
  useOutboxStore.setState(({ items, refused }) => ({
    items: items.filter(({ id }) => id !== item.id),
    refused:
      verdict.outcome === 'refused' && items.some(({ id }) => id === item.id)
        ? [...refused, { ...item, objection: verdict.objection }]
        : refused,
  }));
}

/** Discarding an unsent dog also discards what was waiting behind it. */
export function discardFromOutbox(itemId: string): void {
  useOutboxStore.setState(({ items, refused }) => ({
    items: items.filter(({ id, dogId }) => id !== itemId && dogId !== itemId),
    refused: refused.filter(({ id }) => id !== itemId),
  }));
}

/** Drops a refused dog that has been posted again. What waited behind it follows its successor. */
export function supersedeRefused(
  refusedId: string,
  successor: Pick<Write, 'dogId' | 'dogName'>,
): void {
  const follows = ({ kind, dogId }: OutboxItem): boolean => kind !== 'dog' && dogId === refusedId;
  useOutboxStore.setState(({ items, refused }) => ({
    items: [
      ...items.filter((item) => !follows(item)),
      ...items.filter(follows).map((item) => ({ ...item, ...successor })),
    ],
    refused: refused.filter(({ id }) => id !== refusedId),
  }));
}

export function replaceOutboxPhoto(itemId: string, refusedPhoto: string, photo: string): void {
  changeItem(itemId, (item) => ({
    ...swapPhotos(item, { [refusedPhoto]: photo }),
    objection: null,
  }));
}

/** Ends the wait of the items that are `worthTrying`. */
export function hurryOutbox(worthTrying: (item: OutboxItem) => boolean = () => true): void {
  const { items } = useOutboxStore.getState();
  const hurried = new Set(items.filter(canBeHurried).filter(worthTrying));
  // A browser tab that has just woken must not write its old list over another tab's for nothing.
  if (hurried.size === 0) return;
  useOutboxStore.setState({
    items: items.map((item) => (hurried.has(item) ? { ...item, dueAt: 0 } : item)),
  });
}
