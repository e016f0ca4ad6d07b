import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

import pg from 'pg';
import { onTestFinished } from 'vitest';

/** A TCP proxy in front of a test's database, which the test can cut without touching PostgreSQL. */
export async function openDatabaseLine(databaseUrl: string) {
  const { host, port, user = '', password, database } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set<Socket>();
  const silenced = new WeakSet<Socket>();
  let repliesLeft = Infinity;
  let isDown = false;

  function cut() {
    isDown = true;
    for (const socket of sockets) socket.destroy();
  }

  function join(from: Socket, to: Socket) {
    sockets.add(from.setNoDelay());
    from.on('data', (bytes) => silenced.has(from) || to.destroyed || to.write(bytes));
    from.on('error', () => from.destroy());
    from.on('close', () => {
      sockets.delete(from);
      if (!silenced.has(from)) to.destroy();
    });
  }

  const proxy = createServer((client) => {
    if (isDown) return void client.destroy();
    const backend = connect(target);
    backend.on('data', () => repliesLeft-- === 0 && cut());
    join(client, backend);
    join(backend, client);
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  onTestFinished(() => {
    cut();
    proxy.close();
  });

  const login = [user, password ?? ''].map(encodeURIComponent).join(':');
  return {
    url: `postgres://${login}@127.0.0.1:${(proxy.address() as AddressInfo).port}/${database}`,
    cut,

    /** Lets this many replies through. The next is lost, though PostgreSQL has done its work. */
    cutAfter(replies: number) {
      repliesLeft = replies;
    },

    /** The open connections carry nothing more, and neither end is told. New ones work. */
    fallSilent() {
      for (const socket of sockets) silenced.add(socket);
    },

    mend() {
      isDown = false;
      repliesLeft = Infinity;
    },
  };
}
