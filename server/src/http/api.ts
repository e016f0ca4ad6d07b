import type { IncomingMessage, Server, ServerResponse } from 'node:http';

import compress from '@fastify/compress';
import cors from '@fastify/cors';
import websocket from '@fastify/websocket';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { DAY_MS, MINUTE_MS, SECOND_MS } from '@kapitaso/contract/limits';
import type { ServerInfo } from '@kapitaso/contract/serverInfo';

import { errorPageSender } from '../pages/sendPage';
import { Refusal } from '../refusal';
import { refusalOfInput, sendError } from './errors';
import { loggerOptions, type LogOptions } from './logging';
import { securityHeaders } from './securityHeaders';

export type Api = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export interface HttpOptions extends LogOptions {
  /** The proxies whose word on a client's address is taken. */
  trustProxy?: string[];
  shutdownGraceMs?: number;
}

/** The reply schema of a route that has nothing to say. */
export const NO_CONTENT = { 204: z.void() };

const LARGEST_BODY_BYTES = 64 * 1024;
const LARGEST_SOCKET_MESSAGE_BYTES = 8 * 1024;

/** `?barangay=&page=` asks for the same as no query at all. */
function withoutBlanks(query: object): object {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => String(value).trim()));
}

function checkWithZod(app: Api): void {
  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (input) => {
    const parsed = schema.safeParse(httpPart === 'querystring' ? withoutBlanks(input) : input);
    if (parsed.success) return { value: parsed.data };
    // Nothing lives at an address that is not well formed.
    return {
      error: httpPart === 'params' ? new Refusal('notFound') : refusalOfInput(parsed.error),
    };
  });
  // Parsing a reply drops every field that its schema does not name.
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    let compiled: z.ZodType | undefined;
    return (reply) => JSON.stringify((compiled ??= z.compile(schema)).parse(reply));
  });
}

/** A route that declares one reply answers with its status, so no handler has to repeat it. */
function answerAsDeclared(app: Api): void {
  app.addHook('onRoute', (route) => {
    const [status, ...others] = Object.keys(route.schema?.response ?? {}).map(Number);
    if (!status || status === 200 || others.length > 0) return;
    const { handler } = route;
    route.handler = function (request, reply) {
      return handler.call(this, request, reply.code(status));
    };
  });
}

/** HTTP clients name a content type even when they send nothing, which Fastify would refuse. */
function acceptEmptyBodies(app: Api): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null) : parseJson(request, body, done)),
  );
  app.addContentTypeParser<Buffer>('*', { parseAs: 'buffer' }, (_request, body, done) =>
    done(body.length === 0 ? null : new Refusal('invalid', 'This content type is not accepted.')),
  );
}

/** At a shutdown, each connection ends with its request. One that has stalled is not waited for. */
function hangUpWhenClosing(app: Api, graceMs = 20 * SECOND_MS): void {
  app.addHook('preClose', async () => {
    if (!app.server.listening) return;
    const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
    const deadline = setTimeout(() => app.server.closeAllConnections(), graceMs);
    app.server.once('close', () => [sweep, deadline].forEach(clearTimeout));
  });
}

/** A Fastify instance with what every route shares, and no routes yet. */
export async function createApi(site: ServerInfo, options: HttpOptions): Promise<Api> {
  const app = Fastify({
    logger: loggerOptions(options),
    trustProxy: options.trustProxy,
    bodyLimit: LARGEST_BODY_BYTES,
    // Long enough for a photo on a weak signal.
    requestTimeout: 5 * MINUTE_MS,
    // Fastify's own 503 is not in our error format; a request that is already here is answered.
    return503OnClosing: false,
    frameworkErrors: (_error, request, reply) => {
      const send = request.url.startsWith('/d/') ? errorPageSender(site) : sendError;
      send(new Refusal('notFound'), request, reply);
    },
  }).withTypeProvider<ZodTypeProvider>();

  checkWithZod(app);
  answerAsDeclared(app);
  acceptEmptyBodies(app);
  hangUpWhenClosing(app, options.shutdownGraceMs);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(new Refusal('notFound'), request, reply));

  await app.register(websocket, {
    options: { maxPayload: LARGEST_SOCKET_MESSAGE_BYTES },
    errorHandler: (error, _socket, { log }) => log.info({ err: error }, 'A socket was broken off'),
    // A phone with no signal would hold up a shutdown that waited for its goodbye.
    preClose: async () => app.websocketServer.clients.forEach((socket) => socket.terminate()),
  });
  const safeguards = securityHeaders(site);
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(safeguards);
    done();
  });
  // Any origin may call: a token travels in a header, so no browser sends one unasked.
  await app.register(cors, {
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['Retry-After', 'Date'],
    maxAge: DAY_MS / SECOND_MS,
  });
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    globalDecompression: false,
    // For a page of cards, a stream and another thread cost more than the compressing.
    syncThreshold: 32 * 1024,
  });
  return app;
}
