import { createCourier } from '@/domain/outbox/courier';
import { firstInLine, type OutboxItem, type Write } from '@/domain/outbox/items';
import type { Verdict } from '@/domain/outbox/verdict';
import { onForegroundChange } from '@/platform/foreground';
import { uploadPhoto } from '@/services/media';
import { onBackOnline } from '@/stores/connection';
import { addToOutbox, hurryOutbox, recordVerdict, useOutboxStore } from '@/stores/outbox';
import { markStarted, useSessionStore } from '@/stores/session';

import { deliver } from './deliver';

type VerdictListener = (item: OutboxItem, verdict: Verdict) => void;

const listeners = new Set<VerdictListener>();
const sentIds = new Set<string>();
let timer: ReturnType<typeof setTimeout> | undefined;

// After a sign-out or a 401, items wait for Start rather than go out under a new name unasked.
const sendableItems = (): OutboxItem[] =>
  useSessionStore.getState().stage === 'started' ? useOutboxStore.getState().items : [];

const courier = createCourier({
  items: sendableItems,
  record: (item, verdict) => {
    if (verdict.outcome === 'sent') sentIds.add(item.id);
    recordVerdict(item, verdict);
    listeners.forEach((listener) => listener(item, verdict));
  },
  upload: uploadPhoto,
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

/** Whether a record that the socket announces is this device's own doing. */
export function wasPostedHere(recordId: string): boolean {
  return sentIds.has(recordId) || sendableItems().some(({ id }) => id === recordId);
}

/** Hears what became of each attempt to send an item. */
export function onVerdict(listener: VerdictListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Posts a write, and hears what becomes of it for as long as the app runs. */
export function postAndFollow(write: Write, listener: (verdict: Verdict) => void): void {
  const stop = onVerdict(({ id }, verdict) => {
    if (id !== write.body.clientId) return;
    if (verdict.outcome !== 'waiting') stop();
    listener(verdict);
  });
  post(write);
}

/** Sends whenever there is a new reason to think that it will work. */
export function keepOutboxMoving(): () => void {
  void sendOutboxNow();
  const stops = [
    onBackOnline(sendOutboxNow),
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
