import { STATUS_CODES } from 'node:http';

import type { FastifySchema } from 'fastify';
import { z } from 'zod';

import { accountSchema, sessionSchema } from '@kapitaso/contract/accounts';
import { activitySchema } from '@kapitaso/contract/activity';
import { dogSchema, nearbyDogSchema, profileSchema } from '@kapitaso/contract/dogs';
import { ERROR_STATUS } from '@kapitaso/contract/errors';
import {
  fullMemorialSchema,
  memorialSchema,
  remembranceSchema,
} from '@kapitaso/contract/memorials';
import { alertSchema } from '@kapitaso/contract/notifications';
import { barangaySchema } from '@kapitaso/contract/places';
import { pollSchema } from '@kapitaso/contract/polls';
import { ACCESS_RULES, type GuardedRoute } from '@kapitaso/server/http/access';

const RECORDS = {
  Account: accountSchema,
  Activity: activitySchema,
  Alert: alertSchema,
  Barangay: barangaySchema,
  Dog: dogSchema,
  Error: z.object({ code: z.enum(Object.keys(ERROR_STATUS)), message: z.string() }),
  FullMemorial: fullMemorialSchema,
  Memorial: memorialSchema,
  NearbyDog: nearbyDogSchema,
  Poll: pollSchema,
  Profile: profileSchema,
  Remembrance: remembranceSchema,
  Session: sessionSchema,
};

/** A named record is described once, and referred to from each route that gives it. */
export function nameRecords(): void {
  for (const [id, schema] of Object.entries(RECORDS)) z.globalRegistry.add(schema, { id });
}

function describeReply(
  description: string | undefined,
  schema: z.ZodType,
  types: readonly string[] = ['application/json'],
): object {
  if (schema instanceof z.ZodVoid) return z.null().meta({ description });
  return { description, content: Object.fromEntries(types.map((type) => [type, { schema }])) };
}

export function describeRoute({ url, access, schema = {} }: GuardedRoute): FastifySchema {
  const replies = Object.entries(schema.response ?? { 200: z.unknown() }).map(([status, reply]) => [
    status,
    describeReply(STATUS_CODES[status], reply as z.ZodType, schema.produces),
  ]);
  const refusal = url.startsWith('/d/')
    ? describeReply('A page that says why not', z.string(), ['text/html'])
    : describeReply('Refused', RECORDS.Error);

  return {
    ...schema,
    // An upload is read as a stream, so its route has no schema of its own for it.
    ...(schema.consumes && { body: z.object({ photo: z.file().mime('image/jpeg') }) }),
    description: `Access: ${ACCESS_RULES[access]}.`,
    'x-access': access,
    security: access === 'public' ? [{}, { token: [] }] : [{ token: [] }],
    response: { ...Object.fromEntries(replies), default: refusal },
  } as FastifySchema;
}
