import { hash, randomBytes } from 'node:crypto';

import type pg from 'pg';

import { openDatabase } from '@kapitaso/server/db/database';
import { MIGRATIONS } from '@kapitaso/server/db/migrations/index';

import { administer, createDatabase, devDatabaseUrl, siblingUrl } from '../../dev/postgres';

interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

// Named after the migrations, so that changing one makes a new template.
const TEMPLATE = `kapitaso_template_${hash('sha256', JSON.stringify(MIGRATIONS)).slice(0, 12)}`;

const freshName = (): string => `kapitaso_test_${randomBytes(6).toString('hex')}`;

async function ensureTemplate(admin: pg.Client): Promise<void> {
  await admin.query('select pg_advisory_lock(hashtext($1))', [TEMPLATE]);
  const known = await admin.query('select from pg_database where datname = $1', [TEMPLATE]);
  if (known.rowCount === 0) {
    // Under another name until it is whole, in case this run is cut short.
    const draft = freshName();
    await createDatabase(admin, draft);
    const database = openDatabase(siblingUrl(devDatabaseUrl(), draft));
    await database.migrate().finally(database.close);
    await admin.query(`alter database ${draft} rename to ${TEMPLATE}`);
  }
  await admin.query('select pg_advisory_unlock_all()');
}

/** A database of its own, on the server that `npm run dev` uses. */
export async function createTestDatabase({ migrated = true } = {}): Promise<TestDatabase> {
  const server = devDatabaseUrl();
  const name = freshName();
  await administer(server, async (admin) => {
    if (migrated) await ensureTemplate(admin);
    await createDatabase(admin, name, migrated ? TEMPLATE : undefined);
    await admin.query(`alter database ${name} set synchronous_commit = off`);
  });
  return {
    url: siblingUrl(server, name),
    drop: () => administer(server, (admin) => admin.query(`drop database ${name}`)),
  };
}
