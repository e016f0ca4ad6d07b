import { fileURLToPath } from 'node:url';

import fastifyStatic from '@fastify/static';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { accountSchema, sessionSchema } from '@kapitaso/contract/accounts';
import { DAY_MS } from '@kapitaso/contract/limits';
import type { Api } from '@kapitaso/server/http/api';
import { Refusal } from '@kapitaso/server/refusal';

import { mailTestLink, signInNewAccount, TEST_LOGINS } from './logins';
import { devPage } from './page';
import type { DevServer } from './server';
import { devTiles } from './tiles/plugin';

const LOOPBACK = /^(localhost|(::ffff:)?127(\.\d+){3}|\[?::1\]?)$/;

// No CORS, so that no web page that the developer has open can read the mailbox.
const config = { access: 'public', cors: false } as const;

const advanceSchema = z.object({
  advanceMs: z.coerce
    .number()
    .int()
    .min(0)
    .max(36_500 * DAY_MS),
});
const indexSchema = z.object({ index: z.coerce.number().int() });

async function requireLoopback({
  socket,
  hostname,
  headers,
  method,
}: FastifyRequest): Promise<void> {
  const isLocal = LOOPBACK.test(socket.remoteAddress ?? '') && LOOPBACK.test(hostname);
  const isForeignPost = method === 'POST' && headers['sec-fetch-site'] === 'cross-site';
  if (!isLocal || isForeignPost) throw new Refusal('notFound');
}

function itemAt<Item>(items: Item[], index: number): Item {
  const item = items[index];
  if (!item) throw new Refusal('notFound');
  return item;
}

function apiRoutes(app: Api, dev: DevServer): void {
  app.get('/dev/mail', { config }, async () => {
    await dev.jobs.runDue();
    return { items: dev.mailbox.sent.map(({ to, subject, text }) => ({ to, subject, text })) };
  });

  app.get('/dev/pushes', { config }, async () => {
    await dev.jobs.runDue();
    return { items: dev.pushes.sent };
  });

  app.post('/dev/clock', { config, schema: { body: advanceSchema } }, async ({ body }) => {
    await dev.advance(body.advanceMs);
    return { now: dev.clock.now() };
  });

  app.post('/dev/login', {
    config,
    schema: {
      body: z.object({ role: accountSchema.shape.role.default('user') }),
      response: { 200: sessionSchema },
    },
    handler: ({ body }) => signInNewAccount(dev, body.role),
  });
}

/** The page has no script: each of its buttons is a link or an empty form. */
async function pageRoutes(app: Api, dev: DevServer): Promise<void> {
  const root = ['assets', '../mobile/assets'].map((folder) =>
    fileURLToPath(new URL(folder, import.meta.url)),
  );
  await app.register(fastifyStatic, { root, serve: false });
  app.get<{ Params: { '*': string } }>('/dev/assets/*', { config }, ({ params }, reply) =>
    reply.sendFile(params['*']),
  );

  app.get('/dev', { config }, async (_request, reply) => {
    await dev.jobs.runDue();
    return reply.type('text/html; charset=utf-8').send(devPage(dev).text);
  });

  app.get(
    '/dev/mail/:index',
    { config, schema: { params: indexSchema } },
    async ({ params }, reply) =>
      reply.type('text/html; charset=utf-8').send(itemAt(dev.mailbox.sent, params.index).html),
  );

  app.post(
    '/dev/clock/:advanceMs',
    { config, schema: { params: advanceSchema } },
    async ({ params }, reply) => {
      await dev.advance(params.advanceMs);
      return reply.redirect('/dev', 303);
    },
  );

  app.get(
    '/dev/login/:index',
    { config, schema: { params: indexSchema } },
    async ({ params }, reply) => {
      const { token } = await mailTestLink(dev, itemAt(TEST_LOGINS, params.index));
      return reply.redirect(`/app/verify?token=${token}`);
    },
  );
}

export function devRoutes(dev: DevServer): void {
  dev.app.register(async (scope: Api) => {
    scope.addHook('onRequest', requireLoopback);
    apiRoutes(scope, dev);
    await pageRoutes(scope, dev);
    await scope.register(devTiles);
  });
}

/** Sends /app/PATH to /PATH on Expo's dev server, so that mailed and shared links work. */
export function redirectToExpo(app: Api, expoPort: number): void {
  for (const path of ['/', '/app', '/app/*']) {
    app.get(path, { config }, ({ hostname, url }, reply) =>
      reply.redirect(`http://${hostname}:${expoPort}${url.replace(/^\/app\/?/, '/')}`),
    );
  }
}
