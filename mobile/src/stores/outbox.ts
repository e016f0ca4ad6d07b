import {
  hurried,
  swapPhotos,
  toOutboxItem,
  type OutboxItem,
  type Write,
} from '@/domain/outbox/items';
import type { Verdict } from '@/domain/outbox/verdict';

import { createDeviceStore } from './deviceStore';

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

function changeItem(id: string, change: (item: OutboxItem) => OutboxItem): void {
  useOutboxStore.setState(({ items }) => ({
    items: items.map((item) => (item.id === id ? change(item) : item)),
  }));
}

export function addToOutbox(write: Write): void {
  useOutboxStore.setState(({ items }) => ({ items: [...items, toOutboxItem(write, new Date())] }));
}

export function recordVerdict(item: OutboxItem, verdict: Verdict): void {
  if (verdict.outcome === 'waiting')
    return changeItem(item.id, (current) => ({ ...current, ...verdict.progress }));
  useOutboxStore.setState(({ items, refused }) => ({
    items: items.filter(({ id }) => id !== item.id),
    refused:
      verdict.outcome === 'refused'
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

export function replaceOutboxPhoto(itemId: string, refusedPhoto: string, photo: string): void {
  changeItem(itemId, (item) => ({
    ...swapPhotos(item, { [refusedPhoto]: photo }),
    objection: null,
  }));
}

export function hurryOutbox(): void {
  useOutboxStore.setState(({ items }) => ({ items: items.map(hurried) }));
}
