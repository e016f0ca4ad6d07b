import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { sql } from '@kapitaso/server/db/database';

import { Person } from '../support/person';
import { freshPlace, streetAround } from '../support/places';
import { idsOf, openTown, times } from '../support/town';
import { Watcher } from '../support/watcher';

const { server, passerBy, member, secondServer } = await openTown({ logLevel: 'error' });

describe('live events', () => {
  it('reach those who watch the dog, its street or its barangay, and nobody else', async () => {
    const tagger = await passerBy();
    const dog = await tagger.tag();
    const elsewhere = freshPlace();
    const [byId, byStreet, byBarangay, stranger] = await Promise.all(
      [
        { dogIds: [dog.id] },
        { bbox: streetAround(dog) },
        { barangay: dog.barangayCode },
        { dogIds: [randomUUID()], bbox: streetAround(elsewhere), barangay: elsewhere.barangayCode },
      ].map((watching) => Watcher.connect(server, watching)),
    );

    const { id } = await tagger.log(dog, 'feeding', { note: 'Kanin at sabaw' });

    for (const watcher of [byId, byStreet, byBarangay]) {
      expect(await watcher.heard()).toEqual([
        { type: 'activity.created', dogId: dog.id, activityId: id, activityType: 'feeding' },
      ]);
    }
    expect(await stranger.heard()).toEqual([]);
  });

  it('can be narrowed to one status, so that Alaala does not hear of every feeding', async () => {
    const tagger = await passerBy();
    const dog = await tagger.tag({ name: 'Bantay' });
    const watcher = await Watcher.connect(server, { bbox: streetAround(dog), status: 'deceased' });
    await tagger.log(dog, 'feeding');
    await tagger.see(dog);
    expect(await watcher.heard()).toEqual([]);

    await tagger.reportDeath(dog);
    expect(await watcher.heard()).toEqual([
      { type: 'dog.updated', dogId: dog.id, status: 'deceased' },
    ]);
  });

  it('tell of a new dog, and of its move in both places', async () => {
    const [from, to] = [freshPlace(), freshPlace()];
    const left = await Watcher.connect(server, { bbox: streetAround(from) });
    const reached = await Watcher.connect(server, { barangay: to.barangayCode });
    const tagger = await passerBy();

    const dog = await tagger.tag(from);
    const updated = { type: 'dog.updated', dogId: dog.id, status: 'active' };
    expect(await left.heard()).toContainEqual(updated);

    const sighting = await tagger.see(dog, to);
    expect(await left.heard()).toContainEqual(updated);
    expect(await reached.heard()).toContainEqual(updated);

    await tagger.delete(`/activities/${sighting.id}`);
    expect(await left.heard()).toEqual([updated]);
    expect(await reached.heard()).toEqual([updated]);
  });

  it('tell of every change that a screen shows', async () => {
    const tagger = await passerBy();
    const dog = await tagger.tag({ note: 'Una' });
    const watcher = await Watcher.connect(server, { dogIds: [dog.id] });
    const messageId = randomUUID();

    for (const change of [
      () => tagger.patch(`/dogs/${dog.id}`, { sex: 'f' }),
      () => tagger.patch(`/activities/${dog.id}`, { note: 'Binago' }),
      () => tagger.post(`/polls/${dog.poll?.id}/options`, { name: 'Tala' }),
      () => tagger.post(`/polls/${dog.poll?.id}/votes`, { name: 'Tala' }),
      () => tagger.reportDeath(dog),
      () => tagger.patch(`/dogs/${dog.id}/memorial`, { story: 'Mahal ka namin.' }),
      () => tagger.post(`/dogs/${dog.id}/memorial/candles`),
      () => tagger.add(dog, 'memorial/messages', { clientId: messageId, text: 'Paalam' }),
      () => tagger.delete(`/messages/${messageId}`),
      () => tagger.delete(`/dogs/${dog.id}/memorial`),
    ]) {
      await change();
      const { status } = await tagger.profile(dog);
      expect(await watcher.heard(), String(change)).toContainEqual({
        type: 'dog.updated',
        dogId: dog.id,
        status,
      });
    }
  });

  it('follow the newest subscription only, and say nothing of a refused write', async () => {
    const tagger = await passerBy();
    const [first, second] = [await tagger.tag(), await tagger.tag()];
    const watcher = await Watcher.connect(server, { dogIds: [first.id] });
    await watcher.watch({ dogIds: [second.id] });

    await tagger.log(first, 'feeding');
    await expect(tagger.log(second, 'feeding', { photoKey: 'gone' })).rejects.toThrow('422');
    await tagger.log(second, 'vetVisit');
    expect(await watcher.heard()).toMatchObject([{ dogId: second.id, activityType: 'vetVisit' }]);
  });

  it('bring an alert to its own user, for as long as their session lasts', async () => {
    const [owner, finder] = [await member(), await passerBy()];
    const pet = await owner.reportMissing();
    const ownerPhone = await Watcher.connect(server, { token: owner.session?.token });
    const finderPhone = await Watcher.connect(server, { token: finder.session?.token });

    await finder.see(pet);
    const [alert] = (await owner.get('/notifications')).items;
    expect(await ownerPhone.takeUntil({ id: alert.id })).toContainEqual({
      type: 'notification.created',
      ...alert,
    });
    expect(await finderPhone.heard()).toEqual([]);

    await owner.delete('/session');
    await finder.see(pet);
    expect([...(await ownerPhone.heard()), ...(await ownerPhone.heard())]).toEqual([]);
  });
});

describe('two server processes', () => {
  it('act as one, and miss nothing in a burst', async () => {
    const other = await secondServer();
    const tagger = await passerBy();
    const dog = await tagger.tag();
    const watcher = await Watcher.connect(other, { dogIds: [dog.id] });
    await watcher.heard(server);

    const entries = await times(60, () => tagger.log(dog, 'feeding'));
    const heard = await watcher.heard(server);
    expect(heard.map(({ activityId }) => activityId).sort()).toEqual(idsOf(entries).sort());
  });

  it('both end a session that one of them signed out', async () => {
    const here = await passerBy();
    const there = new Person(await secondServer(), here.session);
    await there.get('/account');
    await here.delete('/session');
    await expect.poll(async () => (await there.send('GET', '/account')).status).toBe(401);
  });
});

describe('when the listening connection drops', () => {
  it('is mended, and clients are made to reconnect so that they refetch', async () => {
    const tagger = await passerBy();
    const dog = await tagger.tag();
    const before = await Watcher.connect(server, { dogIds: [dog.id] });

    await server.ctx.db.run(sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = 'kapitaso-listener'`);
    expect(await before.closed).toBe(1012);

    const after = await Watcher.connect(server, { dogIds: [dog.id] });
    await tagger.log(dog, 'feeding');
    expect(await after.heard()).toMatchObject([{ type: 'activity.created' }]);
  });
});

describe("a socket's limits", () => {
  const subscribe = (fields: object) => JSON.stringify({ type: 'subscribe', ...fields });

  it.each([
    ['text that is not JSON', '{oops', 'invalid'],
    ['an unknown message', 'null', 'invalid'],
    [
      'too many dogs',
      subscribe({ dogIds: Array.from({ length: 101 }, () => randomUUID()) }),
      'invalid',
    ],
    ['a token that is not valid', subscribe({ token: 'stale' }), 'unauthorized'],
  ])('answer %s with an error, and keep the socket', async (_, message, code) => {
    const watcher = await Watcher.connect(server);
    watcher.socket.send(message);
    expect(await watcher.takeUntil({ type: 'error' })).toMatchObject([{ code }]);
    await watcher.watch({});
  });

  it('close it for a message that is too large', async () => {
    const watcher = await Watcher.connect(server);
    watcher.socket.send('x'.repeat(9000));
    expect(await watcher.closed).toBe(1009);
  });

  it('close it for too many messages, or too many sockets from one address', async () => {
    const strict = await secondServer({ limits: { socketMessagesPerMinute: 3, ipSockets: 1 } });
    const talker = await Watcher.connect(strict);
    expect(await (await Watcher.connect(strict)).closed).toBe(1013);

    for (let sent = 0; sent < 4; sent += 1) talker.socket.send(subscribe({}));
    expect(await talker.closed).toBe(1008);
  });

  it('drop a reader that has stopped reading', async () => {
    const alone = await secondServer();
    const dogId = randomUUID();
    const watcher = await Watcher.connect(alone, { dogIds: [dogId] });
    watcher.socket.pause();

    const bulkyEvent = () =>
      ({
        type: 'activity.created',
        dogId,
        activityId: randomUUID().repeat(190),
        activityType: 'feeding',
      }) as const;
    await expect
      .poll(() => {
        for (let sent = 0; sent < 100; sent += 1)
          alone.ctx.broadcast({ event: bulkyEvent(), points: [], barangays: [] });
        return alone.app.websocketServer.clients.size;
      })
      .toBe(0);
  });
});
