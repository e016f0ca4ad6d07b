import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { DAY_MS } from '@kapitaso/contract/limits';
import { manilaDate } from '@kapitaso/contract/manila';

import { barangayName, freshPlace } from '../support/places';
import { openTown, times } from '../support/town';

const town = await openTown();
const { server, nobody, passerBy, passersBy, member, ago, pushesTo, listingsOf, moveToNext } = town;

const memorialOf = ({ id }: { id: string }) => `/dogs/${id}/memorial`;
const namesIn = async (query: string) =>
  (await nobody.list(`/memorials?${query}`)).map(({ dog }) => dog.name);

async function mourned(tag = {}, death = {}) {
  const tagger = await passerBy();
  const dog = await tagger.tag(tag);
  await tagger.reportDeath(dog, death);
  return { tagger, dog };
}

describe('marking a death', () => {
  it('takes the tagger alone, and moves the dog to Alaala', async () => {
    const [tagger, follower] = [await passerBy(), await member()];
    const dog = await tagger.tag({ name: 'Bantay' });
    await follower.put(`/dogs/${dog.id}/follow`);

    const death = { story: 'Bantay ng kanto.\nSalamat 🐕', passedOn: '2026-12-24' };
    expect(await tagger.reportDeath(dog, death)).toEqual({ status: 'deceased', confirmations: 1 });

    expect(await listingsOf(dog)).toEqual(['alaala']);
    expect(await nobody.get(memorialOf(dog))).toMatchObject({
      ...death,
      dog: { status: 'deceased' },
    });
    expect((await nobody.activity(dog))[0]).toMatchObject({ type: 'deceased', by: null });
    expect(await pushesTo(follower)).toMatchObject([{ title: 'Bantay has passed away' }]);
  });

  it('refuses new logs kindly, but answers the resend of an old one', async () => {
    const tagger = await passerBy();
    const dog = await tagger.tag();
    const feeding = await tagger.log(dog, 'feeding');
    await tagger.reportDeath(dog);

    await expect(tagger.log(dog, 'feeding')).rejects.toThrow('422 dogDeceased');
    expect(await tagger.log(dog, 'feeding', { clientId: feeding.id })).toEqual(feeding);
  });

  it('takes three different neighbours, and keeps the later stories as remembrances', async () => {
    const [tagger, first, second, third] = await passersBy(4);
    const dog = await tagger.tag();

    for (const story of ['Una', 'Ulit', 'Ulit pa']) {
      expect(await first.reportDeath(dog, { story })).toEqual({
        status: 'active',
        confirmations: 1,
      });
    }
    expect((await first.profile(dog)).deathReports).toEqual({ confirmations: 1, mine: true });
    expect((await second.profile(dog)).deathReports).toEqual({ confirmations: 1, mine: false });
    await second.reportDeath(dog, { story: 'Ikalawa'.padEnd(2000, '.'), passedOn: '2026-01-02' });
    expect(await third.reportDeath(dog, { story: 'Ikatlo' })).toEqual({
      status: 'deceased',
      confirmations: 3,
    });

    expect(await first.get(memorialOf(dog))).toMatchObject({
      story: 'Una',
      passedOn: '2026-01-02',
      canEdit: true,
      canUndo: false,
    });
    expect(await third.list(`${memorialOf(dog)}/messages`)).toMatchObject([
      { text: 'Ikatlo', mine: true },
      { text: 'Ikalawa'.padEnd(2000, '.'), mine: false },
    ]);
  });

  it('makes one memorial of reports that come at the same instant, and loses no story', async () => {
    const [tagger, ...neighbours] = await passersBy(6);
    const dog = await tagger.tag();
    await times(5, (index) => neighbours[index].reportDeath(dog, { story: `Kuwento ${index}` }));

    const { story } = await nobody.get(memorialOf(dog));
    const others = (await nobody.list(`${memorialOf(dog)}/messages`)).map(({ text }) => text);
    expect([story, ...others].sort()).toEqual([0, 1, 2, 3, 4].map((index) => `Kuwento ${index}`));
    expect(await nobody.activity(dog, '?type=deceased')).toHaveLength(1);
  });

  it('leaves a missing pet to its owner, and shows no author or contact', async () => {
    const [owner, neighbour] = [await member(), await passerBy()];
    for (const person of [owner, neighbour])
      await person.patch('/account', { displayName: 'Nena' });
    const pet = await owner.reportMissing();

    await expect(neighbour.reportDeath(pet)).rejects.toThrow('403 ownerOnly');
    await owner.reportDeath(pet, { story: 'Salamat. 0917 123 4567' });
    await neighbour.add(pet, 'memorial/messages', { text: 'Nakikiramay, fb.com/nena' });

    expect(await nobody.get(memorialOf(pet))).toMatchObject({
      story: 'Salamat. •••',
      storyBy: null,
    });
    expect(await nobody.list(`${memorialOf(pet)}/messages`)).toMatchObject([
      { text: 'Nakikiramay, •••', by: null },
    ]);
    expect((await owner.patch(memorialOf(pet), { story: 'nena@gmail.com' })).story).toBe('•••');
  });

  it('takes a date up to today in Manila, where it is already tomorrow by UTC', async () => {
    await moveToNext('03-10T01:00');
    const [today, tomorrow] = [0, -DAY_MS].map((ms) => manilaDate(new Date(ago(ms))));
    await expect(mourned({}, { passedOn: tomorrow })).rejects.toThrow('422 dateInFuture');

    const { tagger, dog } = await mourned({}, { passedOn: today });
    await expect(tagger.patch(memorialOf(dog), { passedOn: tomorrow })).rejects.toThrow(
      'dateInFuture',
    );
  });

  it('can be undone by the tagger with nothing lost, and no resend does it again', async () => {
    const [tagger, neighbour] = await passersBy(2);
    const dog = await tagger.tag({ note: 'Buhay pa' });
    await tagger.post(`/polls/${dog.poll?.id}/options`, { name: 'Lazaro' });
    const alive = await tagger.profile(dog);
    const clientId = randomUUID();
    await tagger.reportDeath(dog, { clientId });
    await neighbour.add(dog, 'memorial/messages', { text: 'Paalam' });
    await neighbour.post(`${memorialOf(dog)}/candles`);

    await expect(neighbour.delete(memorialOf(dog))).rejects.toThrow('403 ownerOnly');
    await tagger.delete(memorialOf(dog));
    await tagger.reportDeath(dog, { clientId });

    expect(await tagger.profile(dog)).toEqual(alive);
    expect(await listingsOf(dog)).toEqual(['feed', 'map', 'nearby']);
    await expect(nobody.get(memorialOf(dog))).rejects.toThrow('404');
    await expect(nobody.get(`${memorialOf(dog)}/messages`)).rejects.toThrow('404');

    await tagger.reportDeath(dog, { story: 'Totoo na.' });
    expect(await nobody.get(memorialOf(dog))).toMatchObject({ story: 'Totoo na.', candles: 1 });
    expect(await nobody.list(`${memorialOf(dog)}/messages`)).toMatchObject([{ text: 'Paalam' }]);
  });
});

describe('a memorial', () => {
  it('tells the life from real records', async () => {
    const [tagger, feeder, vet] = await passersBy(3);
    await tagger.patch('/account', { displayName: 'Aling Nena' });
    const at = ago(30 * DAY_MS);
    const dog = await tagger.tag({ note: 'Tuta sa bakery', at });
    await tagger.post(`/polls/${dog.poll?.id}/options`, { name: 'Pandesal' });
    for (const voter of [tagger, feeder])
      await voter.post(`/polls/${dog.poll?.id}/votes`, { name: 'Pandesal' });
    await server.advance(7 * DAY_MS);
    await times(3, () => feeder.log(dog, 'feeding'));
    await tagger.log(dog, 'feeding');
    await vet.log(dog, 'vetVisit');
    await vet.see(dog, freshPlace());
    await tagger.reportDeath(dog);

    expect(await nobody.get(memorialOf(dog))).toMatchObject({
      dog: { name: 'Pandesal' },
      storyBy: 'Aling Nena',
      life: { feedings: 4, vetVisits: 1, carers: 3 },
      feeders: 2,
      firstTagged: { at, barangay: barangayName(dog), city: 'Quezon City' },
      firstNote: 'Tuta sa bakery',
      naming: { at: dog.poll?.closesAt, votes: 2, voters: 2 },
    });
  });

  it("lets only the story's author edit it", async () => {
    const { tagger, dog } = await mourned({}, { passedOn: '2026-01-01' });
    await expect((await member()).patch(memorialOf(dog), { story: 'Akin' })).rejects.toThrow(
      '403 authorOnly',
    );
    await expect(tagger.patch(memorialOf(dog), { story: 'x'.repeat(2001) })).rejects.toThrow('422');
    expect(await tagger.patch(memorialOf(dog), { story: 'Bago' })).toMatchObject({
      story: 'Bago',
      passedOn: '2026-01-01',
    });
    expect(await tagger.patch(memorialOf(dog), { passedOn: null })).toMatchObject({
      story: 'Bago',
      passedOn: null,
    });
  });

  it('takes remembrances that page, survive a resend, and go when their author says', async () => {
    const { tagger, dog } = await mourned();
    const friend = await passerBy();
    const leave = (fields: object) =>
      friend.add(dog, 'memorial/messages', { text: 'Paalam', ...fields });
    await times(22, () => leave({}));
    const newest = await leave({ text: '🕯'.repeat(500) });
    const path = `${memorialOf(dog)}/messages`;

    expect(await leave({ clientId: newest.id })).toEqual(newest);
    expect((await friend.get(path)).items[0]).toEqual(newest);
    await expect(leave({ text: 'x'.repeat(501) })).rejects.toThrow('422');
    await expect(tagger.post(path, { clientId: newest.id, text: 'Akin' })).rejects.toThrow('409');
    await expect(tagger.delete(`/messages/${newest.id}`)).rejects.toThrow('403 authorOnly');

    await friend.delete(`/messages/${newest.id}`);
    await leave({ clientId: newest.id });
    expect(await nobody.list(path)).toHaveLength(22);
  });

  it('takes one candle a person a Manila day', async () => {
    await moveToNext('04-01T23:00');
    const { tagger, dog } = await mourned();
    const path = `${memorialOf(dog)}/candles`;

    expect(await times(3, () => tagger.post(path))).toEqual(Array(3).fill({ candles: 1 }));
    expect(await (await passerBy()).post(path)).toEqual({ candles: 2 });
    expect((await tagger.get(memorialOf(dog))).litToday).toBe(true);

    await moveToNext('04-02T00:00');
    expect((await tagger.get(memorialOf(dog))).litToday).toBe(false);
    expect(await tagger.post(path)).toEqual({ candles: 3 });
  });
});

describe('the Alaala tab', () => {
  it('pages newest first, by barangay, and searches blind to case and accents', async () => {
    const place = freshPlace();
    await times(20, () => mourned({ ...place, name: 'Brownie' }));
    for (const name of ['Señor Niño', '100%_Aspin']) await mourned({ ...place, name });

    const names = await namesIn(`barangay=${place.barangayCode}`);
    expect(names).toEqual(['100%_Aspin', 'Señor Niño', ...Array(20).fill('Brownie')]);
    for (const typed of ['NINO', ' senor  niño ']) {
      expect(await namesIn(`q=${encodeURIComponent(typed)}`)).toEqual(['Señor Niño']);
    }
    expect(await namesIn('q=%25')).toEqual(['100%_Aspin']);
  });

  it('finds every dog of a name that many share, and none that only has its pieces', async () => {
    await times(55, () => mourned({ name: 'Tagpi' }));
    await mourned({ name: 'Tag Magpie' });
    expect(await namesIn('q=tagpi')).toEqual(Array(55).fill('Tagpi'));
    expect(await namesIn('q=tagpie')).toEqual([]);
  });

  it('remembers dogs on the 40th day and on anniversaries, and all of them at Undas', async () => {
    await moveToNext('07-15T12:00');
    const year = server.clock.now().getUTCFullYear();
    const place = freshPlace();
    await mourned({ ...place, name: 'Taon' }, { passedOn: `${year - 2}-07-15` });
    await mourned({ ...place, name: 'Apatnapu' }, { passedOn: `${year}-06-05` });
    await mourned({ ...place, name: 'Ngayon' });
    const today = async () =>
      (await nobody.list(`/memorials?today=true&barangay=${place.barangayCode}`)).map(
        ({ dog, occasion }) => `${dog.name} ${occasion}`,
      );

    expect(await today()).toEqual(['Apatnapu fortiethDay', 'Taon anniversary']);
    await server.advance(40 * DAY_MS);
    expect(await today()).toEqual(['Ngayon fortiethDay']);
    await moveToNext('11-01T00:00');
    expect(await today()).toEqual(['Ngayon undas', 'Apatnapu undas', 'Taon undas']);
  });
});
