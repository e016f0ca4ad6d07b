import { type Db, openDatabase, sql } from '@kapitaso/server/db/database';

import { type DevServerOptions, startDevServer } from '../server';

type Storage = Pick<DevServerOptions, 'databaseUrl' | 'mediaDir'>;

/** The table `unfinished_demo` exists only while seeding runs, or after it was cut short. */
async function clearUnfinishedDemo(tx: Db): Promise<void> {
  if (!(await tx.first(sql`select 1 where to_regclass('unfinished_demo') is not null`))) return;
  // Demo dogs are all dated before the seeding began. A later one is somebody's own, and stays.
  if (!(await tx.first(sql`select 1 from dogs, unfinished_demo where created_at > began_at`))) {
    await tx.run(sql`truncate dogs, map_cells, map_changes cascade`);
    await tx.run(sql`update photos set state = 'discarded'`);
  }
  await tx.run(sql`drop table unfinished_demo`);
}

/**
 * Adds the demo to a database with no dogs. It runs on a server of its own, so the one that
 * people use never shows a wound-back clock, half a neighbourhood or the demo's mail.
 */
export async function prepareDemo(
  storage: Storage,
  { wanted }: { wanted: boolean },
): Promise<void> {
  const database = openDatabase(storage.databaseUrl, 1);
  try {
    await database.migrate();
    await database.transaction(clearUnfinishedDemo);
    if (!wanted || (await database.first(sql`select 1 from dogs limit 1`))) return;

    console.log('Drawing the demo neighbourhood…');
    const { seedDemo } = await import('./seed');
    await database.run(sql`create table unfinished_demo as select now() as began_at`);
    const backstage = await startDevServer({ ...storage, host: '127.0.0.1', port: 0 });
    await seedDemo(backstage).finally(backstage.stop);
    await database.run(sql`drop table unfinished_demo`);
  } finally {
    await database.close();
  }
}
