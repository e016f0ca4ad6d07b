import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { MINUTE_MS } from '@kapitaso/contract/limits';

import { Person } from '../support/person';
import { idsOf, openTown, times } from '../support/town';

const { server, nobody, passerBy, member, pushesTo, secondServer } = await openTown();

async function followedDog() {
  const [follower, feeder] = [await member(), await passerBy()];
  const dog = await feeder.tag({ name: 'Tagpi' });
  await follower.put(`/dogs/${dog.id}/follow`);
  return { follower, feeder, dog };
}

describe('following', () => {
  it('needs an account, and fills the Followed feed', async () => {
    const { follower, feeder, dog } = await followedDog();
    const pet = await (await member()).reportMissing();
    await times(2, () => follower.put(`/dogs/${pet.id}/follow`));

    await expect(feeder.put(`/dogs/${dog.id}/follow`)).rejects.toThrow('403 signInRequired');
    await expect(nobody.get('/dogs?followed=true')).rejects.toThrow('401');
    expect(await feeder.list('/dogs?followed=true')).toEqual([]);
    expect(idsOf(await follower.list('/dogs?followed=true'))).toEqual([pet.id, dog.id]);
    expect((await follower.profile(dog)).following).toBe(true);

    await follower.delete(`/dogs/${dog.id}/follow`);
    await feeder.log(dog, 'feeding');
    expect(idsOf(await follower.list('/dogs?followed=true'))).toEqual([pet.id]);
    expect(await pushesTo(follower)).toEqual([]);
  });

  it('alerts at most once in 10 minutes, and never again for a resend', async () => {
    const { follower, feeder, dog } = await followedDog();
    const clientId = randomUUID();
    await feeder.log(dog, 'feeding', { clientId });
    await server.advance(9 * MINUTE_MS);
    await feeder.see(dog);
    await server.advance(MINUTE_MS);
    await feeder.log(dog, 'feeding', { clientId });
    await feeder.log(dog, 'vetVisit');

    expect(await pushesTo(follower)).toMatchObject([
      { body: 'A neighbour fed Tagpi.', dogId: dog.id },
      { body: 'A neighbour took Tagpi to the vet.' },
    ]);
  });

  it("does not alert for one's own care, for a note, or against the follower's choice", async () => {
    const { follower, feeder, dog } = await followedDog();
    await follower.log(dog, 'feeding');
    await feeder.log(dog, 'tagNote', { note: 'Tulog' });
    expect(await pushesTo(follower)).toEqual([]);

    await follower.patch('/account', { alerts: { followedDogs: false } });
    await feeder.log(dog, 'feeding');
    expect(await pushesTo(follower)).toEqual([]);
  });

  it('alerts once when two server processes take feedings at the same time', async () => {
    const other = await secondServer();
    const { follower, feeder, dog } = await followedDog();
    const servers = [server, other];
    await times(12, async (index) => {
      await new Person(servers[index % 2], feeder.session).log(dog, 'feeding');
      await servers[index % 2].jobs.runDue();
    });

    expect(await follower.list('/notifications')).toHaveLength(1);
    await expect
      .poll(() =>
        servers.flatMap(({ pushes }) => pushes.sent).filter(({ dogId }) => dogId === dog.id),
      )
      .toHaveLength(1);
  });

  it('gives an owner who follows their missing pet one alert for a sighting', async () => {
    const [owner, friend] = await times(2, member);
    const pet = await owner.reportMissing();
    for (const person of [owner, friend]) await person.put(`/dogs/${pet.id}/follow`);
    await (await passerBy()).see(pet);

    expect(await pushesTo(owner)).toMatchObject([{ title: 'Someone saw Bantay' }]);
    expect(await pushesTo(friend)).toMatchObject([{ body: 'A neighbour saw Bantay.' }]);
  });
});
