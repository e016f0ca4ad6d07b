import { describe, expect, it } from 'vitest';

import { sql } from '@kapitaso/server/db/database';

import { barangayName, freshPlace } from '../support/places';
import { idsOf, openTown, times } from '../support/town';

const { server, nobody, passerBy, passersBy, member } = await openTown();

async function tablesThatHold(text: string) {
  const { db } = server.ctx;
  const holding = [];
  for (const table of await db.column<string>(
    sql`select tablename from pg_tables where schemaname = 'public'`,
  )) {
    const row = await db.first(
      sql`select 1 from ${sql.table(table)} t where strpos(t::text, ${text}) > 0`,
    );
    if (row) holding.push(table);
  }
  return holding;
}

describe('an account', () => {
  it('changes only what is named', async () => {
    const person = await passerBy();
    const place = freshPlace();
    await person.patch('/account', {
      displayName: ' Aling  Nena ',
      homeBarangay: place.barangayCode,
    });

    expect(
      await person.patch('/account', {
        language: 'fil',
        alerts: { lookAlikes: false },
        role: 'moderator',
      }),
    ).toEqual({
      userId: person.id,
      isAnonymous: true,
      role: 'user',
      email: null,
      displayName: 'Aling Nena',
      homeBarangay: place.barangayCode,
      home: { code: place.barangayCode, name: barangayName(place), city: 'Quezon City' },
      language: 'fil',
      alerts: { followedDogs: true, pollResults: true, lookAlikes: false, sightingEmails: true },
      mutedPeople: 0,
    });
    expect(await person.patch('/account', { displayName: '', homeBarangay: null })).toMatchObject({
      displayName: null,
      home: null,
      language: 'fil',
    });
    await expect(person.patch('/account', { homeBarangay: '9999999999' })).rejects.toThrow(
      'barangayUnknown',
    );
  });

  it('leaves no trace when deleted but its public posts, and its open reports are withdrawn', async () => {
    const [leaver, neighbour] = [await member(), await passerBy()];
    const { email } = await leaver.patch('/account', { displayName: 'Lumisan' });
    await leaver.put('/account/push-token', { platform: 'android', token: 'leaver-device' });
    const dog = await leaver.tag({ note: 'Iiwan ko ito' });
    const [open, found] = await times(2, () => leaver.reportMissing());
    await leaver.post(`/dogs/${found.id}/found`);
    await leaver.put(`/dogs/${dog.id}/follow`);
    for (const move of ['options', 'votes'])
      await leaver.post(`/polls/${dog.poll?.id}/${move}`, { name: 'Tala' });
    await leaver.log(dog, 'feeding');
    await leaver.report(dog);
    await leaver.post(`/dogs/${(await neighbour.tag()).id}/mutes`, {});
    await neighbour.see(open);
    const unsent = await leaver.upload();
    expect(await tablesThatHold(email)).toContain('users');

    await leaver.delete('/account');

    for (const trace of [String(leaver.id), email, 'Lumisan', 'leaver-device']) {
      expect(await tablesThatHold(trace)).toEqual([]);
    }
    await expect(leaver.get('/dogs')).rejects.toThrow('401');
    await expect(nobody.profile(open)).rejects.toThrow('404');
    await expect(nobody.get(`/media/${unsent}`)).rejects.toThrow('404');
    expect(await nobody.profile(dog)).toMatchObject({
      mine: false,
      life: { feedings: 1, carers: 1 },
      poll: { options: [{ name: 'Tala', votes: 0 }] },
    });
    expect(await nobody.profile(found)).not.toHaveProperty('ownerPetId');
    expect(await nobody.activity(dog)).toMatchObject([
      { type: 'feeding', by: null, mine: false },
      { note: 'Iiwan ko ito', by: null, mine: false },
    ]);
  });

  it('can be deleted while its writes are under way, each of which lands or gets 401', async () => {
    const leaver = await passerBy();
    const dog = await leaver.tag();
    const feed = () =>
      leaver.log(dog, 'feeding').then(
        () => 'fed',
        ({ message }) => message.slice(0, 3),
      );

    const [before, , after] = await Promise.all([
      times(2, feed),
      leaver.delete('/account'),
      times(2, feed),
    ]);
    const { feedings } = (await nobody.profile(dog)).life;
    expect([...before, ...after].sort()).toEqual([
      ...Array(4 - feedings).fill('401'),
      ...Array(feedings).fill('fed'),
    ]);
  });
});

describe('"Hide this person\'s posts"', () => {
  it('hides their entries, photos, quoted notes, story and remembrances from one reader', async () => {
    const [loud, reader] = await passersBy(2);
    const [dog, late] = await times(2, () => loud.tag({ note: 'Ingay' }));
    const feeding = await reader.log(dog, 'feeding');
    const entry = await loud.log(dog, 'tagNote', {
      note: 'Ingay pa',
      photoKey: await loud.upload(),
    });
    await loud.reportDeath(late, { story: 'Ingay din' });
    await loud.add(late, 'memorial/messages', { text: 'Ingay ulit' });
    const paths = [
      '/dogs',
      '/memorials',
      `/dogs/nearby?lat=${dog.lat}&lng=${dog.lng}`,
      ...['', '/activities', '/photos'].map((part) => `/dogs/${dog.id}${part}`),
      ...['', '/messages'].map((part) => `/dogs/${late.id}/memorial${part}`),
    ];
    const noise = new RegExp(`Ingay|${entry.photoKey}`);

    await reader.post(`/dogs/${dog.id}/mutes`, { activityId: entry.id });
    for (const path of paths) {
      expect(JSON.stringify(await reader.get(path)), path).not.toMatch(noise);
      expect(JSON.stringify(await nobody.get(path)), path).toMatch(noise);
    }
    expect(idsOf(await reader.activity(dog))).toEqual([feeding.id]);
    expect((await reader.get('/account')).mutedPeople).toBe(1);

    await reader.delete('/account/mutes');
    expect(await reader.activity(dog)).toHaveLength(3);
  });

  it('is neither offered nor applied on a missing pet', async () => {
    const [owner, reader] = [await member(), await passerBy()];
    const [stray, pet] = [await owner.tag(), await owner.reportMissing()];
    const update = await owner.log(pet, 'tagNote', {
      note: 'Hinahanap pa',
      photoKey: await owner.upload(),
    });

    await expect(reader.post(`/dogs/${pet.id}/mutes`, { activityId: update.id })).rejects.toThrow(
      '422',
    );
    await reader.post(`/dogs/${stray.id}/mutes`, { photoKey: stray.photoKeys[0] });
    for (const part of ['', '/activities', '/photos']) {
      expect(await reader.get(`/dogs/${pet.id}${part}`)).toEqual(
        await nobody.get(`/dogs/${pet.id}${part}`),
      );
    }
  });
});
