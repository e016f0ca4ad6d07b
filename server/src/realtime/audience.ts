import type { WebSocket } from '@fastify/websocket';

import { bboxHolds } from '@kapitaso/contract/geo';
import type { SocketMessage, Subscription } from '@kapitaso/contract/realtime';

import type { Context } from '../context';
import { Refusal } from '../refusal';
import type { Broadcast } from './broadcasts';

interface Watcher extends Subscription {
  userId: string | undefined;
}

type DogBroadcast = Extract<Broadcast, { points: unknown }>;
type AlertBroadcast = Extract<Broadcast, { userId: unknown }>;

function isWatching({ dogIds, bbox, barangay }: Watcher, news: DogBroadcast): boolean {
  return Boolean(
    dogIds?.includes(news.event.dogId) ||
    (barangay && news.barangays.includes(barangay)) ||
    (bbox && news.points.some((point) => bboxHolds(bbox, point))),
  );
}

/** This process's sockets, and what each of them watches. */
export class Audience {
  readonly #watchers = new Map<WebSocket, Watcher>();
  readonly #socketsOfUser = new Map<string, Set<WebSocket>>();

  constructor(private readonly ctx: Context) {}

  /** Replaces the socket's last subscription. */
  async subscribe(socket: WebSocket, subscription: Subscription): Promise<void> {
    const { token } = subscription;
    const userId = token ? (await this.ctx.callers.identify(token))?.id : undefined;
    if (token && !userId) throw new Refusal('unauthorized');
    if (socket.readyState !== socket.OPEN) return;

    this.remove(socket);
    this.#watchers.set(socket, { ...subscription, userId });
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
    if ('userId' in broadcast) return this.#deliverAlert(broadcast);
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
    if (socket.bufferedAmount > this.ctx.limits.socketBacklogBytes) socket.terminate();
    else socket.send(text);
  }
}
