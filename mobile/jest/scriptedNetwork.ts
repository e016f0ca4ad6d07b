// A network on which the test says when and how each request ends, for races and fake clocks that
// real sockets cannot stage. Import it first.
import { network } from './network';

import { Refusal } from '@/domain/failures';

/** Given a GET's path. It resolves to the reply's body, and any error but a Refusal cuts the line. */
export const read = jest.fn();
/** The same for every other request, given its method, path and body. */
export const write = jest.fn();

network.carry = async ({ method, path, body }) => {
  try {
    const reply = await (method === 'GET'
      ? read(path)
      : write(method, path, body && JSON.parse(body)));
    return { status: reply ? 200 : 204, headers: {}, text: JSON.stringify(reply) ?? '' };
  } catch (error) {
    if (!(error instanceof Refusal)) throw new Error('The line was cut.');
    const { status, code, message } = error;
    return { status, headers: {}, text: JSON.stringify({ code, message }) };
  }
};
