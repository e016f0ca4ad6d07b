import { extname, resolve } from 'node:path';

import fastifyStatic from '@fastify/static';

import type { Api } from './api';

// Expo puts a hash of the content in the name of every script and asset.
const HASHED_NAME = /[.-][0-9a-f]{32}\b/;

/** Serves the browser build under /app/. A path that names no file is one of the app's screens. */
export function serveWebApp(app: Api, folder: string): void {
  const route = { config: { access: 'public' }, schema: { hide: true } } as const;

  app.register(async (scope) => {
    await scope.register(fastifyStatic, {
      root: resolve(folder),
      serve: false,
      preCompressed: true,
      cacheControl: false,
    });

    for (const url of ['/', '/app']) scope.get(url, route, (_, reply) => reply.redirect('/app/'));

    scope.get<{ Params: { '*': string } }>('/app/*', route, ({ params }, reply) => {
      const file = extname(params['*']) ? params['*'] : 'index.html';
      const caching = HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache';
      return reply.header('cache-control', caching).sendFile(file);
    });
  });
}
