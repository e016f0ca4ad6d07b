import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';

import { buildServer, type ServerParts } from '@kapitaso/server/app';
import { openDatabase } from '@kapitaso/server/db/database';
import type { GuardedRoute } from '@kapitaso/server/http/access';
import { PRODUCTION_LIMITS } from '@kapitaso/server/limits';

import manifest from '../../package.json';
import { describeRoute, nameRecords } from './describeRoute';

/** The server is never started, so it needs none of its adapters. */
export async function listRoutes(): Promise<GuardedRoute[]> {
  const parts = {
    database: openDatabase(''),
    limits: PRODUCTION_LIMITS,
    site: { publicUrl: 'https://kapitaso.example' },
    webDir: import.meta.dirname,
  };
  const { app, routes } = await buildServer(parts as ServerParts);
  await app.after();
  return routes.filter(({ method }) => method !== 'HEAD');
}

/**
 * The library adds a "DogInput" beside each "Dog", though no request takes a whole record, and
 * forbids unknown fields in replies, though a later release may add some.
 */
function leaveOutExtras(key: string, value: unknown): unknown {
  return /^([A-Z]\w+Input|additionalProperties)$/.test(key) ? undefined : value;
}

/** The text of docs/openapi.json, from the very schemas that check requests and replies. */
export async function describeApi(): Promise<string> {
  nameRecords();
  const outline = Fastify()
    .setValidatorCompiler(validatorCompiler)
    .setSerializerCompiler(serializerCompiler);
  await outline.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Kapitaso',
        version: manifest.version,
        description: 'docs/api.md has the conventions, the error codes, the limits and the socket.',
      },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });

  for (const route of await listRoutes()) {
    const { method, url, schema } = route;
    if (schema?.hide) continue;
    outline.route({ method, url, schema: describeRoute(route), handler: () => undefined });
  }
  await outline.ready();

  return `${JSON.stringify(outline.swagger(), leaveOutExtras, 2)}\n`;
}
