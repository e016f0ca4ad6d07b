import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, expect, test } from 'vitest';

import { HOUR_MS } from '@kapitaso/contract/limits';
import { manilaDate } from '@kapitaso/contract/manila';
import { sql } from '@kapitaso/server/db/database';

import { createTestDatabase } from '../../test/support/database';
import { openTown } from '../../test/support/town';
import { prepareDemo } from './prepare';

const database = await createTestDatabase();
const mediaDir = await mkdtemp(join(tmpdir(), 'kapitaso-demo-'));
const storage = { databaseUrl: database.url, mediaDir };
afterAll(() => Promise.all([database.drop(), rm(mediaDir, { recursive: true })]));

const seededOn = manilaDate(new Date());
await prepareDemo(storage, { wanted: true });
const { server, nobody, passerBy, moderator } = await openTown(storage);

async function dogsOnMap() {
  await server.jobs.runDue();
  const { pins, clusters } = await nobody.get('/map?bbox=121.04,14.62,121.08,14.66');
  return clusters.reduce((sum, { count }) => sum + count, pins.length);
}

const interruptSeeding = () =>
  server.ctx.db.run(sql`create table unfinished_demo as select now() as began_at`);

test('the demo leaves no tab empty, and nothing in the mailbox', async () => {
  expect(await nobody.get('/dev/mail')).toEqual({ items: [] });
  expect(await nobody.get('/dev/pushes')).toEqual({ items: [] });

  const feed = await nobody.list('/dogs');
  expect(feed).toHaveLength(35);
  expect(feed.slice(0, 4).map(({ name }) => name)).toEqual(['Biscuit', 'Bruno', 'Pandesal', null]);
  expect(feed[2].nameLocked).toBe(true);
  expect(Date.now() - Date.parse(feed[2].lastFedAt)).toBeLessThan(HOUR_MS);
  expect((await nobody.profile(feed[0])).trail).toHaveLength(4);
  expect(await dogsOnMap()).toBe(34);

  expect(await nobody.list('/memorials')).toHaveLength(5);
  const today = await nobody.list('/memorials?today=true');
  // The occasion ends at midnight in Manila, which may pass while this runs.
  expect(today.some(({ occasion }) => occasion === 'fortiethDay')).toBe(
    manilaDate(new Date()) === seededOn,
  );

  expect(await (await moderator()).list('/moderation/queue')).toHaveLength(3);
});

test('a demo that was cut short is cleared, but never a dog tagged since', async () => {
  await interruptSeeding();
  await prepareDemo(storage, { wanted: false });
  expect(await nobody.list('/dogs')).toEqual([]);
  expect(await nobody.list('/memorials')).toEqual([]);

  await interruptSeeding();
  const dog = await (await passerBy()).tag();
  await prepareDemo(storage, { wanted: false });
  expect(await nobody.list('/dogs')).toMatchObject([{ id: dog.id }]);
});
