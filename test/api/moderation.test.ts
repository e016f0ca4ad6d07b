import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import type { Person } from '../support/person';
import { freshPlace } from '../support/places';
import { openTown, times } from '../support/town';
import { Watcher } from '../support/watcher';

const town = await openTown();
const { server, nobody, passerBy, passersBy, member, pushesTo, listingsOf } = town;
const moderator = await town.moderator();

type Named = { id: string };
const rule = (dog: Named, action: string) =>
  moderator.post(`/moderation/dogs/${dog.id}`, { action });
const statusOf = async (dog: Named) => (await moderator.profile(dog)).status;
const doubt = (dog: Named, people: Person[]) => Promise.all(people.map((each) => each.report(dog)));

async function queued(dog: Named, query = '') {
  return (await moderator.list(`/moderation/queue${query}`)).find((item) => item.dog.id === dog.id);
}

/** Reports a post, has the moderator rule on it, and gives the post as the queue showed it. */
async function takeDown(dog: Named, post: object, action = 'remove') {
  const clientId = randomUUID();
  await (await passerBy()).report(dog, { clientId, reason: 'abuse', ...post });
  const shown = (await queued(dog)).reports.at(-1).post;
  await moderator.post(`/moderation/reports/${clientId}`, { action });
  return shown;
}

describe('three reporters of an incorrect sighting', () => {
  it('hide a stray everywhere, live, and its tagger is told once', async () => {
    const [tagger, ...reporters] = await passersBy(4);
    const dog = await tagger.tag();
    const { photoKey } = await tagger.log(dog, 'feeding', { photoKey: await tagger.upload() });
    const watcher = await Watcher.connect(server, { barangay: dog.barangayCode });
    const clientId = randomUUID();
    await Promise.all([doubt(dog, reporters.slice(1)), reporters[0].report(dog, { clientId })]);

    expect(await listingsOf(dog)).toEqual([]);
    const paths = ['', '/activities', '/photos'].map((part) => `/dogs/${dog.id}${part}`);
    for (const path of [...paths, `/media/${dog.photoKeys[0]}`, `/media/${photoKey}?size=card`]) {
      await expect(nobody.get(path)).rejects.toThrow('404');
      await expect(tagger.get(path)).rejects.toThrow('404');
      const { status, headers } = await moderator.send('GET', path);
      expect([status, headers.get('cache-control')]).toEqual([200, 'private, no-store']);
    }
    await expect(tagger.log(dog, 'feeding')).rejects.toThrow('404');
    await expect(tagger.post(`/polls/${dog.poll?.id}/options`, { name: 'Tago' })).rejects.toThrow(
      '404',
    );
    await reporters[0].report(dog, { clientId });
    expect(await watcher.heard()).toEqual([
      { type: 'dog.updated', dogId: dog.id, status: 'hidden' },
    ]);
    expect(await pushesTo(tagger)).toMatchObject([{ title: 'A dog you posted was hidden' }]);
  });

  it('must be three people, with that reason', async () => {
    const [tagger, first, second, third] = await passersBy(4);
    const dog = await tagger.tag();
    await doubt(dog, [first, first, first, second]);
    for (const reason of ['incorrectInfo', 'fraud', 'abuse']) await third.report(dog, { reason });
    expect(await statusOf(dog)).toBe('active');
  });

  it('do not hide a stray when they report one entry on it', async () => {
    const tagger = await passerBy();
    const dog = await tagger.tag();
    const { id: activityId } = await tagger.see(dog);
    for (const person of await passersBy(3)) await person.report(dog, { activityId });

    expect(await nobody.profile(dog)).toMatchObject({ status: 'active' });
  });

  it('never hide a missing pet', async () => {
    const pet = await (await member()).reportMissing();
    await doubt(pet, await passersBy(4));
    expect(await statusOf(pet)).toBe('missing');
    expect((await queued(pet)).reports).toHaveLength(4);
  });

  it('do not include the deleted or the banned, and neither do those of a death', async () => {
    const [tagger, leaver, troll, ...others] = await passersBy(5);
    const dog = await tagger.tag();
    for (const person of [leaver, troll])
      await Promise.all([person.report(dog), person.reportDeath(dog)]);
    await leaver.delete('/account');
    await takeDown(await troll.tag(), {}, 'ban');

    for (const person of others) await Promise.all([person.report(dog), person.reportDeath(dog)]);
    expect(await nobody.profile(dog)).toMatchObject({
      status: 'active',
      deathReports: { confirmations: 2 },
    });
  });

  it('start again after a restore, without the same three', async () => {
    const [tagger, ...people] = await passersBy(7);
    const dog = await tagger.tag();
    await doubt(dog, people.slice(0, 3));
    await rule(dog, 'restore');
    expect(await listingsOf(dog)).toEqual(['feed', 'map', 'nearby']);
    expect((await nobody.profile(dog)).poll?.status).toBe('open');

    await doubt(dog, people.slice(0, 5));
    expect(await statusOf(dog)).toBe('active');
    await doubt(dog, people.slice(5));
    expect(await statusOf(dog)).toBe('hidden');
  });
});

describe('a moderator', () => {
  it('sees reasons and notes but no reporter, and can dismiss them', async () => {
    const [tagger, reporter] = await passersBy(2);
    const dog = await tagger.tag();
    const clientId = randomUUID();
    await times(2, () =>
      reporter.report(dog, { clientId, reason: 'fraud', note: 'Galing sa internet' }),
    );
    await expect(tagger.report(dog, { clientId })).rejects.toThrow('409');

    expect((await queued(dog)).reports).toEqual([
      {
        id: clientId,
        reason: 'fraud',
        note: 'Galing sa internet',
        at: expect.stringMatching(/Z$/),
        post: null,
      },
    ]);
    await rule(dog, 'dismiss');
    expect(await queued(dog)).toBeUndefined();
    expect(await statusOf(dog)).toBe('active');
  });

  it('pages through the queue, longest waiting first', async () => {
    const tagger = await member();
    const dogs = await times(22, () => tagger.tag());
    for (const dog of [...dogs, dogs[0]]) await tagger.report(dog, { reason: 'abuse' });
    const queue = await moderator.list('/moderation/queue');
    expect(queue.slice(-22).map(({ dog }) => dog.id)).toEqual(dogs.map(({ id }) => id));
  });

  it('restores a hidden dog to the status that it had', async () => {
    const owner = await member();
    const [missing, found, deceased] = await times(3, () => owner.reportMissing());
    await owner.post(`/dogs/${found.id}/found`);
    await owner.reportDeath(deceased);

    for (const [status, dog] of Object.entries({ missing, found, deceased })) {
      await rule(dog, 'hide');
      expect(await listingsOf(dog)).toEqual([]);
      await expect(nobody.get(`/dogs/${dog.id}/memorial`)).rejects.toThrow('404');
      expect(await queued(dog, '?hidden=true')).toMatchObject({ reports: [] });
      await rule(dog, 'restore');
      expect(await statusOf(dog)).toBe(status);
    }
  });

  it('brings back a dog that is alive, and the same three cannot bury it again', async () => {
    const [tagger, friend, ...mistaken] = await passersBy(5);
    const dog = await tagger.tag();
    for (const person of mistaken) await person.reportDeath(dog);
    await friend.report(dog, { reason: 'incorrectInfo', note: 'Buhay pa siya' });

    await rule(dog, 'restore');
    for (const person of mistaken) await person.reportDeath(dog);
    expect(await listingsOf(dog)).toEqual(['feed', 'map', 'nearby']);
  });

  it('removes one entry, photo, remembrance or story, and nothing else', async () => {
    const [tagger, troll] = await passersBy(2);
    const dog = await tagger.tag({
      photoKeys: await times(2, () => tagger.upload()),
      note: 'Bastos 1',
    });
    const [badKey, goodKey] = dog.photoKeys;
    const photoKeys = [await troll.upload()];
    const entry = await troll.see(dog, { ...freshPlace(), note: 'Bastos 2', photoKeys });
    await tagger.log(dog, 'feeding', { photoKey: badKey });

    expect(await takeDown(dog, { activityId: entry.id })).toEqual({
      kind: 'activity',
      text: 'Bastos 2',
      photoKeys,
    });
    await takeDown(dog, { activityId: dog.id });
    expect(await takeDown(dog, { photoKey: badKey })).toEqual({
      kind: 'photo',
      text: null,
      photoKeys: [badKey],
    });
    expect(await nobody.profile(dog)).toMatchObject({
      lng: dog.lng,
      latestNote: null,
      photoKeys: [goodKey],
    });
    expect(await nobody.activity(dog)).toMatchObject([
      { type: 'feeding', photoKeys: [] },
      { first: true, note: null },
    ]);
    for (const key of [badKey, ...photoKeys])
      await expect(moderator.get(`/media/${key}`)).rejects.toThrow('404');

    await tagger.reportDeath(dog, { story: 'Bastos 3' });
    const message = await troll.add(dog, 'memorial/messages', { text: 'Bastos 4' });
    expect(await takeDown(dog, { story: true })).toMatchObject({ kind: 'story', text: 'Bastos 3' });
    expect(await takeDown(dog, { messageId: message.id })).toMatchObject({
      kind: 'message',
      text: 'Bastos 4',
    });
    expect(await tagger.get(`/dogs/${dog.id}/memorial`)).toMatchObject({
      story: null,
      canEdit: false,
    });
    expect(await nobody.list(`/dogs/${dog.id}/memorial/messages`)).toEqual([]);
    expect(await queued(dog)).toBeUndefined();
  });

  it('reads a post as it was when reported, and only a post of that dog can be', async () => {
    const [troll, reporter] = await passersBy(2);
    const [dog, other] = await times(2, () => troll.tag({ note: 'Bastos' }));
    await reporter.report(dog, { reason: 'abuse', activityId: dog.id });
    await troll.patch(`/activities/${dog.id}`, { note: 'Mabait' });

    expect((await queued(dog)).reports[0].post.text).toBe('Bastos');
    for (const post of [
      { activityId: other.id },
      { photoKey: other.photoKeys[0] },
      { story: true },
    ]) {
      await expect(reporter.report(dog, post)).rejects.toThrow('422 invalid');
    }
  });

  it('sees a private "Safe with me" only once the owner has reported it', async () => {
    const [owner, scammer, stranger] = [await member(), ...(await passersBy(2))];
    const pet = await owner.reportMissing();
    const { id, photoKey } = await scammer.see(pet, {
      withMe: true,
      photoKey: await scammer.upload(),
    });

    await expect(moderator.get(`/media/${photoKey}`)).rejects.toThrow('404');
    for (const post of [{ activityId: id }, { photoKey }])
      await expect(stranger.report(pet, post)).rejects.toThrow('422');
    await owner.report(pet, { reason: 'fraud', activityId: id });
    expect((await moderator.send('GET', `/media/${photoKey}`)).status).toBe(200);
  });

  it('bans an author, who can read and leave but not post, even after signing in', async () => {
    const [tagger, troll] = await passersBy(2);
    const dog = await tagger.tag();
    const note = await troll.log(dog, 'tagNote', { note: 'Bastos' });
    await takeDown(dog, { activityId: note.id }, 'ban');

    await expect(troll.log(dog, 'feeding')).rejects.toThrow('403 banned');
    await expect(troll.patch('/account', { displayName: 'Bastos' })).rejects.toThrow('403 banned');
    expect(await troll.activity(dog)).toHaveLength(1);
    await nobody.signIn(server, 'troll@example.test');
    const signedIn = await troll.signIn(server, 'troll@example.test');
    await expect(signedIn.upload()).rejects.toThrow('403 banned');
    await signedIn.delete('/account');
  });

  it('cannot ban a moderator', async () => {
    const dog = await moderator.tag();
    await expect(takeDown(dog, {}, 'ban')).rejects.toThrow('403 forbidden');
    expect(await statusOf(dog)).toBe('active');
  });

  it('has every action recorded', async () => {
    await moderator.patch('/account', { displayName: 'Tanod' });
    const dog = await (await passerBy()).tag({ name: 'Tala' });
    for (const action of ['hide', 'restore', 'dismiss']) await rule(dog, action);
    for (const action of ['remove', 'ban']) await takeDown(dog, { activityId: dog.id }, action);

    expect((await moderator.list('/moderation/log')).slice(0, 5)).toMatchObject(
      ['ban', 'remove', 'dismiss', 'restore', 'hide'].map((action) => ({
        action,
        dogId: dog.id,
        dogName: 'Tala',
        by: 'Tanod',
      })),
    );
  });
});
