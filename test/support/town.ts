import { afterAll } from 'vitest';

import type { DevServerOptions } from '../../dev/server';
import { Person } from './person';
import { startTestServer } from './server';

/** A server for one test file, and the people to use it with. Await it at the top of the file. */
export async function openTown(options?: Partial<DevServerOptions>) {
  const server = await startTestServer(options);
  afterAll(server.stop);

  const passerBy = () => Person.anonymous(server);
  return {
    server,
    nobody: new Person(server),
    passerBy,
    passersBy: (count: number) => times(count, passerBy),
    member: () => Person.signedIn(server),
    moderator: () => Person.signedIn(server, 'moderator'),
    /** A time this long ago by the server's clock. */
    ago: (ms: number) => new Date(server.clock.now().getTime() - ms).toISOString(),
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
