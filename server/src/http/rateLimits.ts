import rateLimit from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';

import { HOUR_MS, MINUTE_MS } from '@kapitaso/contract/limits';

import type { Limits } from '../limits';
import { Refusal } from '../refusal';
import type { Api } from './api';

export type Budget = 'requests' | 'signUps' | 'reads' | 'writes' | 'uploads';

type Limiter = ReturnType<Api['createRateLimit']>;

const REMEMBERED_CLIENTS = 20_000;

/** Gives a function that counts a request against a budget, and refuses it once that is spent. */
export async function createBudgets(
  app: Api,
  limits: Limits,
): Promise<(budget: Budget, request: FastifyRequest) => Promise<void>> {
  await app.register(rateLimit, { global: false });

  const shared = { cache: REMEMBERED_CLIENTS };
  const byIp = (max: number, timeWindow: number): Limiter =>
    app.createRateLimit({ ...shared, max, timeWindow });
  const byUser = (max: number, timeWindow: number): Limiter =>
    app.createRateLimit({
      ...shared,
      max,
      timeWindow,
      keyGenerator: ({ caller }) => caller?.id ?? '',
    });

  const limiters: Record<Budget, Limiter> = {
    requests: byIp(limits.ipRequestsPerMinute, MINUTE_MS),
    signUps: byIp(limits.ipSignUpsPerHour, HOUR_MS),
    reads: byUser(limits.userReadsPerMinute, MINUTE_MS),
    writes: byUser(limits.userWritesPerMinute, MINUTE_MS),
    uploads: byUser(limits.userUploadsPerHour, HOUR_MS),
  };

  return async (budget, request) => {
    const verdict = await limiters[budget](request);
    if (!verdict.isAllowed && verdict.isExceeded) {
      throw new Refusal('tooManyRequests').retryAfter(verdict.ttl);
    }
  };
}
