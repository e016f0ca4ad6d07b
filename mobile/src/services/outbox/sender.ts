import { createCourier } from '@/domain/outbox/courier';
import {
  firstInLine,
  photosToUpload,
  withoutStranded,
  type OutboxItem,
  type Write,
} from '@/domain/outbox/items';
import type { Verdict } from '@/domain/outbox/verdict';
import { onForegroundChange } from '@/platform/foreground';
import { inOneTabOnly } from '@/platform/otherTabs';
import { uploadPhoto } from '@/services/media';
import { onBackOnline } from '@/stores/connection';
import {
  addToOutbox,
  hurryOutbox,
  recordVerdict,
  supersedeRefused,
  useOutboxStore,
} from '@/stores/outbox';
import { markStarted, useSessionStore } from '@/stores/session';

import { deliver } from './deliver';

type VerdictListener = (item: OutboxItem, verdict: Verdict) => void;

/** How often a returning signal restarts an item's uploads before they go by their backoff alone. */
const HURRIED_UPLOADS = 4;

const listeners = new Set<VerdictListener>();
const sentIds = new Set<string>();
const timesHurried = new Map<string, number>();
let timer: ReturnType<typeof setTimeout> | undefined;

// After a sign-out or a 401, items wait for Start rather than go out under a new name unasked.
function sendableItems(): OutboxItem[] {
  const { items, refused } = useOutboxStore.getState();
  return useSessionStore.getState().stage === 'started' ? withoutStranded(items, refused) : [];
}

const courier = createCourier({
  items: sendableItems,
  record: (item, verdict) => {
    if (verdict.outcome === 'sent') sentIds.add(item.id);
    const takenBack = !useOutboxStore.getState().items.some(({ id }) => id === item.id);
    if (takenBack) return;
    recordVerdict(item, verdict);
    listeners.forEach((listener) => listener(item, verdict));
  },
  // Tabs share the outbox. A record sent twice is harmless, but a photo costs data.
  upload: (photo) => inOneTabOnly(photo, () => uploadPhoto(photo)),
  deliver,
  now: () => Date.now(),
});

async function sendDue(): Promise<void> {
  await courier.sendDue();
  const nextDueAt = Math.min(...firstInLine(sendableItems()).map(({ dueAt }) => dueAt ?? Infinity));
  clearTimeout(timer);
  if (nextDueAt < Infinity) timer = setTimeout(sendDue, nextDueAt - Date.now());
}

/** The way in for every write that must survive having no signal. */
export function post(write: Write): void {
  addToOutbox(write);
  // Someone who came by a shared link has not seen Start; posting is their start.
  markStarted();
  void sendDue();
}

export function sendOutboxNow(): Promise<void> {
  hurryOutbox();
  return sendDue();
}

// An upload that a thin line always cuts looks like a lost signal, which then "returns" at once.
function sendOnSignal(): Promise<void> {
  hurryOutbox((item) => {
    const [photo] = photosToUpload(item);
    if (!photo) return true;
    const times = (timesHurried.get(photo) ?? 0) + 1;
    timesHurried.set(photo, times);
    return times <= HURRIED_UPLOADS;
  });
  return sendDue();
}

/** Call once a refused dog has been posted again, or found to be one that is already known. */
export function carryOver(refusedId: string, successor: Pick<Write, 'dogId' | 'dogName'>): void {
  supersedeRefused(refusedId, successor);
  void sendDue();
}

/** Whether a record that the socket announces is this device's own doing. */
export function wasPostedHere(recordId: string): boolean {
  return sentIds.has(recordId) || sendableItems().some(({ id }) => id === recordId);
}

/** Hears what became of each attempt to send an item. */
export function onVerdict(listener: VerdictListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Sends whenever there is a new reason to think that it will work. */
export function keepOutboxMoving(): () => void {
  void sendOutboxNow();
  const stops = [
    onBackOnline(sendOnSignal),
    onForegroundChange((inForeground) => inForeground && sendOutboxNow()),
    useSessionStore.subscribe(
      (now, before) =>
        (now.stage !== before.stage || now.session?.token !== before.session?.token) &&
        sendOutboxNow(),
    ),
    () => clearTimeout(timer),
  ];
  return () => stops.forEach((stop) => stop());
}
