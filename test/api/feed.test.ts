import { describe, expect, it } from 'vitest';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@kapitaso/contract/limits';
import { sql } from '@kapitaso/server/db/database';

import { freshPlace, northOf, streetAround } from '../support/places';
import { idsOf, openTown, times } from '../support/town';

const { server, nobody, member, ago } = await openTown();
const carer = await member();

/** A barangay with this many strays, in feed order. */
async function barangayOfStrays(count: number) {
  const place = freshPlace();
  const photoKeys = [await carer.upload()];
  const dogs = await times(count, (index) =>
    carer.tag({ ...place, photoKeys, at: ago(DAY_MS + index * MINUTE_MS) }),
  );
  return { place, dogs, path: `/dogs?barangay=${place.barangayCode}` };
}

describe('the feed', () => {
  it('leads with missing pets by when last seen, then strays by newest activity', async () => {
    const { place, dogs, path } = await barangayOfStrays(3);
    const recent = await carer.reportMissing({ ...place, lastSeenAt: ago(2 * DAY_MS) });
    const longGone = await carer.reportMissing({ ...place, lastSeenAt: ago(9 * DAY_MS) });
    await carer.log(dogs[2], 'feeding', { at: ago(HOUR_MS) });
    await carer.log(dogs[1], 'feeding', { at: ago(3 * DAY_MS) });

    const order = idsOf([recent, longGone, dogs[2], dogs[0], dogs[1]]);
    expect(idsOf(await nobody.list(path))).toEqual(order);
    expect(idsOf(await nobody.list('/dogs')).filter((id) => order.includes(id))).toEqual(order);

    await carer.tag(northOf(place, 600));
    expect(idsOf(await nobody.list(`/dogs?bbox=${streetAround(place)}`))).toEqual(order);
  });

  it('takes a blank parameter for one that was left out', async () => {
    await barangayOfStrays(1);
    expect(await nobody.get('/dogs?barangay=&bbox=&page=&followed=%20')).toEqual(
      await nobody.get('/dogs'),
    );
  });

  it('gives each of 25 dogs once, though another is tagged between pages', async () => {
    const { place, dogs, path } = await barangayOfStrays(25);
    const first = await nobody.get(path);
    await carer.tag(place);
    const rest = await nobody.list(path, first.next);

    expect(first.items).toHaveLength(20);
    expect(idsOf([...first.items, ...rest])).toEqual(idsOf(dogs));
  });

  it('does not repeat a dog that sank between pages, when its feeding was undone', async () => {
    const { dogs, path } = await barangayOfStrays(22);
    const feeding = await carer.log(dogs[21], 'feeding');
    const first = await nobody.get(path);
    await carer.delete(`/activities/${feeding.id}`);

    expect(idsOf(await nobody.list(path, first.next))).toEqual(idsOf(dogs.slice(19, 21)));
    expect(idsOf(await nobody.list(path))).toEqual(idsOf(dogs));
  });

  it('pages from missing pets into strays, through ties, and past a pet found meanwhile', async () => {
    const { place, dogs, path } = await barangayOfStrays(2);
    const lastSeenAt = ago(HOUR_MS);
    const pets = await times(21, () => carer.reportMissing({ ...place, lastSeenAt }));
    const first = await nobody.get(path);
    await carer.post(`/dogs/${first.items[0].id}/found`);

    const all = idsOf([...first.items, ...(await nobody.list(path, first.next))]);
    expect(all).toEqual([...idsOf(pets).sort().reverse(), ...idsOf(dogs)]);
  });

  it('has numbered pages too, and no next after a last page that is full', async () => {
    const { dogs, path } = await barangayOfStrays(40);
    const second = await nobody.get(`${path}&page=2`);
    expect([idsOf(second.items), second.next]).toEqual([idsOf(dogs.slice(20)), null]);
    expect(await nobody.get(`${path}&page=500`)).toEqual({ items: [], next: null });
  });

  it('counts missing pets toward a numbered page', async () => {
    const { place, dogs, path } = await barangayOfStrays(20);
    await times(3, () => carer.reportMissing(place));
    expect(idsOf((await nobody.get(`${path}&page=2`)).items)).toEqual(idsOf(dogs.slice(17)));
  });

  it('keeps its order inside a bbox that holds thousands of dogs', async () => {
    const newestFirst = await server.ctx.db.column(sql`
      insert into dogs (id, kind, created_at, photo_keys, lat, lng, barangay_code, last_activity_at)
      select gen_random_uuid(), 'stray', at, '{}', 7.07, 125.6, ${freshPlace().barangayCode}, at
      from generate_series('2020-01-04'::timestamptz, '2020-01-01', '-1 minute') at
      returning id`);
    await server.jobs.runDue();
    const path = '/dogs?bbox=125,7,126,8';
    const first = await nobody.get(path);
    const second = await nobody.get(`${path}&after=${first.next}`);
    expect(idsOf([...first.items, ...second.items])).toEqual(newestFirst.slice(0, 40));
  });

  it.each(['page=0', 'page=501', 'after=nonsense', 'barangay=Poblacion'])(
    'refuses %s',
    async (query) => {
      await expect(nobody.get(`/dogs?${query}`)).rejects.toThrow(
        `422 invalid: ${query.split('=')[0]}`,
      );
    },
  );
});
