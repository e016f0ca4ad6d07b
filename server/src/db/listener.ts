import { EventEmitter } from 'node:events';

import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';

import { SECOND_MS } from '@kapitaso/contract/limits';

const CHANNELS = ['live_events', 'caller_changed'] as const;
type Channel = (typeof CHANNELS)[number];

const RETRY_MS = 250;
const HEARTBEAT_MS = 10 * SECOND_MS;

/** Whatever was sent between `lost` and `restored` never arrives. */
type ListenerEvents = Record<Channel, [payload: string]> & { lost: []; restored: [] };

/** The one connection on which this process hears from all of them. It mends itself. */
export class Listener extends EventEmitter<ListenerEvents> {
  #client: pg.Client | null = null;
  #timer: NodeJS.Timeout | undefined;
  #stopped = false;

  constructor(
    private readonly url: string,
    private readonly log: FastifyBaseLogger,
  ) {
    super();
  }

  get isListening(): boolean {
    return this.#client !== null;
  }

  async start(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.url,
      application_name: 'kapitaso-listener',
      connectionTimeoutMillis: HEARTBEAT_MS,
      query_timeout: HEARTBEAT_MS,
    });
    const lose = (error: unknown): void => this.#lose(client, error);
    client.on('error', lose);
    client.on('notification', ({ channel, payload = '' }) =>
      this.emit(channel as Channel, payload),
    );
    try {
      await client.connect();
      await client.query(CHANNELS.map((channel) => `listen ${channel}`).join(';'));
    } catch (error) {
      void client.end();
      throw error;
    }
    if (this.#stopped) return client.end();
    this.#client = client;
    this.#timer = setInterval(() => client.query('select 1').catch(lose), HEARTBEAT_MS);
  }

  async stop(): Promise<void> {
    this.#stopped = true;
    clearTimeout(this.#timer);
    await this.#client?.end();
  }

  #lose(client: pg.Client, error: unknown): void {
    if (this.#client !== client || this.#stopped) return;
    this.log.warn({ err: error }, 'Lost the listening connection to the database');
    this.#client = null;
    clearInterval(this.#timer);
    void client.end();
    this.emit('lost');
    this.#retry();
  }

  #retry(): void {
    if (this.#stopped) return;
    this.#timer = setTimeout(() => {
      this.start().then(
        () => this.emit('restored'),
        (error: unknown) => {
          this.log.debug({ err: error }, 'The database is still out of reach');
          this.#retry();
        },
      );
    }, RETRY_MS);
  }
}
