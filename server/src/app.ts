import { createCallers } from './accounts/callers';
import { accountRoutes } from './accounts/routes';
import { signInRoutes } from './accounts/signInRoutes';
import { activityRoutes } from './activity/routes';
import type { Adapters, Context } from './context';
import type { Database } from './db/database';
import { Listener } from './db/listener';
import { dogRoutes } from './dogs/routes';
import { followRoutes } from './follows/routes';
import { guardRoutes, type GuardedRoute } from './http/access';
import { createApi, type Api, type HttpOptions } from './http/api';
import { statusRoutes } from './http/statusRoutes';
import { serveWebApp } from './http/webApp';
import { createJobRunner, type JobRunner } from './jobs/runner';
import { JOBS, type JobName } from './jobs/schedule';
import { mapRoutes } from './map/routes';
import { mediaRoutes } from './media/routes';
import { memorialRoutes } from './memorials/routes';
import { missingPetRoutes } from './missing/routes';
import { moderationRoutes } from './moderation/routes';
import { notificationRoutes } from './notifications/routes';
import { pageRoutes } from './pages/routes';
import { placeRoutes } from './places/routes';
import { pollRoutes } from './polls/routes';
import { createBroadcaster } from './realtime/broadcasts';
import { realtimeRoutes } from './realtime/routes';

/** Each runs in a scope of its own, so a plugin that one registers reaches no other. */
const FEATURES: ((app: Api, ctx: Context) => void | Promise<void>)[] = [
  statusRoutes,
  accountRoutes,
  signInRoutes,
  notificationRoutes,
  mediaRoutes,
  placeRoutes,
  dogRoutes,
  activityRoutes,
  missingPetRoutes,
  pollRoutes,
  followRoutes,
  mapRoutes,
  memorialRoutes,
  moderationRoutes,
  realtimeRoutes,
  pageRoutes,
];

export interface ServerParts extends Adapters, HttpOptions {
  /** Migrated already. Whoever opened it closes it, after the app. */
  database: Database;
  /** A browser build, to serve under /app/. */
  webDir?: string;
}

export interface Server {
  app: Api;
  ctx: Context;
  jobs: JobRunner<JobName>;
  /** Every route with its access rule; complete once the app is ready. */
  routes: GuardedRoute[];
}

/** Builds the server from what it is handed. The caller may add routes, and then listens. */
export async function buildServer(parts: ServerParts): Promise<Server> {
  const { database, clock, mailer, push, photos, limits, site, phoneApps, painterArguments } =
    parts;
  const app = await createApi(site, parts);
  const listener = new Listener(database.url, app.log);
  const broadcaster = createBroadcaster(database, app.log);

  const ctx: Context = {
    clock,
    mailer,
    push,
    photos,
    limits,
    site,
    phoneApps,
    painterArguments,
    db: database,
    log: app.log,
    callers: createCallers(database, listener),
    listener,
    broadcast: broadcaster.send,
    nudge: (job) => jobs.nudge(job),
  };
  const jobs = createJobRunner(JOBS, ctx);

  const routes = await guardRoutes(app, ctx);
  for (const feature of FEATURES) app.register(async (scope: Api) => feature(scope, ctx));
  if (parts.webDir) serveWebApp(app, parts.webDir);

  app.addHook('onReady', async () => {
    await listener.start();
    jobs.start();
  });
  app.addHook('onClose', async () => {
    await jobs.stop();
    await broadcaster.stop();
    await listener.stop();
  });

  return { app, ctx, jobs, routes };
}
