import { randomUUID } from 'node:crypto';

import { describe, expect, it, onTestFinished } from 'vitest';

import { guardRoutes } from '@kapitaso/server/http/access';
import { createApi } from '@kapitaso/server/http/api';

import { Person, type Json } from '../support/person';
import { photoForm } from '../support/photos';
import { openTown } from '../support/town';

const { server, nobody, passerBy, member, moderator } = await openTown();

type Role = 'nobody' | 'anonymous' | 'signedIn' | 'owner' | 'moderator';

const ANY_TOKEN: Role[] = ['anonymous', 'signedIn', 'owner', 'moderator'];
const EVERYONE: Role[] = ['nobody', ...ANY_TOKEN];

/** Each makes a record of the owner's, for a route's `:id` or `:key`. */
const RECORDS = {
  pet: (owner: Person) => owner.reportMissing(),
  stray: async () => (await passerBy()).tag(),
  photo: async (owner: Person) => ({ id: (await owner.tag()).photoKeys[0] }),
  poll: async (owner: Person) =>
    owner.post(`/polls/${(await owner.tag()).poll?.id}/options`, { name: 'Tala' }),
  sighting: async (owner: Person) => owner.see(await owner.reportMissing()),
  async memorial(owner: Person) {
    const pet = await owner.reportMissing();
    await owner.reportDeath(pet);
    return pet;
  },
  message: async (owner: Person): Promise<Json> =>
    owner.add(await RECORDS.memorial(owner), 'memorial/messages', { text: 'Paalam' }),
  async report(owner: Person) {
    const id = randomUUID();
    await owner.report(await owner.tag(), { clientId: id });
    return { id };
  },
};

interface Trial {
  allowed: Role[];
  on?: keyof typeof RECORDS;
  query?: string;
  body?: object | ((person: Person) => unknown);
}

const withId = (fields: object) => () => ({ clientId: randomUUID(), ...fields });
const point = '?lat=14.6&lng=121';

const TRIALS: Record<string, Trial> = {
  'DELETE /session': { allowed: ANY_TOKEN },
  'GET /account': { allowed: ANY_TOKEN },
  'PATCH /account': { allowed: ANY_TOKEN, body: {} },
  'DELETE /account': { allowed: ANY_TOKEN },
  'PUT /account/push-token': { allowed: ANY_TOKEN, body: { platform: 'ios', token: 'device' } },
  'GET /account/missing-pets': { allowed: ANY_TOKEN },
  'DELETE /account/mutes': { allowed: ANY_TOKEN },
  'GET /notifications': { allowed: ANY_TOKEN },
  'POST /notifications/read': { allowed: ANY_TOKEN },
  'POST /media': { allowed: ANY_TOKEN, body: () => photoForm() },
  'GET /media/:key': { allowed: EVERYONE, on: 'photo' },
  'GET /barangays/suggest': { allowed: EVERYONE, query: point },
  'GET /map': { allowed: EVERYONE, query: '?bbox=120,14,121,15' },
  'GET /dogs': { allowed: EVERYONE },
  'GET /dogs/nearby': { allowed: EVERYONE, query: point },
  'POST /dogs': {
    allowed: ANY_TOKEN,
    body: (person: Person) => person.newStray(person.session ? {} : { photoKeys: ['none'] }),
  },
  'GET /dogs/:id': { allowed: EVERYONE, on: 'pet' },
  'PATCH /dogs/:id': { allowed: ['owner'], on: 'pet', body: { sex: 'f' } },
  'DELETE /dogs/:id': { allowed: ['owner'], on: 'pet' },
  'POST /dogs/:id/found': { allowed: ['owner'], on: 'pet' },
  'GET /dogs/:id/look-alikes': { allowed: ['owner'], on: 'pet' },
  'GET /dogs/:id/photos': { allowed: EVERYONE, on: 'pet' },
  'GET /dogs/:id/activities': { allowed: EVERYONE, on: 'pet' },
  'POST /dogs/:id/activities': { allowed: ANY_TOKEN, on: 'pet', body: withId({ type: 'feeding' }) },
  'PATCH /activities/:id': { allowed: ['owner'], on: 'sighting', body: { note: 'Bago' } },
  'DELETE /activities/:id': { allowed: ['owner'], on: 'sighting' },
  'POST /activities/:id/dismiss': { allowed: ['owner'], on: 'sighting' },
  'PUT /dogs/:id/follow': { allowed: ['signedIn', 'owner', 'moderator'], on: 'pet' },
  'DELETE /dogs/:id/follow': { allowed: ANY_TOKEN, on: 'pet' },
  'POST /polls/:id/options': { allowed: ANY_TOKEN, on: 'poll', body: { name: 'Tala' } },
  'POST /polls/:id/votes': { allowed: ANY_TOKEN, on: 'poll', body: { name: 'Tala' } },
  'GET /memorials': { allowed: EVERYONE },
  'POST /dogs/:id/memorial': { allowed: ['owner'], on: 'pet', body: withId({ story: 'Paalam' }) },
  'GET /dogs/:id/memorial': { allowed: EVERYONE, on: 'memorial' },
  'PATCH /dogs/:id/memorial': { allowed: ['owner'], on: 'memorial', body: { story: 'Bago' } },
  'DELETE /dogs/:id/memorial': { allowed: ['owner'], on: 'memorial' },
  'POST /dogs/:id/memorial/candles': { allowed: ANY_TOKEN, on: 'memorial' },
  'GET /dogs/:id/memorial/messages': { allowed: EVERYONE, on: 'memorial' },
  'POST /dogs/:id/memorial/messages': {
    allowed: ANY_TOKEN,
    on: 'memorial',
    body: withId({ text: 'Paalam' }),
  },
  'DELETE /messages/:id': { allowed: ['owner'], on: 'message' },
  'POST /dogs/:id/reports': { allowed: ANY_TOKEN, on: 'pet', body: withId({ reason: 'fraud' }) },
  'POST /dogs/:id/mutes': { allowed: ANY_TOKEN, on: 'stray', body: {} },
  'GET /d/:id': { allowed: EVERYONE, on: 'pet' },
  'GET /d/:id/preview.jpg': { allowed: EVERYONE, on: 'pet' },
  'GET /d/:id/poster.pdf': { allowed: EVERYONE, on: 'pet' },
  'GET /moderation/queue': { allowed: ['moderator'] },
  'GET /moderation/log': { allowed: ['moderator'] },
  'POST /moderation/dogs/:id': { allowed: ['moderator'], on: 'pet', body: { action: 'hide' } },
  'POST /moderation/reports/:id': {
    allowed: ['moderator'],
    on: 'report',
    body: { action: 'remove' },
  },
};

const routes = server.routes.filter(
  ({ method, url }) => method !== 'HEAD' && !url.startsWith('/dev'),
);

describe('every route', () => {
  it.each(routes)('$method $url lets in only those it should', async ({ method, url, access }) => {
    const trial: Trial | undefined = TRIALS[`${method} ${url}`];
    if (!trial) expect(access, 'A route that is not public needs a row in TRIALS').toBe('public');

    // The owner comes last, since their call may remove the record.
    const people: Record<Role, Person> = {
      nobody,
      anonymous: await passerBy(),
      signedIn: await member(),
      moderator: await moderator(),
      owner: await member(),
    };
    const record = trial?.on ? await RECORDS[trial.on](people.owner) : { id: randomUUID() };
    const path = url.replace(/:\w+/g, record.id) + (trial?.query ?? '');
    const statusFor = async (person: Person) => {
      const body = typeof trial?.body === 'function' ? await trial.body(person) : trial?.body;
      return (await person.send(method as 'GET', path, body)).status;
    };

    for (const [role, person] of Object.entries(people) as [Role, Person][]) {
      const status = await statusFor(person);
      if (!trial) expect([401, 403, 500], role).not.toContain(status);
      else if (trial.allowed.includes(role)) expect(status, role).toBeLessThan(300);
      else expect(status, role).toBe(role === 'nobody' ? 401 : 403);
    }

    const stale = new Person(server, { userId: '', token: 'stale' });
    expect((await stale.send(method as 'GET', path)).status).toBe(401);
  });

  it('in the table exists', () => {
    expect(routes.map(({ method, url }) => `${method} ${url}`)).toEqual(
      expect.arrayContaining(Object.keys(TRIALS)),
    );
  });

  it('has to declare an access rule', async () => {
    const app = await createApi(server.ctx.site, {});
    onTestFinished(() => app.close());
    await guardRoutes(app, server.ctx);
    expect(() => app.get('/forgotten', async () => 'secret')).toThrow('declares no access rule');
  });
});
