import type { FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';
import type { ZodError } from 'zod';

import { ERROR_STATUS, type ErrorReply } from '@kapitaso/contract/errors';
import { SECOND_MS } from '@kapitaso/contract/limits';

import { DatabaseUnavailable } from '../db/pool';
import { Refusal } from '../refusal';

type Failure = Error & { code?: string; statusCode?: number };

// The file system's two ways to say so, and PostgreSQL's.
const DISK_FULL = ['ENOSPC', 'EDQUOT', '53100'];
const POINTS_AT_A_USER = /_(user_id|by)_fkey$/;

export function refusalOfInput({ issues }: ZodError): Refusal {
  const problems = issues
    .slice(0, 5)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message));
  return new Refusal('invalid', problems.join('; '));
}

export function toRefusal(error: Failure): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof DatabaseUnavailable) return new Refusal('unavailable');
  if (DISK_FULL.includes(error.code ?? '')) return new Refusal('storageFull');
  if (error instanceof pg.DatabaseError && error.constraint) {
    if (error.constraint === 'one_open_report_a_pet') return new Refusal('alreadyMissing');
    // The caller's account was deleted or merged while this write was under way.
    if (POINTS_AT_A_USER.test(error.constraint)) return new Refusal('unauthorized');
  }

  const status = error.statusCode ?? 500;
  if (status === 413) return new Refusal('tooLarge');
  if (status === 403 || status === 404) return new Refusal('notFound');
  return status < 500 ? new Refusal('invalid', error.message) : new Refusal('serverError');
}

/** Logs the error and sets the reply's status and headers. The body is the caller's to send. */
export function startErrorReply(
  error: Failure,
  request: FastifyRequest,
  reply: FastifyReply,
): ErrorReply {
  const { code, message, retryAfterMs } = toRefusal(error);
  const status = ERROR_STATUS[code];
  if (status >= 500) request.log.error({ req: request, err: error }, 'A request failed');
  if (retryAfterMs !== undefined) {
    reply.header('retry-after', Math.max(1, Math.ceil(retryAfterMs / SECOND_MS)));
  }
  reply.code(status).header('cache-control', 'no-store');
  return { code, message };
}

/** The API's one error handler. */
export function sendError(error: Failure, request: FastifyRequest, reply: FastifyReply): void {
  reply.type('application/json').send(startErrorReply(error, request, reply));
}
