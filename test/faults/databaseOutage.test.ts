import { randomUUID } from 'node:crypto';

import { describe, expect, it, onTestFinished } from 'vitest';

import { openDatabase, sql, takeTurnsOn } from '@kapitaso/server/db/database';
import { DatabaseUnavailable } from '@kapitaso/server/db/pool';
import { LEASE_MS } from '@kapitaso/server/jobs/retries';

import { openDatabaseLine } from '../support/databaseLine';
import { Person } from '../support/person';
import { freshPlace, streetAround } from '../support/places';
import { idsOf, openTown, times } from '../support/town';
import { Watcher } from '../support/watcher';

const { server, nobody, member, secondServer } = await openTown();
const [neighbour, owner, follower, leaver] = await times(4, member);
// Whatever goes out in these tests is then the work of the server that lost its database.
await server.jobs.stop();

async function serverOnALine() {
  const line = await openDatabaseLine(server.databaseUrl);
  const shaky = await secondServer({ databaseUrl: line.url, connections: 2, logLevel: 'silent' });

  /** Cuts one write after each of its statements in turn, and resends it. Gives every id sent. */
  async function cutAtEveryStep(
    { session }: Person,
    path: string,
    fields: object,
  ): Promise<string[]> {
    const person = new Person(shaky, session);
    const ids: string[] = [];
    for (let status = 503; status === 503;) {
      const body = { ...fields, clientId: randomUUID() };
      line.cutAfter(ids.length);
      ids.push(body.clientId);
      ({ status } = await person.send('POST', path, body));
      line.mend();
      expect([201, 503]).toContain(status);
      if (status === 503) await expect.poll(() => person.post(path, body)).toHaveProperty('id');
    }
    return ids;
  }

  return { line, shaky, cutAtEveryStep };
}

describe('a write whose database is cut, at any step', () => {
  it('makes one whole dog once it is resent', async () => {
    const { cutAtEveryStep } = await serverOnALine();
    const stray = await neighbour.newStray({ note: 'Sa likod ng panaderya' });

    const ids = await cutAtEveryStep(neighbour, '/dogs', stray);

    expect(ids.length).toBeGreaterThan(8);
    const { pins } = await nobody.get(`/map?bbox=${streetAround(stray)}`);
    expect(idsOf(pins).sort()).toEqual(ids.sort());
    for (const id of ids) {
      expect(await nobody.profile({ id })).toMatchObject({
        photoKeys: stray.photoKeys,
        latestNote: 'Sa likod ng panaderya',
        poll: { status: 'open' },
      });
    }
  });

  it('makes one sighting and one alert, which still goes out by push and mail', async () => {
    const { shaky, cutAtEveryStep } = await serverOnALine();
    const pet = await owner.reportMissing();
    await follower.put(`/dogs/${pet.id}/follow`);

    const sighting = { type: 'sighting', ...freshPlace() };
    const ids = await cutAtEveryStep(neighbour, `/dogs/${pet.id}/activities`, sighting);
    await shaky.advance(LEASE_MS);

    expect(idsOf(await nobody.activity(pet))).toEqual(ids.toReversed());
    expect(await owner.list('/notifications')).toHaveLength(ids.length);
    expect(await follower.list('/notifications')).toHaveLength(1);
    // One that went out just before a cut goes out again, since that could not be recorded.
    const pushes = shaky.pushes.sent.filter(({ userId }) => userId === owner.id);
    expect(pushes.length).toBeGreaterThanOrEqual(ids.length);
    expect(shaky.mailbox.sent.length).toBeGreaterThanOrEqual(ids.length);
    expect(await server.ctx.db.all(sql`select * from alert_deliveries`)).toEqual([]);
  });
});

describe('a server that has lost its database', () => {
  it('says so, and afterwards is live again and knows who signed out meanwhile', async () => {
    const { line, shaky } = await serverOnALine();
    const dog = await neighbour.tag();
    const leaverThere = new Person(shaky, leaver.session);
    await leaverThere.get('/account');

    line.cut();
    await leaver.delete('/session');
    await expect(new Person(shaky).get('/health')).rejects.toThrow('503 unavailable');
    await expect.poll(() => shaky.ctx.listener.isListening).toBe(false);
    line.mend();
    await expect.poll(() => shaky.ctx.listener.isListening).toBe(true);

    await expect(leaverThere.get('/dogs')).rejects.toThrow('401');
    const watcher = await Watcher.connect(shaky, { dogIds: [dog.id] });
    const feeding = await new Person(shaky, neighbour.session).log(dog, 'feeding');
    expect(await watcher.heard()).toMatchObject([{ activityId: feeding.id }]);
  });

  it('gives up on a connection that has gone silent, and its locks are freed', async () => {
    const line = await openDatabaseLine(server.databaseUrl);
    const database = openDatabase(line.url, 1, 1000);
    onTestFinished(database.close);

    const stranded = database.transaction(async (tx) => {
      await takeTurnsOn(tx, 'a dog');
      line.fallSilent();
      await tx.run(sql`select 1`);
    });

    await expect(stranded).rejects.toThrow(DatabaseUnavailable);
    await server.ctx.db.transaction((tx) => takeTurnsOn(tx, 'a dog'));
    await expect.poll(() => database.column(sql`select 1`)).toEqual([1]);
  });
});

it('sets a connection up once, and not before each query', async () => {
  const database = openDatabase(server.databaseUrl, 1);
  onTestFinished(database.close);

  expect(await database.column(sql`show jit`)).toEqual(['off']);
  await database.run(sql`set jit = on`);
  expect(await database.column(sql`show jit`)).toEqual(['on']);
});
