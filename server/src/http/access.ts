import type { FastifyRequest, FastifySchema } from 'fastify';

import type { ErrorCode } from '@kapitaso/contract/errors';

import type { Caller } from '../accounts/callers';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import type { Api } from './api';
import { createBudgets, type Budget } from './rateLimits';

/** Who may call a route. Whether a record is the caller's own is for its feature's rules to say. */
export const ACCESS_RULES = {
  public: 'Anybody, with or without a token',
  session: "Any valid token, a banned user's too",
  contributor: 'Anybody with a token who is not banned',
  signedIn: 'A signed-in user who is not banned',
  moderator: 'A moderator',
};

export type Access = keyof typeof ACCESS_RULES;

export interface GuardedRoute {
  method: string;
  url: string;
  access: Access;
  schema?: FastifySchema;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
    /** A tighter rate limit, on top of those that every route has. */
    budget?: Extract<Budget, 'signUps' | 'uploads'>;
  }
  interface FastifyRequest {
    caller: Caller | null;
  }
}

function objectionTo(caller: Caller | null, access: Access): ErrorCode | null {
  if (access === 'public') return null;
  if (!caller) return 'unauthorized';
  if (access === 'session') return null;
  if (caller.isBanned) return 'banned';
  if (access === 'signedIn' && caller.isAnonymous) return 'signInRequired';
  if (access === 'moderator' && !caller.isModerator) return 'forbidden';
  return null;
}

/** The caller of a route that is not public. */
export function callerOf({ caller }: Pick<FastifyRequest, 'caller'>): Caller {
  if (!caller) throw new Refusal('unauthorized');
  return caller;
}

/**
 * Applies rate limits and access rules before any body is read. A route that declares no rule
 * stops the start. The list that is returned grows as routes are added.
 */
export async function guardRoutes(app: Api, ctx: Context): Promise<GuardedRoute[]> {
  const spend = await createBudgets(app, ctx.limits);
  const routes: GuardedRoute[] = [];

  app.addHook('onRoute', ({ method, url, config, schema }) => {
    if (!config?.access) throw new Error(`${method} ${url} declares no access rule.`);
    routes.push({ method: String(method), url, access: config.access, schema });
  });

  app.decorateRequest('caller', null);
  app.addHook('onRequest', async (request, reply) => {
    // Only the handler of unknown addresses has no rule.
    const { access = 'public', budget } = request.routeOptions.config;
    const { authorization } = request.headers;
    await spend('requests', request);

    if (authorization) {
      request.caller = await ctx.callers.identify(authorization.replace(/^Bearer +/i, ''));
      if (!request.caller) throw new Refusal('unauthorized');
      reply.header('cache-control', 'private, no-store');
      await spend(['GET', 'HEAD'].includes(request.method) ? 'reads' : 'writes', request);
    }

    const objection = objectionTo(request.caller, access);
    if (objection) throw new Refusal(objection);
    if (budget) await spend(budget, request);
  });

  return routes;
}
