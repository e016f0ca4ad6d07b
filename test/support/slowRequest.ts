import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

import type { Person } from './person';

/** A POST whose headers the server has taken, and whose body is still to come. */
export async function beginPost({ server, session }: Person, path: string, headers = {}) {
  const sending = request(server.url + path, {
    method: 'POST',
    headers: {
      expect: '100-continue',
      authorization: `Bearer ${session?.token}`,
      'content-type': 'application/json',
      ...headers,
    },
  });
  const outcome = once(sending, 'response').then(
    async ([response]) => ({ status: response.statusCode, body: await json(response) }),
    ({ code }) => ({ code }),
  );
  onTestFinished(() => void sending.destroy());
  await once(sending, 'continue');
  return { outcome, finish: (body: object) => sending.end(JSON.stringify(body)) };
}
