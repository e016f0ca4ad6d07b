import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo, Server } from 'node:net';
import { json, text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

import type { Json } from './person';

// The servers that an operator brings, each on a free local port until its test ends.

async function hostOf(listener: Server) {
  await once(listener, 'listening');
  return `127.0.0.1:${(listener.address() as AddressInfo).port}`;
}

function fromQuotedPrintable(message: string) {
  return message.replaceAll('=\r\n', '').replaceAll('=3D', '=').replaceAll('\r\n', '\n');
}

export async function startSmtpServer() {
  const state = { url: '', isDown: false, received: [] as { to: string[]; message: string }[] };
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onConnect: (_session, done) => done(state.isDown ? new Error('Try again later') : null),
    onAuth: ({ password }, _session, done) =>
      done(password === 'p@ss' ? null : new Error('Wrong password'), { user: 'app' }),
    async onData(stream, { envelope }, done) {
      const message = fromQuotedPrintable(await text(stream));
      state.received.push({ to: envelope.rcptTo.map(({ address }) => address), message });
      done();
    },
  });
  // A sender that is killed resets its connection.
  smtp.on('error', () => undefined);
  state.url = `smtp://app:p%40ss@${await hostOf(smtp.listen(0, '127.0.0.1'))}`;
  onTestFinished(() => smtp.close());
  return state;
}

/** Speaks as much of gorush's protocol as the relay uses. */
export async function startPushServer() {
  const state = { url: '', status: 200, logs: [] as object[], requests: [] as Json[] };
  const http = createServer(async (request, response) => {
    if (state.status !== 200) return void response.writeHead(state.status).end();
    state.requests.push({ url: request.url, ...((await json(request)) as object) });
    response.end(JSON.stringify({ counts: 1, logs: state.logs }));
  });
  state.url = `http://${await hostOf(http.listen(0, '127.0.0.1'))}`;
  onTestFinished(() => void http.close());
  return state;
}
