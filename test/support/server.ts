import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { startDevServer, type DevServer, type DevServerOptions } from '../../dev/server';
import { createTestDatabase } from './database';

export interface TestServer extends DevServer {
  databaseUrl: string;
  mediaDir: string;
}

/**
 * Starts the dev server in this process on a free port, with a database and a photo folder of its
 * own, which `stop` removes. Give it another server's `databaseUrl` and `mediaDir` to have two.
 */
export async function startTestServer(
  options: Partial<DevServerOptions> = {},
): Promise<TestServer> {
  const database = options.databaseUrl ? { url: options.databaseUrl } : await createTestDatabase();
  const storage = {
    databaseUrl: database.url,
    mediaDir: options.mediaDir ?? (await mkdtemp(join(tmpdir(), 'kapitaso-media-'))),
  };
  const dev = await startDevServer({
    host: '127.0.0.1',
    port: 0,
    connections: 5,
    ...options,
    ...storage,
  });

  return {
    ...dev,
    ...storage,
    async stop() {
      await dev.stop();
      if ('drop' in database) await database.drop();
      if (!options.mediaDir) await rm(storage.mediaDir, { recursive: true });
    },
  };
}
