import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { DAY_MS, HOUR_MS } from '@kapitaso/contract/limits';
import { startOfNextManilaDay } from '@kapitaso/contract/manila';
import { sql } from '@kapitaso/server/db/database';

import { barangayName, freshPlace, northOf } from '../support/places';
import { idsOf, openTown, times } from '../support/town';

const { server, nobody, passerBy, member, ago } = await openTown();

describe('tagging a dog', () => {
  it('needs only a photo and a pin, and opens a poll for the unnamed dog', async () => {
    const place = freshPlace();
    const dog = await (await passerBy()).tag(place);

    expect(dog).toMatchObject({
      ...place,
      kind: 'stray',
      status: 'active',
      name: null,
      sex: 'unknown',
      barangay: barangayName(place),
      city: 'Quezon City',
      latestNote: null,
      lastFedAt: null,
      mine: true,
      trail: [],
      poll: { status: 'open', options: [], winner: null },
    });
    expect(await nobody.profile(dog)).toEqual({ ...dog, mine: false });
    expect(await nobody.activity(dog)).toMatchObject([
      { id: dog.id, type: 'tagNote', note: null, first: true, barangay: barangayName(place) },
    ]);
  });

  it('keeps every detail, tidied, with the note as the first entry', async () => {
    const dog = await (
      await passerBy()
    ).tag({
      name: '  Nin\u0303o  Bonito ',
      sex: 'm',
      colours: ['tan', 'white', 'tan'],
      marks: ' ',
      temperament: 'shy',
      note: 'Pilay ang kaliwang paa',
      conditions: ['injured'],
      lat: 14.599512345,
      lng: 120.984216789,
    });

    expect(dog).toMatchObject({
      name: 'Niño Bonito',
      colours: ['tan', 'white'],
      marks: null,
      temperament: 'shy',
      lat: 14.59951,
      lng: 120.98422,
      latestNote: 'Pilay ang kaliwang paa',
      firstNote: { text: 'Pilay ang kaliwang paa', at: dog.lastActivityAt, by: null },
      conditions: ['injured'],
      poll: null,
    });
  });

  it.each(['08:00:00+0800', '08:00:00+08', '08:00+08:00', '05:30:00.000000+0530', '00:00:00Z'])(
    'reads the time %s',
    async (time) => {
      const dog = await (await passerBy()).tag({ at: `2020-06-01T${time}` });
      expect(dog.lastActivityAt).toBe('2020-06-01T00:00:00.000Z');
    },
  );

  it('dates a tag by when it happened, but never in the future', async () => {
    const tagger = await passerBy();
    const at = ago(DAY_MS);
    expect((await tagger.tag({ at })).lastActivityAt).toBe(at);
    expect((await tagger.tag({ at: '2020-06-01T08:00:00+08:00' })).lastActivityAt).toBe(
      '2020-06-01T00:00:00.000Z',
    );
    expect((await tagger.tag({ at: ago(-DAY_MS) })).lastActivityAt <= ago(0)).toBe(true);
  });

  it.each([
    [{ photoKeys: [] }, '422 invalid: photoKeys'],
    [{ photoKeys: ['a', 'b', 'c', 'd', 'e'] }, '422 invalid: photoKeys'],
    [{ photoKeys: [randomUUID()] }, '422 photoUnknown'],
    [{ lat: 35.68, lng: 139.69 }, '422 outsidePhilippines'],
    [{ barangayCode: undefined }, '422 barangayRequired'],
    [{ barangayCode: '9999999999' }, '422 barangayUnknown'],
    [{ note: '🐕'.repeat(281) }, '422 invalid: note: Use at most 280'],
    [{ name: 'Gago' }, '422 nameNotAllowed'],
    [{ colours: ['purple'] }, '422 invalid: colours'],
  ])('refuses %j, and keeps nothing of it', async (fields, refusal) => {
    const id = randomUUID();
    await expect((await passerBy()).tag({ clientId: id, ...fields })).rejects.toThrow(refusal);
    await expect(nobody.profile({ id })).rejects.toThrow('404');
  });

  it("refuses another user's photo and another user's id", async () => {
    const [first, second] = [await passerBy(), await passerBy()];
    const dog = await first.tag();
    await expect(second.tag({ photoKeys: dog.photoKeys })).rejects.toThrow('422 photoUnknown');
    await expect(second.tag({ clientId: dog.id })).rejects.toThrow('409 idTaken');
  });

  it('makes one dog of a tag that is sent several times at once', async () => {
    const tagger = await passerBy();
    const tag = await tagger.newStray({ note: 'Sa kanto' });
    const replies = await times(6, () => tagger.post('/dogs', tag));

    expect(new Set(idsOf(replies))).toEqual(new Set([tag.clientId]));
    expect(await nobody.activity(replies[0])).toHaveLength(1);
  });
});

describe('the daily limit', () => {
  it('stops the sixth anonymous tag until midnight in Manila, but not a resend', async () => {
    const now = server.clock.now();
    await server.advance(startOfNextManilaDay(now).getTime() - now.getTime() + 22 * HOUR_MS);
    const tagger = await passerBy();
    const tags = await times(7, () => tagger.newStray());
    const replies = await Promise.all(tags.map((tag) => tagger.send('POST', '/dogs', tag)));

    const refused = replies.filter(({ status }) => status === 429);
    expect(refused.map(({ body }) => body.code)).toEqual(['dailyTagLimit', 'dailyTagLimit']);
    expect(Number(refused[0].headers.get('retry-after')) / 3600).toBeCloseTo(2, 1);
    await tagger.post('/dogs', tags[replies.findIndex(({ status }) => status === 201)]);

    await server.advance(HOUR_MS);
    await expect(tagger.tag({ at: ago(2 * DAY_MS) })).rejects.toThrow('429 dailyTagLimit');
    await server.advance(HOUR_MS);
    await tagger.tag();
  });

  it('ends with signing in', async () => {
    const tagger = await passerBy();
    await times(5, () => tagger.tag());
    const sixth = await tagger.newStray();
    const signedIn = await tagger.signIn(server, 'sixth@example.test');
    expect(await signedIn.post('/dogs', sixth)).toMatchObject({ id: sixth.clientId });
  });
});

describe('the duplicate check', () => {
  it('suggests dogs within 150 m that share a colour or have none, nearest first', async () => {
    const tagger = await member();
    const here = freshPlace();
    const far = await tagger.tag({ ...northOf(here, 145), colours: ['brown', 'white'] });
    const near = await tagger.tag({ ...northOf(here, 20) });
    const black = await tagger.tag({ ...northOf(here, 60), colours: ['black'] });
    await tagger.tag({ ...northOf(here, 155), colours: ['brown'] });
    await tagger.tag({ ...northOf(here, 130), lng: here.lng + 0.0012, colours: ['brown'] });

    const path = `/dogs/nearby?lat=${here.lat}&lng=${here.lng}`;
    expect((await nobody.get(`${path}&colours=brown,tan`)).items).toMatchObject([
      { id: near.id, distanceM: 20 },
      { id: far.id, distanceM: 145 },
    ]);
    expect(idsOf((await nobody.get(path)).items)).toEqual(idsOf([near, black, far]));
  });
});

describe('barangays', () => {
  it('lets a boundary name the pin, outside its holes, unless the user chose another', async () => {
    const [bounded, chosen] = [freshPlace(), freshPlace()];
    await server.ctx.db.run(sql`
      insert into boundaries (code, outline, holes) values (${bounded.barangayCode},
        '((124,8),(125,8),(125,9),(124,9))', array['((124.4,8.4),(124.6,8.4),(124.5,8.6))'::polygon])`);
    const tagger = await passerBy();
    const inside = { lat: 8.2, lng: 124.2, barangayCode: undefined };

    expect((await tagger.tag(inside)).barangayCode).toBe(bounded.barangayCode);
    const other = await tagger.tag({ ...northOf(inside, 300), barangayCode: chosen.barangayCode });
    expect(other.barangayCode).toBe(chosen.barangayCode);
    await expect(tagger.tag({ ...inside, lat: 8.45, lng: 124.5 })).rejects.toThrow(
      'barangayRequired',
    );

    expect(await nobody.get('/barangays/suggest?lat=8.2&lng=124.2')).toMatchObject({
      match: { code: bounded.barangayCode, name: barangayName(bounded), city: 'Quezon City' },
      nearby: [{ code: bounded.barangayCode }, { code: chosen.barangayCode }],
    });
    expect(await nobody.get('/barangays/suggest?lat=10&lng=123')).toEqual({
      match: null,
      nearby: [],
    });
  });
});

describe('corrections', () => {
  it('change only what they name, and only for the creator', async () => {
    const tagger = await passerBy();
    const dog = await tagger.tag({ name: 'Bantya', marks: 'Putol ang buntot', sex: 'f' });
    const place = freshPlace();
    const photoKeys = [await tagger.upload()];
    const path = `/dogs/${dog.id}`;

    const correction = { name: 'Bantay', marks: null, photoKeys, ...place };
    expect(await tagger.patch(path, correction)).toMatchObject({ ...correction, sex: 'f' });
    await expect(nobody.get(`/media/${dog.photoKeys[0]}`)).rejects.toThrow('404');
    await expect(tagger.patch(path, { name: 'Gago' })).rejects.toThrow('422 nameNotAllowed');
    await expect((await member()).patch(path, { name: 'Akin' })).rejects.toThrow('403 ownerOnly');
  });

  it('leave the naming of an unnamed dog to its poll', async () => {
    const tagger = await passerBy();
    const dog = await tagger.tag();
    await expect(tagger.patch(`/dogs/${dog.id}`, { name: 'Akin' })).rejects.toThrow('nameLocked');
  });
});
