import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { HOUR_MS, MINUTE_MS } from '@kapitaso/contract/limits';

import type { Person } from '../support/person';
import { barangayName, freshPlace } from '../support/places';
import { idsOf, openTown, times } from '../support/town';
import { Watcher } from '../support/watcher';

const town = await openTown({ logLevel: 'error' });
const { server, nobody, passerBy, member, ago, pushesTo, publicViewOf } = town;

async function missingPet(fields = {}) {
  const [owner, finder] = [await member(), await passerBy()];
  return { owner, finder, pet: await owner.reportMissing(fields) };
}

/** All but the sign-in mail. */
async function mailsTo(person: Person) {
  await server.jobs.runDue();
  const { email } = await person.get('/account');
  return server.mailbox.sent.filter(({ to }) => to === email).slice(1);
}

const listedIn = async ({ barangayCode }: { barangayCode: string }) =>
  idsOf(await nobody.list(`/dogs?barangay=${barangayCode}`));

describe('the trail', () => {
  it('tells the owner the barangay of its start, wherever it has led since', async () => {
    const { owner, finder, pet } = await missingPet();
    await finder.see(pet, freshPlace());
    expect((await owner.profile(pet)).startBarangay).toMatchObject({ code: pet.barangayCode });
  });

  it("puts no condition badge on somebody's pet", async () => {
    const { finder, pet } = await missingPet();
    const sighting = await finder.see(pet, { conditions: ['mange'] });
    expect([sighting.conditions, (await nobody.profile(pet)).conditions]).toEqual([[], []]);
  });

  it('runs from the last-seen pin by time, through every barangay that lists the pet', async () => {
    const { owner, finder, pet } = await missingPet({ lastSeenAt: ago(9 * HOUR_MS) });
    const [market, plaza] = [freshPlace(), freshPlace()];
    const newest = await finder.see(pet, { ...plaza, at: ago(HOUR_MS) });
    const earlier = await finder.see(pet, { ...market, at: ago(5 * HOUR_MS) });

    expect(await nobody.profile(pet)).toMatchObject({
      ...plaza,
      lastSeenAt: newest.at,
      trail: [
        { activityId: null, lng: pet.lng, at: pet.lastSeenAt, barangay: pet.barangay },
        { activityId: earlier.id, lng: market.lng, at: earlier.at, barangay: barangayName(market) },
        { activityId: newest.id, lng: plaza.lng },
      ],
    });
    expect(await Promise.all([pet, market, plaza].map(listedIn))).toEqual(Array(3).fill([pet.id]));

    await expect(finder.post(`/activities/${newest.id}/dismiss`)).rejects.toThrow('403 ownerOnly');
    await owner.post(`/activities/${newest.id}/dismiss`);
    expect(await nobody.profile(pet)).toMatchObject({
      ...market,
      lastSeenAt: earlier.at,
      sightings: 1,
      trail: [{}, {}],
    });
    expect([await listedIn(plaza), idsOf(await nobody.activity(pet))]).toEqual([[], [earlier.id]]);
  });
});

describe("the owner's alert", () => {
  it('comes for every sighting, once, by inbox, push and mail, in Manila time', async () => {
    const { owner, finder, pet } = await missingPet({ name: '<Bantay>' });
    const sighting = { clientId: randomUUID(), at: '2026-03-01T16:05:00Z' };
    await times(3, () => finder.see(pet, sighting));

    const body = `New sighting of <Bantay>, ${pet.barangay}, Mar 2, 12:05 AM`;
    expect(await owner.get('/notifications')).toMatchObject({
      items: [{ kind: 'sighting', dogId: pet.id, body, read: false }],
      unread: 1,
    });
    expect(await pushesTo(owner)).toMatchObject([{ body, dogId: pet.id }]);
    const [mail] = await mailsTo(owner);
    expect(mail.text).toContain(body);
    expect(mail.text).toContain(`${server.url}/app/dogs/${pet.id}`);
    expect(mail.html).not.toContain('<Bantay>');

    await times(22, () => finder.see(pet));
    await owner.post('/notifications/read');
    expect(await owner.list('/notifications')).toMatchObject(Array(23).fill({ read: true }));
    expect([(await pushesTo(owner)).length, (await mailsTo(owner)).length]).toEqual([23, 23]);
    expect(await finder.get('/notifications')).toEqual({ items: [], next: null, unread: 0 });
  });

  it('is in their language, and only its mail can be turned off', async () => {
    const { owner, finder, pet } = await missingPet();
    const alerts = {
      followedDogs: false,
      pollResults: false,
      lookAlikes: false,
      sightingEmails: false,
    };
    await owner.patch('/account', { language: 'fil', alerts });
    await finder.see(pet, { at: '2026-01-05T07:30:00+08:00' });

    expect(await pushesTo(owner)).toMatchObject([
      { body: `May bagong nakakita kay Bantay, ${pet.barangay}, Ene 5, 7:30 AM` },
    ]);
    expect(await mailsTo(owner)).toEqual([]);
  });

  it('is tried again by the channel that failed, and by no other', async () => {
    const { owner, finder, pet } = await missingPet();
    const delivered = async () => [(await pushesTo(owner)).length, (await mailsTo(owner)).length];
    server.pushes.isDown = server.mailbox.isDown = true;
    await finder.see(pet);
    await server.advance(HOUR_MS);
    expect(await delivered()).toEqual([0, 0]);

    server.mailbox.isDown = false;
    await server.advance(5 * MINUTE_MS);
    expect(await delivered()).toEqual([0, 1]);
    server.pushes.isDown = false;
    await server.advance(5 * MINUTE_MS);
    expect(await delivered()).toEqual([1, 1]);
  });
});

describe('"Safe with me"', () => {
  it('alerts the owner alone, and changes nothing public', async () => {
    const { owner, finder, pet } = await missingPet();
    const follower = await member();
    await follower.put(`/dogs/${pet.id}/follow`);
    const house = freshPlace();
    const watcher = await Watcher.connect(server, {
      dogIds: [pet.id],
      barangay: house.barangayCode,
    });
    const before = await publicViewOf(pet);

    const photoKey = await finder.upload();
    const entry = await finder.see(pet, { ...house, withMe: true, photoKey, conditions: ['thin'] });
    await finder.patch(`/activities/${entry.id}`, { note: 'Nasa amin. 0917 123 4567' });

    expect(await publicViewOf(pet)).toEqual(before);
    expect([await watcher.heard(), await listedIn(house), await pushesTo(follower)]).toEqual([
      [],
      [],
      [],
    ]);
    expect(await owner.list('/notifications')).toMatchObject([{ kind: 'safeWithFinder' }]);
    expect(await mailsTo(owner)).toHaveLength(1);

    for (const insider of [owner, finder]) {
      expect(await insider.activity(pet)).toMatchObject([
        { withMe: true, lng: house.lng, note: 'Nasa amin. •••' },
      ]);
      const { status, headers } = await insider.send('GET', `/media/${photoKey}?size=card`);
      expect([status, headers.get('cache-control')]).toEqual([200, 'private, no-store']);
    }
    for (const outsider of [nobody, follower]) {
      expect(await outsider.activity(pet, '?type=sighting')).toEqual([]);
      await expect(outsider.get(`/media/${photoKey}`)).rejects.toThrow('404');
    }
    await expect(follower.delete(`/activities/${entry.id}`)).rejects.toThrow('404');
  });

  it('can be listed apart from the sightings around it, with its city', async () => {
    const { owner, finder, pet } = await missingPet();
    const { id } = await finder.see(pet, { withMe: true, at: ago(HOUR_MS) });
    await finder.see(pet);
    expect(await owner.activity(pet, '?withMe=true')).toMatchObject([{ id, city: 'Quezon City' }]);
    expect(await nobody.activity(pet, '?withMe=true')).toEqual([]);
  });

  it('stays out of the summary when a public entry has it worked out again', async () => {
    const { finder, pet } = await missingPet();
    const before = await publicViewOf(pet);
    await finder.see(pet, { ...freshPlace(), withMe: true, note: 'Lihim', conditions: ['thin'] });
    const open = await finder.see(pet, { note: 'Hayag', conditions: ['mange'] });
    await finder.delete(`/activities/${open.id}`);
    expect(await publicViewOf(pet)).toEqual(before);
  });

  it('is refused, and not made public, where it cannot be private', async () => {
    const { finder, pet } = await missingPet();
    const stray = await finder.tag();
    await expect(finder.see(stray, { withMe: true })).rejects.toThrow('422 invalid: withMe');
    for (const dog of [pet, stray]) {
      await expect(finder.log(dog, 'feeding', { withMe: true })).rejects.toThrow(
        '422 invalid: withMe',
      );
    }
  });
});
