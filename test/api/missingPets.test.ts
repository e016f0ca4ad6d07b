import { describe, expect, it } from 'vitest';

import { DAY_MS, HOUR_MS } from '@kapitaso/contract/limits';

import { freshPlace, northOf } from '../support/places';
import { idsOf, openTown, times } from '../support/town';
import { Watcher } from '../support/watcher';

const town = await openTown();
const { server, nobody, passerBy, member, ago, pushesTo, listingsOf, publicViewOf } = town;

describe('a missing report', () => {
  it('needs an account, and a pet has one open at a time', async () => {
    await expect((await passerBy()).reportMissing()).rejects.toThrow('403 signInRequired');

    const owner = await member();
    const { id, ownerPetId } = await owner.reportMissing();
    await expect(owner.reportMissing({ ownerPetId })).rejects.toThrow('422 alreadyMissing');
    await owner.post(`/dogs/${id}/found`);
    const again = await owner.reportMissing({ ownerPetId });
    expect(await owner.list('/account/missing-pets')).toMatchObject([
      { id: again.id, status: 'missing', ownerPetId },
      { id, status: 'found', ownerPetId },
    ]);
  });

  it('shows the public no way to reach anybody, whoever typed it', async () => {
    const [owner, finder] = [await member(), await passerBy()];
    const { email } = await owner.patch('/account', { displayName: 'Nena' });
    await finder.patch('/account', { displayName: 'Benito' });
    const place = freshPlace();
    const watcher = await Watcher.connect(server, { barangay: place.barangayCode });
    const phone = '0917 123 4567';

    const pet = await owner.reportMissing({
      ...place,
      name: `Tala ${phone}`,
      marks: email,
      description: `12 kg, 45 Mabini St., ${phone}`,
    });
    expect(pet).toMatchObject({
      name: 'Tala •••',
      marks: '•••',
      description: '12 kg, 45 Mabini St., •••',
    });
    await owner.patch(`/dogs/${pet.id}`, { name: phone, marks: phone, description: phone });
    await owner.log(pet, 'tagNote', { note: 'fb.com/nena' });
    await finder.log(pet, 'feeding', { note: phone });
    await finder.see(pet, { note: phone });
    await finder.patch(`/activities/${(await finder.see(pet)).id}`, { note: phone });

    const shown = JSON.stringify([
      await publicViewOf(pet),
      await watcher.heard(),
      await finder.profile(pet),
    ]);
    for (const secret of [
      phone,
      email,
      'fb.com',
      'Nena',
      'Benito',
      owner.id,
      finder.id,
      pet.ownerPetId,
    ]) {
      expect(shown).not.toContain(secret);
    }
  });

  it('takes updates from its owner alone, with no pin', async () => {
    const owner = await member();
    const pet = await owner.reportMissing();
    await expect((await member()).log(pet, 'tagNote', { note: 'Nahanap na' })).rejects.toThrow(
      '403 ownerOnly',
    );

    expect(await owner.log(pet, 'tagNote', { note: 'Wala pa rin', ...freshPlace() })).toMatchObject(
      { lat: null },
    );
    expect(await nobody.profile(pet)).toMatchObject({
      latestNote: 'Wala pa rin',
      trail: pet.trail,
      lastSeenAt: pet.lastSeenAt,
    });
  });

  it('can have the start of its trail corrected', async () => {
    const owner = await member();
    const pet = await owner.reportMissing();
    const correction = { ...freshPlace(), lastSeenAt: ago(3 * DAY_MS) };

    expect(await owner.patch(`/dogs/${pet.id}`, correction)).toMatchObject({
      ...correction,
      trail: [{ lat: correction.lat, lng: correction.lng, at: correction.lastSeenAt }],
    });
    expect(await listingsOf(pet)).toEqual([]);
  });

  it('is gone for good once withdrawn, photos and all', async () => {
    const [owner, finder, moderator] = [await member(), await passerBy(), await town.moderator()];
    const report = await owner.newMissingPet();
    const pet = await owner.post('/dogs', report);
    const { photoKey } = await finder.see(pet, { photoKey: await finder.upload() });
    const watcher = await Watcher.connect(server, { dogIds: [pet.id] });

    await expect(finder.delete(`/dogs/${pet.id}`)).rejects.toThrow('403 ownerOnly');
    await times(2, () => owner.delete(`/dogs/${pet.id}`));
    await owner.post('/dogs', report);
    await expect(
      moderator.post(`/moderation/dogs/${pet.id}`, { action: 'restore' }),
    ).rejects.toThrow('404');

    for (const path of [
      `/dogs/${pet.id}`,
      `/dogs/${pet.id}/activities`,
      `/media/${pet.photoKeys[0]}`,
      `/media/${photoKey}`,
    ]) {
      for (const person of [nobody, owner, moderator])
        await expect(person.get(path)).rejects.toThrow('404');
    }
    expect([await listingsOf(pet), await owner.list('/account/missing-pets')]).toEqual([[], []]);
    expect(await watcher.heard()).toEqual([
      { type: 'dog.updated', dogId: pet.id, status: 'hidden' },
    ]);
    await expect(owner.delete(`/dogs/${(await owner.tag()).id}`)).rejects.toThrow('403');
  });
});

describe('a found pet', () => {
  it('is marked by its owner alone, and those who looked out are told once', async () => {
    const [owner, sighter, follower] = await times(3, member);
    const pet = await owner.reportMissing();
    for (const person of [owner, sighter, follower]) await person.put(`/dogs/${pet.id}/follow`);
    const [sighting] = await times(2, () => sighter.see(pet));

    await expect(sighter.post(`/dogs/${pet.id}/found`)).rejects.toThrow('403 ownerOnly');
    const replies = await times(2, () => owner.post(`/dogs/${pet.id}/found`));
    expect(replies).toMatchObject(Array(2).fill({ status: 'found', sightings: 2 }));

    const timesTold = async (person: typeof owner) =>
      (await pushesTo(person)).filter(({ title }) => title === 'Bantay is home!').length;
    expect(await Promise.all([owner, sighter, follower].map(timesTold))).toEqual([0, 1, 1]);
    expect(await nobody.activity(pet, '?type=found')).toHaveLength(1);
    await expect(sighter.see(pet)).rejects.toThrow('422 alreadyFound');
    expect(await sighter.see(pet, { clientId: sighting.id })).toEqual(sighting);
  });

  it('leaves the map at once, and the strays of the feed after 7 days', async () => {
    const owner = await member();
    const pet = await owner.reportMissing();
    await owner.post(`/dogs/${pet.id}/found`);
    await server.advance(7 * DAY_MS - HOUR_MS);
    const stray = await owner.tag({ barangayCode: pet.barangayCode });

    expect(await listingsOf(pet)).toEqual(['feed']);
    expect(idsOf(await nobody.list(`/dogs?barangay=${pet.barangayCode}`))).toEqual([
      stray.id,
      pet.id,
    ]);
    await server.advance(HOUR_MS);
    expect(await listingsOf(pet)).toEqual([]);
    expect((await nobody.profile(pet)).status).toBe('found');
  });
});

describe('look-alikes', () => {
  it('are found both ways within 2 km, until the pet is home', async () => {
    const [owner, tagger] = await times(2, member);
    const home = freshPlace();
    const pet = await owner.reportMissing({ ...home, colours: ['tan', 'white'] });
    const alike = await tagger.tag({ ...northOf(home, 1900), colours: ['tan'] });
    await tagger.tag({ ...northOf(home, 2100), colours: ['tan'] });
    await tagger.tag({ ...home, colours: ['black'] });
    await tagger.tag(home);
    const [forOwner, forTagger] = [
      `/dogs/${pet.id}/look-alikes`,
      `/dogs/nearby?lat=${alike.lat}&lng=${alike.lng}&colours=tan`,
    ];

    expect(await owner.list(forOwner)).toMatchObject([{ id: alike.id, distanceM: 1900 }]);
    expect(await pushesTo(owner)).toMatchObject([
      { title: 'Could this be Bantay?', dogId: alike.id },
    ]);
    expect(idsOf((await tagger.get(forTagger)).lookAlikes)).toEqual([pet.id]);

    await owner.post(`/dogs/${pet.id}/found`);
    expect([await owner.list(forOwner), (await tagger.get(forTagger)).lookAlikes]).toEqual([
      [],
      [],
    ]);
  });

  it('alert the owner at most three times a day', async () => {
    await town.moveToNext('05-01T09:00');
    const [owner, ...taggers] = await times(6, member);
    const look = { ...freshPlace(), colours: ['grey'] };
    await owner.reportMissing(look);

    await Promise.all(taggers.map((tagger) => tagger.tag(look)));
    expect(await pushesTo(owner)).toHaveLength(3);
    await server.advance(DAY_MS);
    await taggers[0].tag(look);
    expect(await pushesTo(owner)).toHaveLength(4);
  });
});
