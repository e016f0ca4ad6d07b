import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';

import { subscriptionSchema } from '@kapitaso/contract/realtime';

import type { Json } from '../support/person';
import { plainPhoto } from '../support/photos';
import { freshPlace, streetAround } from '../support/places';
import { openTown } from '../support/town';
import { Watcher } from '../support/watcher';

const { server, moderator, passerBy, ago } = await openTown({
  webDir: import.meta.dirname,
});
const SEED = 76;
const FRESH_ID = { toJSON: () => randomUUID() };
const place = freshPlace();

const AWKWARD = [
  ...[undefined, null, true, {}, [], [null], [[[]]], { toString: 1 }, Array(60).fill('black')],
  ...[0, -1, 0.5, 90, -180, 2 ** 31, 2 ** 53, 1e308, 1e-320],
  ...['', ' ', '\0', 'a\0b', '\ud83d', '\u202e', '🐕'.repeat(40), 'x'.repeat(3000), 'a\r\nb: c'],
  ...["'); --", '{"a",b}', '\\', '%', '..', '<b>', '__proto__', 'NaN', '1e999', '1,2,3'],
  ...['0000-01-01', '2027-02-30', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'],
  ...['-180,-90,180,90', '0,0,1e-320,1e-320', '0000000000', randomUUID().replace(/\w/g, '0')],
];

const cursors = fc
  .array(fc.constantFrom('strays', '9999-12-31T23:59:59.999Z', '9'.repeat(15), '-1', '\0'))
  .map((parts) => Buffer.from(parts.slice(0, 3).join('|')).toString('base64url'));

const badValues = fc.oneof(
  { weight: 6, arbitrary: fc.constantFrom<unknown>(...AWKWARD) },
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
  cursors,
);

const badHeaders = fc.dictionary(
  fc.constantFrom('accept-encoding', 'accept-language', 'content-type', 'if-match', 'range'),
  fc.constantFrom('', '*;q=0', ';;;', 'bytes=999999-', 'text/plain', 'multipart/form-data'),
  { maxKeys: 1 },
);

function fieldsOf(schema: unknown): Record<string, Json> {
  if (!schema) return {};
  const shape: Json = z.toJSONSchema(schema as z.ZodType, { io: 'input' });
  const forms = shape.oneOf ?? shape.anyOf ?? [shape];
  return Object.assign({}, ...forms.map(({ properties }) => properties));
}

/** Input that is good but for up to two fields, so that much of it gets as far as the database. */
function spoiled(schema: unknown, good: Record<string, unknown>) {
  const fields = Object.entries(fieldsOf(schema)).map(([name, shape]) => [
    name,
    fc.constantFrom(...(shape.enum ?? [shape.const ?? good[name]])),
  ]);
  if (fields.length === 0) return fc.constant({});
  const names = fc.constantFrom(...fields.map(([name]) => name as string));
  return fc
    .tuple(fc.record(Object.fromEntries(fields)), fc.dictionary(names, badValues, { maxKeys: 2 }))
    .map(([sound, spoilt]) => ({ ...sound, ...spoilt }));
}

/** A moderator, who may call everything, with a record of their own for the route to act on. */
async function setScene(method: string, url: string) {
  const person = await moderator();
  const photoKeys = [await person.upload()];
  const isStray = /^\/polls|mutes/.test(url);
  const dog = await person[isStray ? 'tag' : 'reportMissing']({ ...place, photoKeys });
  const clientId = randomUUID();
  const [, subject] = url.split('/');

  const isDying = method === 'POST' && url.endsWith('/memorial');
  if (/memorial|messages/.test(url) && !isDying) await person.reportDeath(dog);
  if (url.endsWith('/votes')) await person.post(`/polls/${dog.poll?.id}/options`, { name: 'Tala' });
  if (subject === 'messages') await person.add(dog, 'memorial/messages', { clientId, text: 'Hi' });
  if (subject === 'activities') await person.see(dog, { clientId });
  if (subject === 'moderation') await person.report(dog, { clientId });
  const isPost = /^\/(messages|activities|moderation\/reports)/.test(url);

  const good = {
    ...place,
    ...{ id: isPost ? clientId : subject === 'polls' ? dog.poll?.id : dog.id },
    ...{ photoKeys, key: photoKeys[0], bbox: streetAround(place), lastSeenAt: ago(0) },
    ...{ clientId: FRESH_ID, ownerPetId: FRESH_ID, email: 'nena@example.test', token: 'abc' },
    ...{ name: 'Tala', note: 'Hi', text: 'Hi', description: 'Hi', code: '123456' },
    story: url.includes('memorial') ? 'Hi' : undefined,
  };
  return { person, good };
}

function inAnAddress(value: unknown) {
  const text = [value]
    .flat()
    .map((part) => (typeof part === 'string' ? part : JSON.stringify(part)));
  return encodeURIComponent(text.join().toWellFormed());
}

const routes = server.routes.filter(
  ({ method, url }) => method !== 'HEAD' && !url.startsWith('/dev'),
);

describe('bad input gets no 5xx', () => {
  it.each(routes)('from $method $url', async ({ method, url, schema }) => {
    const { person, good } = await setScene(method, url);
    const requests = fc.record({
      param: fc.oneof(
        { weight: 5, arbitrary: fc.constant(url.includes(':key') ? good.key : good.id) },
        badValues,
      ),
      query: spoiled(schema?.querystring, good),
      body: fc.oneof({ weight: 9, arbitrary: spoiled(schema?.body, good) }, badValues),
      headers: fc.oneof({ weight: 3, arbitrary: fc.constant({}) }, badHeaders),
    });
    const fields = Object.keys(fieldsOf(schema?.body ?? schema?.querystring)).length;
    const numRuns = 8 + 8 * fields;

    for (const { param, query, body, headers } of fc.sample(requests, { seed: SEED, numRuns })) {
      const search = Object.entries(query).map(([name, value]) => `${name}=${inAnAddress(value)}`);
      const request = {
        method: method as 'GET',
        url: `${url.replace(/:\w+|\*/, inAnAddress(param))}?${search.join('&')}`,
        body: method === 'GET' ? undefined : JSON.stringify(body),
        headers: {
          authorization: `Bearer ${person.session?.token}`,
          'content-type': 'application/json',
          ...headers,
        },
      };
      const reply = await server.app.inject(request);

      expect(reply.statusCode, JSON.stringify(request)).toBeLessThan(500);
      if (reply.statusCode >= 400 && !url.startsWith('/d/')) {
        expect(Object.keys(reply.json())).toEqual(['code', 'message']);
      }
    }
  });

  it('from a damaged photo', async () => {
    const person = await passerBy();
    const whole = await plainPhoto().toBuffer();
    const scratches = fc.array(fc.tuple(fc.nat(whole.length - 1), fc.nat(255)), { minLength: 1 });

    for (const scratched of fc.sample(scratches, { seed: SEED, numRuns: 40 })) {
      const photo = Buffer.from(whole);
      for (const [index, byte] of scratched) photo[index] = byte;
      const outcome = await person.upload(photo).then(() => 'kept', String);
      expect(outcome).toMatch(/^kept|422 photo/);
    }
  });

  it('from the socket, which answers every message and stays open', async () => {
    const watcher = await Watcher.connect(server);
    const good = { dogIds: [randomUUID()], bbox: streetAround(place) };
    const messages = fc.oneof(
      {
        weight: 4,
        arbitrary: spoiled(subscriptionSchema, good).map((each) => JSON.stringify(each)),
      },
      fc.json(),
      fc.uint8Array(),
    );
    const answers: string[] = [];
    watcher.socket.on('message', (data) => {
      const { type, code } = JSON.parse(String(data));
      answers.push(code ?? type);
    });

    for (const message of fc.sample(messages, { seed: SEED, numRuns: 200 }))
      watcher.socket.send(message);

    await expect.poll(() => answers).toHaveLength(200);
    expect(new Set(answers)).toEqual(new Set(['subscribed', 'invalid', 'unauthorized']));
  });
});
