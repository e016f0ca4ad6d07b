import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { expect, it } from 'vitest';

import { DAY_MS } from '@kapitaso/contract/limits';
import { sql } from '@kapitaso/server/db/database';

import { devicePhotoName } from '../../mobile/src/domain/photos';
import { createOutboxPhone, type Network } from '../support/outboxPhone';
import type { Json } from '../support/person';
import { freshPlace } from '../support/places';
import { idsOf, openTown } from '../support/town';

const { server, nobody, member, pushesTo } = await openTown();
const { db } = server.ctx;
const owner = await member();
const ownersPhoto = { photoKeys: [await owner.upload()] };
const place = freshPlace();

const devicePhoto = () => ({ photoKeys: [devicePhotoName(randomUUID(), 0)] });

function writeOf(kind: string, dogId: string, fields: object): Json {
  const barangay = { code: place.barangayCode, name: 'Here', city: 'Quezon City' };
  return { kind, dogId, dogName: null, barangay, body: { clientId: randomUUID(), ...fields } };
}

const tagOf = (id: string) => writeOf('dog', id, { clientId: id, ...place, ...devicePhoto() });

const FAULTS = [
  'none',
  'lostRequest',
  'lostReply',
  'arrivesBesideItsResend',
  'arrivesAfterEverything',
  'unavailable',
  'badGatewayAfterSaving',
  'proxyNotFound',
  'wifiPortal',
  'restartInFlight',
  'restartAfterSaving',
] as const;
type Fault = (typeof FAULTS)[number];

const noAnswer = () => Promise.reject(new Error('timeout'));

/** A phone whose writes meet these faults, one each, after which the network behaves. */
async function phoneWithFaults(plan: Fault[]) {
  const stragglers: Promise<unknown>[] = [];
  const held: (() => Promise<unknown>)[] = [];
  const long: typeof held = [];
  let crash = () => undefined;

  const faults: Record<Fault, Network> = {
    none: (reach) => reach(),
    lostRequest: noAnswer,
    lostReply: (reach) => reach().then(noAnswer),
    arrivesBesideItsResend: (reach) => (held.push(reach), noAnswer()),
    arrivesAfterEverything: (reach) => (long.push(reach), noAnswer()),
    unavailable: async () => ({ status: 503, data: { code: 'unavailable', message: '' } }),
    badGatewayAfterSaving: (reach) => reach().then(() => ({ status: 502, data: '<h1>502</h1>' })),
    proxyNotFound: async () => ({ status: 404, data: '<h1>404</h1>' }),
    wifiPortal: async () => ({ status: 200, data: '<h1>Log in to go on</h1>' }),
    restartInFlight: (reach) => (held.push(reach), new Promise(crash)),
    restartAfterSaving: (reach) => reach().then(() => new Promise(crash)),
  };

  const phone = createOutboxPhone(server.url, (reach, request) => {
    if (request.method === 'get') return noAnswer();
    stragglers.push(...held.splice(0).map((arrive) => arrive()));
    return faults[plan.shift() ?? 'none'](reach, request);
  });
  let app = await phone.launch();

  return {
    async sendAll(writes: Json[]) {
      writes.forEach((write) => app.post(write));
      for (let tries = plan.length + 1; tries > 0; tries--) {
        const crashed = new Promise((resolve) => (crash = () => resolve(true)));
        if (await Promise.race([crashed, app.sendOutboxNow()])) app = await phone.launch();
      }
      await Promise.all([...stragglers, ...[...held, ...long].map((arrive) => arrive())]);
      return app.useOutboxStore.getState();
    },
  };
}

const DEEDS: Record<string, (dogs: Record<string, string>) => Json[]> = {
  feed: ({ stray }) => [writeOf('activity', stray, { type: 'feeding' })],
  note: ({ stray }) => [writeOf('activity', stray, { type: 'tagNote', ...devicePhoto() })],
  feedAndUndo(dogs) {
    const [feeding] = DEEDS.feed(dogs);
    return [feeding, writeOf('retraction', dogs.stray, { activityId: feeding.body.clientId })];
  },
  report: ({ stray }) => [writeOf('report', stray, { reason: 'incorrectInfo' })],
  see: ({ pet }) => [writeOf('activity', pet, { type: 'sighting', ...place })],
  remember: ({ departed }) => [writeOf('remembrance', departed, { text: 'Paalam' })],
};

const outings = fc.record({
  deeds: fc.array(fc.tuple(fc.constantFrom(...Object.keys(DEEDS)), fc.nat(1)), {
    minLength: 4,
    maxLength: 10,
  }),
  faults: fc.array(fc.oneof(fc.constant<Fault>('none'), fc.constantFrom(...FAULTS)), {
    minLength: 15,
    maxLength: 40,
  }),
});

const TABLES = {
  activities: ['dog', 'activity'],
  reports: ['report'],
  remembrances: ['remembrance'],
};

it('every item of the outbox arrives exactly once, in order for its dog', async () => {
  const property = fc.asyncProperty(outings, async ({ deeds, faults }) => {
    const strays = [randomUUID(), randomUUID()];
    const [pet, departed] = idsOf([
      await owner.reportMissing({ ...place, ...ownersPhoto }),
      await owner.tag({ ...place, ...ownersPhoto }),
    ]);
    await owner.reportDeath({ id: departed });
    const writes = [
      ...strays.map(tagOf),
      ...deeds.flatMap(([deed, stray]) => DEEDS[deed]({ stray: strays[stray], pet, departed })),
    ];

    const phone = await phoneWithFaults([...faults]);
    expect(await phone.sendAll(writes)).toEqual({ items: [], refused: [] });

    for (const id of [...strays, pet, departed]) {
      const own = writes.filter(({ dogId }) => dogId === id);
      for (const [table, kinds] of Object.entries(TABLES)) {
        const arrived = await db.column(sql`
          select id from ${sql.table(table)} where dog_id = ${id} and created_by <> ${owner.id}
          order by seq`);
        expect(arrived).toEqual(
          own.filter(({ kind }) => kinds.includes(kind)).map(({ body }) => body.clientId),
        );
      }
      const count = (what) => own.filter(({ kind, body }) => (body.type ?? kind) === what).length;
      const { life } = await nobody.profile({ id });
      expect(life.feedings).toBe(count('feeding') - count('retraction'));
      const pushes = (await pushesTo(owner)).filter(({ dogId }) => dogId === id);
      expect(pushes).toHaveLength(count('sighting'));
    }
  });

  await fc.assert(property, { seed: 76, numRuns: 15 });
});

it('a tag that waited offline for weeks arrives, though its upload was cleaned away', async () => {
  let signal = ['/session/anonymous', '/media'];
  const phone = createOutboxPhone(server.url, (reach, { url }) =>
    signal.includes(url) ? reach() : noAnswer(),
  );
  const tag = tagOf(randomUUID());
  const before = await phone.launch();
  before.post(tag);
  await before.sendOutboxNow();
  const [firstKey] = Object.values(before.useOutboxStore.getState().items[0].uploaded);
  await nobody.get(`/media/${firstKey}`);

  await server.advance(6 * 7 * DAY_MS);
  await expect(nobody.get(`/media/${firstKey}`)).rejects.toThrow('404');
  signal = [...signal, '/dogs'];
  const after = await phone.launch();
  await after.sendOutboxNow();
  await after.sendOutboxNow();

  expect(after.useOutboxStore.getState()).toEqual({ items: [], refused: [] });
  const { photoKeys } = await nobody.profile({ id: tag.dogId });
  await nobody.get(`/media/${photoKeys[0]}`);
});
