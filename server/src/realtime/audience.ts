import type { Writable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';

import type { WebSocket } from '@fastify/websocket';
import fastq from 'fastq';

import { bboxHolds } from '@kapitaso/contract/geo';
import type { SocketMessage, Subscription } from '@kapitaso/contract/realtime';

import type { Context } from '../context';
import { Refusal } from '../refusal';
import type { Broadcast } from './broadcasts';

interface Watcher extends Omit<Subscription, 'type'> {
  userId: string | undefined;
}

type DogBroadcast = Extract<Broadcast, { points: unknown }>;
type AlertBroadcast = Extract<Broadcast, { userId: unknown }>;

function isWatching({ dogIds, bbox, barangay, status }: Watcher, news: DogBroadcast): boolean {
  const { event } = news;
  if (dogIds?.includes(event.dogId)) return true;
  if (status && (event.type !== 'dog.updated' || event.status !== status)) return false;
  return Boolean(
    (barangay && news.barangays.includes(barangay)) ||
    (bbox && news.points.some((point) => bboxHolds(bbox, point))),
  );
}

/** This process's sockets, and what each of them watches. */
export class Audience {
  readonly #watchers = new Map<WebSocket, Watcher>();
  readonly #socketsOfUser = new Map<string, Set<WebSocket>>();
  readonly #connections = new WeakMap<WebSocket, Writable>();
  /** One a turn of the event loop, so that alerting thousands of followers holds up nothing else. */
  readonly #alerts = fastq.promise(
    (alert: AlertBroadcast) => this.#deliverAlert(alert).then(setImmediate),
    1,
  );

  constructor(private readonly ctx: Context) {}

  admit(socket: WebSocket, connection: Writable): void {
    this.#connections.set(socket, connection);
  }

  /** Replaces the socket's last subscription. */
  async subscribe(socket: WebSocket, subscription: Subscription): Promise<void> {
    const { token, dogIds, bbox, barangay, status } = subscription;
    const userId = token ? (await this.ctx.callers.identify(token))?.id : undefined;
    if (token && !userId) throw new Refusal('unauthorized');
    if (socket.readyState !== socket.OPEN) return;

    this.remove(socket);
    // Every event visits every watcher, which is quick only while they all have one shape.
    this.#watchers.set(socket, { token, dogIds, bbox, barangay, status, userId });
    if (userId)
      this.#socketsOfUser.set(userId, new Set(this.#socketsOfUser.get(userId)).add(socket));
    this.send(socket, { type: 'subscribed' });
  }

  remove(socket: WebSocket): void {
    const userId = this.#watchers.get(socket)?.userId;
    this.#watchers.delete(socket);
    if (!userId) return;
    const sockets = this.#socketsOfUser.get(userId);
    sockets?.delete(socket);
    if (sockets?.size === 0) this.#socketsOfUser.delete(userId);
  }

  send(socket: WebSocket, message: SocketMessage): void {
    this.#write(socket, JSON.stringify(message));
  }

  async deliver(broadcast: Broadcast): Promise<void> {
    if ('userId' in broadcast) return this.#alerts.push(broadcast);
    const text = JSON.stringify(broadcast.event);
    this.#watchers.forEach((watcher, socket) => {
      if (isWatching(watcher, broadcast)) this.#write(socket, text);
    });
  }

  async #deliverAlert({ userId, event }: AlertBroadcast): Promise<void> {
    for (const socket of this.#socketsOfUser.get(userId) ?? []) {
      // The session may have ended since the socket subscribed.
      const caller = await this.ctx.callers.identify(this.#watchers.get(socket)?.token ?? '');
      if (caller?.id === userId) this.send(socket, event);
    }
  }

  /** A reader that has fallen behind is dropped. It reconnects and refetches when it can. */
  #write(socket: WebSocket, text: string): void {
    if (socket.bufferedAmount > this.ctx.limits.socketBacklogBytes) return socket.terminate();
    // Events that arrive together leave in one packet, so the busier the server, the less each costs.
    const connection = this.#connections.get(socket);
    if (connection?.writableCorked === 0) {
      connection.cork();
      process.nextTick(() => connection.uncork());
    }
    socket.send(text);
  }
}
