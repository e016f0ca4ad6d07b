import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { DAY_MS, HOUR_MS } from '@kapitaso/contract/limits';
import { LOGGED_ACTIVITY_TYPES } from '@kapitaso/contract/vocabulary';

import { freshPlace, northOf } from '../support/places';
import { idsOf, openTown, times } from '../support/town';

const { server, nobody, passerBy, passersBy, member, ago } = await openTown();
const tagger = await member();

describe('a note', () => {
  it('comes back as typed, from a display name or from nobody in particular', async () => {
    const [named, nameless] = await passersBy(2);
    await named.patch('/account', { displayName: 'Mang Ben' });
    const dog = await tagger.tag({ note: 'Una' });
    const note = "Si Niño 🐕‍🦺\n<b>pilay</b> & gutom'); --";
    await named.log(dog, 'tagNote', { note });
    await nameless.log(dog, 'tagNote', { note: '🐕'.repeat(280) });

    expect(await named.activity(dog)).toMatchObject([
      { note: '🐕'.repeat(280), by: null, mine: false },
      { note, by: 'Mang Ben', mine: true, first: false },
      { note: 'Una', first: true },
    ]);
    expect(await nobody.profile(dog)).toMatchObject({
      firstNote: { text: 'Una' },
      latestNote: '🐕'.repeat(280),
    });
  });

  it('is refused when too long or empty', async () => {
    const dog = await tagger.tag();
    await expect(tagger.log(dog, 'tagNote', { note: 'x'.repeat(281) })).rejects.toThrow(
      'at most 280',
    );
    await expect(tagger.log(dog, 'tagNote', { note: ' \n ' })).rejects.toThrow('cannot be blank');
    expect(await nobody.activity(dog)).toHaveLength(1);
  });

  it('from "Same dog" brings every photo along and moves the pin', async () => {
    const neighbour = await passerBy();
    const dog = await tagger.tag();
    const place = freshPlace();
    const photoKeys = await times(4, () => neighbour.upload());

    const entry = await neighbour.log(dog, 'tagNote', { ...place, photoKeys });
    expect(entry).toMatchObject({ photoKey: photoKeys[0], photoKeys });
    expect(await nobody.profile(dog)).toMatchObject({ ...place, recentPhotoKeys: photoKeys });
  });

  it('shows each condition for 14 days from when it was last noted', async () => {
    const dog = await tagger.tag({ conditions: ['injured', 'thin'], at: ago(10 * DAY_MS) });
    const { id } = await tagger.log(dog, 'tagNote', { conditions: ['mange'] });
    await tagger.log(dog, 'tagNote', { conditions: ['thin'] });
    const badges = async () => (await nobody.profile(dog)).conditions;

    expect(await badges()).toEqual(['injured', 'thin', 'mange']);
    await tagger.delete(`/activities/${id}`);
    await server.advance(4 * DAY_MS);
    expect(await badges()).toEqual(['thin']);
    await server.advance(10 * DAY_MS);
    expect(await badges()).toEqual([]);
  });

  it('can be edited and deleted by its author alone, and the card follows', async () => {
    const author = await passerBy();
    const dog = await tagger.tag({ note: 'Una' });
    const { id } = await author.log(dog, 'tagNote', { note: 'Mali' });
    const path = `/activities/${id}`;

    await expect(tagger.patch(path, { note: 'Akin' })).rejects.toThrow('403 authorOnly');
    await expect(tagger.delete(path)).rejects.toThrow('403 authorOnly');
    expect(await author.patch(path, { note: 'Tama' })).toMatchObject({
      note: 'Tama',
      edited: true,
    });
    expect((await nobody.profile(dog)).latestNote).toBe('Tama');

    await times(2, () => author.delete(path));
    await author.log(dog, 'tagNote', { clientId: id, note: 'Mali' });
    await expect(author.patch(path, { note: 'Balik' })).rejects.toThrow('404');
    expect(await tagger.profile(dog)).toEqual(dog);
  });

  it('is all that the first entry loses when deleted', async () => {
    const dog = await tagger.tag({ note: 'Una' });
    await tagger.delete(`/activities/${dog.id}`);
    expect(await nobody.activity(dog)).toMatchObject([
      { first: true, note: null, edited: false, lat: dog.lat },
    ]);
    expect(await tagger.profile(dog)).toEqual({ ...dog, firstNote: null, latestNote: null });
  });
});

describe('care and sightings', () => {
  it.each(['feeding', 'vetVisit'])('a %s holds no coordinates', async (type) => {
    const dog = await tagger.tag();
    await tagger.log(dog, type, freshPlace());
    await tagger.log(dog, type, { ...freshPlace(), photoKey: await tagger.upload() });

    expect(await nobody.activity(dog, `?type=${type}`)).toMatchObject(
      Array(2).fill({ lat: null, lng: null, barangay: null }),
    );
    expect(await nobody.profile(dog)).toMatchObject({ lat: dog.lat, lng: dog.lng });
  });

  it('a sighting needs a pin in the Philippines', async () => {
    const dog = await tagger.tag();
    await expect(tagger.log(dog, 'sighting')).rejects.toThrow('A sighting needs a pin');
    await expect(tagger.see(dog, { lat: 0, lng: 0 })).rejects.toThrow('422 outsidePhilippines');
  });

  it('a late arrival moves nothing backwards', async () => {
    const dog = await tagger.tag({ at: ago(3 * DAY_MS) });
    const place = freshPlace();
    const [lately, earlier] = [ago(HOUR_MS), ago(DAY_MS)];
    await tagger.see(dog, { ...place, at: lately, note: 'Bago' });
    await tagger.log(dog, 'feeding', { at: lately });
    await tagger.see(dog, { ...freshPlace(), at: earlier, note: 'Luma' });
    await tagger.log(dog, 'feeding', { at: earlier });

    expect(await nobody.profile(dog)).toMatchObject({
      ...place,
      lastActivityAt: lately,
      lastSeenAt: lately,
      lastFedAt: lately,
      latestNote: 'Bago',
    });
  });

  it('a resend gives the same record, and an id in other use is refused', async () => {
    const [dog, other] = await times(2, () => tagger.tag());
    const clientId = randomUUID();
    const replies = await times(8, () => tagger.log(dog, 'feeding', { clientId }));

    expect(replies).toEqual(Array(8).fill(replies[0]));
    expect((await nobody.profile(dog)).life).toEqual({ feedings: 1, vetVisits: 0, carers: 1 });
    await expect((await passerBy()).log(dog, 'feeding', { clientId })).rejects.toThrow('409');
    await expect(tagger.log(other, 'feeding', { clientId })).rejects.toThrow('409');
    await expect(tagger.tag({ clientId })).rejects.toThrow('409');
    await expect(tagger.log({ id: randomUUID() }, 'feeding')).rejects.toThrow('404');
  });

  it("any mix of them, sent and undone at once, leaves the dog's summary true", async () => {
    const people = await passersBy(3);
    await Promise.all(
      people.map((each, index) => each.patch('/account', { displayName: `P${index}` })),
    );
    const plan = fc.record({
      person: fc.nat(2),
      type: fc.constantFrom(...LOGGED_ACTIVITY_TYPES),
      hoursAgo: fc.nat(40),
      undone: fc.boolean(),
    });

    await fc.assert(
      fc.asyncProperty(fc.array(plan, { minLength: 6, maxLength: 14 }), async (plans) => {
        const dog = await tagger.tag({ at: ago(DAY_MS) });
        await Promise.all(
          plans.map(async ({ person, type, hoursAgo, undone }, index) => {
            const { lat, lng, barangayCode } = northOf(dog, index * 10);
            const fields = {
              lat,
              lng,
              barangayCode,
              note: `n${index}`,
              at: ago(hoursAgo * HOUR_MS),
            };
            const { id } = await people[person].log(dog, type, fields);
            if (undone) await people[person].delete(`/activities/${id}`);
          }),
        );

        const entries = await nobody.activity(dog);
        const [feedings, vetVisits, sightings] = ['feeding', 'vetVisit', 'sighting'].map((wanted) =>
          entries.filter(({ type }) => type === wanted),
        );
        expect(await nobody.profile(dog)).toMatchObject({
          lastActivityAt: entries[0].at,
          lastFedAt: feedings[0]?.at ?? null,
          latestNote: entries.find(({ note }) => note)?.note ?? null,
          lat: entries.find(({ lat }) => lat)?.lat,
          sightings: sightings.length,
          life: {
            feedings: feedings.length,
            vetVisits: vetVisits.length,
            carers: new Set([...feedings, ...vetVisits].map(({ by }) => by)).size,
          },
        });
      }),
      { seed: 3, numRuns: 12 },
    );
  });
});

describe('the lists of a dog', () => {
  it('page its entries newest first, through ties, and filter them by type', async () => {
    const dog = await tagger.tag({ at: ago(DAY_MS) });
    const at = ago(HOUR_MS);
    const feedings = await times(43, () => tagger.log(dog, 'feeding', { at }));
    const visit = await tagger.log(dog, 'vetVisit');
    const sighting = await tagger.see(dog, { at: ago(2 * HOUR_MS) });

    const all = idsOf(await nobody.activity(dog));
    expect([all[0], ...all.slice(44)]).toEqual(idsOf([visit, sighting, dog]));
    expect(all.slice(1, 44).sort()).toEqual(idsOf(feedings).sort());
    expect(idsOf(await nobody.activity(dog, '?type=feeding,vetVisit'))).toEqual(all.slice(0, 44));
    expect(idsOf(await nobody.activity(dog, '?type=tagNote'))).toEqual([dog.id]);
  });

  it('page its photos oldest first, also from the middle of an entry', async () => {
    const dog = await tagger.tag();
    const keys = await times(21, () => tagger.upload());
    for (let start = 0; start < keys.length; start += 3) {
      await tagger.log(dog, 'tagNote', { photoKeys: keys.slice(start, start + 3) });
    }
    const gallery = await nobody.list(`/dogs/${dog.id}/photos`);
    expect(gallery.map(({ key }) => key)).toEqual([...dog.photoKeys, ...keys]);
  });
});
