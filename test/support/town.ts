import { afterAll, onTestFinished } from 'vitest';

import type { Dog } from '@kapitaso/contract/dogs';

import type { DevServerOptions } from '../../dev/server';
import { Person } from './person';
import { streetAround } from './places';
import { startTestServer } from './server';

/** A server for one test file, and the people to use it with. Await it at the top of the file. */
export async function openTown(options?: Partial<DevServerOptions>) {
  const server = await startTestServer(options);
  afterAll(server.stop);

  const nobody = new Person(server);
  const passerBy = () => Person.anonymous(server);
  return {
    server,
    nobody,
    passerBy,
    passersBy: (count: number) => times(count, passerBy),
    member: () => Person.signedIn(server),
    moderator: () => Person.signedIn(server, 'moderator'),
    /** A time this long ago by the server's clock. */
    ago: (ms: number) => new Date(server.clock.now().getTime() - ms).toISOString(),
    /** Moves the clock to the next time that Manila's calendar shows this "MM-DDTHH:MM". */
    moveToNext(dayAndTime: string) {
      const now = server.clock.now();
      const waits = [0, 1].map(
        (years) =>
          Date.parse(`${now.getUTCFullYear() + years}-${dayAndTime}+08:00`) - now.getTime(),
      );
      return server.advance(Math.min(...waits.filter((ms) => ms > 0)));
    },
    /** Which of the public lists hold this dog, around its pin. */
    async listingsOf(dog: Dog) {
      const lists = {
        feed: await nobody.list(`/dogs?barangay=${dog.barangayCode}`),
        map: (await nobody.get(`/map?bbox=${streetAround(dog)}`)).pins,
        nearby: (await nobody.get(`/dogs/nearby?lat=${dog.lat}&lng=${dog.lng}`)).items,
        alaala: (await nobody.list('/memorials')).map((memorial) => memorial.dog),
      };
      return Object.entries(lists).flatMap(([name, dogs]) =>
        idsOf(dogs).includes(dog.id) ? name : [],
      );
    },
    /** Every reply in which somebody with no token can learn of this dog. */
    publicViewOf(dog: Dog) {
      const paths = [
        ...['', '/activities', '/photos'].map((part) => `/dogs/${dog.id}${part}`),
        `/dogs?barangay=${dog.barangayCode}`,
        `/dogs/nearby?lat=${dog.lat}&lng=${dog.lng}`,
        `/map?bbox=${streetAround(dog)}`,
      ];
      return Promise.all(paths.map(nobody.get));
    },
    /** Another server on the same database, until the test ends. */
    async secondServer(itsOptions?: Partial<DevServerOptions>) {
      const { databaseUrl, mediaDir } = server;
      const other = await startTestServer({ databaseUrl, mediaDir, ...itsOptions });
      onTestFinished(other.stop);
      return other;
    },
    /** What has been pushed to somebody, once everything due has gone out. */
    async pushesTo(person: Person) {
      await server.jobs.runDue();
      return server.pushes.sent.filter(({ userId }) => userId === person.id);
    },
  };
}

/** Does something several times at once. */
export function times<Result>(count: number, act: (index: number) => Promise<Result>) {
  return Promise.all(Array.from({ length: count }, (_, index) => act(index)));
}

export function idsOf(records: { id: string }[]) {
  return records.map(({ id }) => id);
}
