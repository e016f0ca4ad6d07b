import { once } from 'node:events';

import { expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

import type { Subscription } from '@kapitaso/contract/realtime';

import type { DevServer } from '../../dev/server';
import type { Json } from './person';

const MARKER_DOG = '00000000-0000-4000-8000-000000000000';

/** A client of /ws, which is closed when its test ends. */
export class Watcher {
  readonly closed: Promise<number>;
  #messages: Json[] = [];

  private constructor(
    private readonly server: DevServer,
    readonly socket: WebSocket,
  ) {
    socket.on('message', (data) => this.#messages.push(JSON.parse(String(data))));
    this.closed = new Promise((resolve) => socket.on('close', resolve));
    onTestFinished(() => socket.terminate());
  }

  static async connect(server: DevServer, watching?: Omit<Subscription, 'type'>) {
    const watcher = new Watcher(server, new WebSocket(`${server.url.replace('http', 'ws')}/ws`));
    await once(watcher.socket, 'open');
    if (watching) await watcher.watch(watching);
    return watcher;
  }

  /** Waits for a message, and takes it with all that came before it. */
  async takeUntil(fields: object) {
    const matcher = expect.objectContaining(fields);
    await expect.poll(() => this.#messages).toContainEqual(matcher);
    return this.#messages.splice(
      0,
      this.#messages.findIndex((each) => matcher.asymmetricMatch(each)) + 1,
    );
  }

  /** Subscribes, and passes over whatever was announced before. */
  async watch({ dogIds, ...rest }: Omit<Subscription, 'type'>) {
    this.socket.send(
      JSON.stringify({ type: 'subscribe', dogIds: [...(dogIds ?? []), MARKER_DOG], ...rest }),
    );
    await this.takeUntil({ type: 'subscribed' });
    await this.heard();
  }

  /** Every event so far. Events keep their order, so one sent after them shows that all have come. */
  async heard(from = this.server): Promise<Json[]> {
    const marker = {
      type: 'activity.created',
      dogId: MARKER_DOG,
      activityId: crypto.randomUUID(),
      activityType: 'feeding',
    } as const;
    from.ctx.broadcast({ event: marker, points: [], barangays: [] });
    return (await this.takeUntil(marker)).filter(({ dogId }) => dogId !== MARKER_DOG);
  }
}
