import { userInfo } from 'node:os';

import pg from 'pg';

import { localDatabaseUrl } from '@kapitaso/server/db/localDatabase';
import { SetupError } from '@kapitaso/server/settings';

const NO_SUCH_DATABASE = '3D000';

export function devDatabaseUrl(): string {
  return process.env.DATABASE_URL || localDatabaseUrl(process.env);
}

/** The address of another database on the same server. */
export function siblingUrl(url: string, database: string): string {
  return url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${database}`);
}

function explain(error: NodeJS.ErrnoException): never {
  throw new SetupError(
    [
      `Could not use PostgreSQL: ${error.message || error.code}`,
      '',
      'Start PostgreSQL 15 or later, and let your OS user create databases:',
      `  sudo -u postgres createuser --createdb ${userInfo().username}`,
      'Or name a server and a user that can:',
      '  DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/kapitaso npm run dev',
    ].join('\n'),
    { cause: error },
  );
}

/** Runs `work` on the server's maintenance database, from where others are created and dropped. */
export async function administer(
  url: string,
  work: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client(siblingUrl(url, 'postgres'));
  await client.connect().catch(explain);
  try {
    await work(client);
  } finally {
    await client.end();
  }
}

export async function createDatabase(
  admin: pg.Client,
  name: string,
  template = 'template0',
): Promise<void> {
  const [quotedName, quotedTemplate] = [name, template].map(pg.escapeIdentifier);
  await admin
    .query(`create database ${quotedName} template ${quotedTemplate} encoding 'UTF8'`)
    .catch(explain);
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect().then(
    () => client.end(),
    (error: NodeJS.ErrnoException) => {
      if (error.code !== NO_SUCH_DATABASE) explain(error);
      return administer(url, (admin) => createDatabase(admin, String(client.database)));
    },
  );
}
