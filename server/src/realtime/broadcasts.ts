import type { FastifyBaseLogger } from 'fastify';

import type { Point } from '@kapitaso/contract/geo';
import { SECOND_MS } from '@kapitaso/contract/limits';
import type { AlertEvent, DogEvent } from '@kapitaso/contract/realtime';

import { sql, type Db } from '../db/database';

/** An event with its audience. Only `event` ever leaves the servers. */
export type Broadcast =
  { event: DogEvent; points: Point[]; barangays: string[] } | { event: AlertEvent; userId: string };

interface Broadcaster {
  send(broadcast: Broadcast): void;
  stop(): Promise<void>;
}

const BATCH_MS = 10;
// PostgreSQL takes a payload of under 8000 bytes.
const PAYLOAD_BYTES = 7900;

/** Packs lines into as few payloads as hold them, in order. */
function pack(lines: string[]): string[] {
  const payloads: string[][] = [];
  let room = 0;
  for (const line of lines) {
    const bytes = Buffer.byteLength(line) + 1;
    if (bytes > room) {
      payloads.push([]);
      room = PAYLOAD_BYTES;
    }
    payloads.at(-1)?.push(line);
    room -= bytes;
  }
  return payloads.map((payload) => payload.join('\n'));
}

export function unpack(payload: string): Broadcast[] {
  return payload.split('\n').map((line) => JSON.parse(line) as Broadcast);
}

/**
 * Tells every server process, this one included. It notifies in batches and after the commit,
 * because a NOTIFY inside each write's transaction makes all commits queue for one lock.
 */
export function createBroadcaster(db: Db, log: FastifyBaseLogger): Broadcaster {
  const lines: string[] = [];
  let timer: NodeJS.Timeout | undefined;
  let flushing = Promise.resolve();
  let stopped = false;

  function schedule(delayMs: number): void {
    if (stopped || lines.length === 0) return;
    timer ??= setTimeout(() => (flushing = flush()), delayMs);
  }

  async function flush(): Promise<void> {
    const count = lines.length;
    let delayMs = BATCH_MS;
    try {
      await db.run(sql`
        select pg_notify('live_events', payload) from unnest(${pack(lines)}::text[]) payload`);
      lines.splice(0, count);
    } catch (error) {
      log.warn({ err: error }, 'Live events could not be sent, and will be tried again');
      delayMs = SECOND_MS;
    }
    timer = undefined;
    schedule(delayMs);
  }

  return {
    send(broadcast) {
      lines.push(JSON.stringify(broadcast));
      schedule(BATCH_MS);
    },
    async stop() {
      stopped = true;
      clearTimeout(timer);
      await flushing;
      if (lines.length > 0) await flush();
    },
  };
}
