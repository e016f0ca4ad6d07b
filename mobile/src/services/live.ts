import type { Bbox } from '@kapitaso/contract/geo';
import { MOST_WATCHED_DOGS, SECOND_MS } from '@kapitaso/contract/limits';
import type {
  AlertEvent,
  DogEvent,
  SocketMessage,
  Subscription,
} from '@kapitaso/contract/realtime';

import { API_URL } from '@/config/settings';
import { backoffMs } from '@/domain/backoff';
import { onForegroundChange } from '@/platform/foreground';
import { onBackOnline } from '@/stores/connection';
import { currentToken, useSessionStore } from '@/stores/session';

export type Interest = Pick<Subscription, 'dogIds' | 'bbox' | 'barangay' | 'status'>;

export const WHOLE_COUNTRY: Bbox = [112, 3, 128, 22];

/** `reconnected` means that events may have been missed: refetch. */
export type LiveEvent = DogEvent | AlertEvent | { type: 'reconnected' };

interface Watcher {
  interest: Interest;
  listener: (event: LiveEvent) => void;
}

/** A socket that took longer to open may have missed what happened since the screens were fetched. */
const PROMPT_OPENING_MS = 3 * SECOND_MS;

const watchers = new Set<Watcher>();
let socket: WebSocket | null = null;
let retryTimer: ReturnType<typeof setTimeout> | undefined;
let failures = 0;
let missedEvents = false;
let lastSubscription = '';

function sendSubscription(): void {
  if (socket?.readyState !== WebSocket.OPEN) return;
  const interests = [...watchers].map(({ interest }) => interest).reverse();
  const subscription: Subscription = {
    type: 'subscribe',
    dogIds: [...new Set(interests.flatMap(({ dogIds }) => dogIds ?? []))].slice(
      0,
      MOST_WATCHED_DOGS,
    ),
    bbox: interests.find(({ bbox }) => bbox)?.bbox,
    barangay: interests.find(({ barangay }) => barangay)?.barangay,
    status: interests.find(({ status }) => status)?.status,
    token: currentToken(),
  };
  const message = JSON.stringify(subscription);
  if (message !== lastSubscription) socket.send(message);
  lastSubscription = message;
}

/** A screen that swaps one interest for another sends one message, and so is never deaf between. */
function subscribe(): void {
  void Promise.resolve().then(sendSubscription);
}

function receive(message: SocketMessage): void {
  const tell = (event: LiveEvent): void => watchers.forEach(({ listener }) => listener(event));
  if (message.type === 'error')
    return console.warn(`The live connection refused a subscription: ${message.code}`);
  if (message.type !== 'subscribed') return tell(message);
  if (missedEvents) tell({ type: 'reconnected' });
  missedEvents = false;
  failures = 0;
}

function disconnect(): void {
  clearTimeout(retryTimer);
  if (!socket) return;
  socket.onclose = socket.onmessage = null;
  socket.close();
  socket = null;
  missedEvents = true;
}

function connect(): void {
  disconnect();
  socket = new WebSocket(`${API_URL.replace(/^http/, 'ws')}/ws`);
  lastSubscription = '';
  const lateAt = Date.now() + PROMPT_OPENING_MS;
  socket.onopen = () => {
    missedEvents ||= Date.now() > lateAt;
    sendSubscription();
  };
  socket.onmessage = ({ data }: MessageEvent<string>) => receive(JSON.parse(data) as SocketMessage);
  socket.onclose = () => {
    retryTimer = setTimeout(connect, backoffMs(failures++));
  };
}

/** Adds to what the one socket subscribes to. The listener hears every event that arrives. */
export function watchLive(interest: Interest, listener: Watcher['listener']): () => void {
  const watcher = { interest, listener };
  watchers.add(watcher);
  subscribe();
  return () => {
    watchers.delete(watcher);
    subscribe();
  };
}

/** Holds the socket open while the app is in front; iOS drops it in the background anyway. */
export function keepLive(): () => void {
  connect();
  const stops = [
    onForegroundChange((inForeground) => (inForeground ? connect() : disconnect())),
    onBackOnline(connect),
    useSessionStore.subscribe(
      (now, before) => now.session?.token !== before.session?.token && subscribe(),
    ),
    disconnect,
  ];
  return () => stops.forEach((stop) => stop());
}
