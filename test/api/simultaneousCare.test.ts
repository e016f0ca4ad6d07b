import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createCareWriter } from '@kapitaso/server/activity/plainCare';
import { sql } from '@kapitaso/server/db/database';

import { openTown, times } from '../support/town';

const { server, passerBy, passersBy } = await openTown({ logLevel: 'error' });

const feeding = (dog, createdBy, id = randomUUID()) => ({
  dog,
  entry: { id, type: 'feeding', createdBy, at: server.clock.now() },
});

describe('care logged at the same moment', () => {
  it('gives everybody their own entry, and keeps each dog’s totals true', async () => {
    const carers = await passersBy(5);
    const dogs = await times(3, () => carers[0].tag());
    const entries = await times(60, (n) =>
      carers[n % 5].log(dogs[n % 3], 'feeding', { note: `"Meal" \\${n} 🐕` }),
    );

    expect(entries.map(({ note, dogId }) => [note, dogId])).toEqual(
      entries.map((_, n) => [`"Meal" \\${n} 🐕`, dogs[n % 3].id]),
    );
    for (const dog of dogs)
      expect((await carers[0].profile(dog)).life).toEqual({
        feedings: 20,
        vetVisits: 0,
        carers: 5,
      });
  });

  it('writes a repeated id once, for the one who sent it first', async () => {
    const [first, second] = await passersBy(2);
    const [dog, id] = [await first.tag(), randomUUID()];
    const writes = [first, second, first].map((carer) => feeding(dog, carer.id, id));
    const results = await Promise.all(writes.map(createCareWriter(server.ctx)));

    expect(results.map((entry) => entry?.createdBy)).toEqual([first.id, undefined, undefined]);
    expect((await first.profile(dog)).life.feedings).toBe(1);
  });

  it('is left to the full checks when one entry breaks the statement', async () => {
    const carer = await passerBy();
    const dog = await carer.tag();
    const writes = [feeding(dog, carer.id), feeding(dog, randomUUID())];

    expect(await Promise.all(writes.map(createCareWriter(server.ctx)))).toEqual([
      undefined,
      undefined,
    ]);
    expect((await carer.profile(dog)).life.feedings).toBe(0);
  });

  it('is not held up by a dog that is locked, whose own care follows later', async () => {
    const carer = await passerBy();
    const [locked, free] = await times(2, () =>
      carer.tag({ clientId: `${randomUUID().slice(0, -2)}00` }),
    );
    let waiting;
    await server.ctx.db.transaction(async (tx) => {
      await tx.run(sql`select from dogs where id = ${locked.id} for update`);
      waiting = carer.log(locked, 'feeding');
      expect(await carer.log(free, 'feeding')).toMatchObject({ dogId: free.id });
    });
    expect(await waiting).toMatchObject({ dogId: locked.id });
  });
});
