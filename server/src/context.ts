import type { FastifyBaseLogger } from 'fastify';

import type { ServerInfo } from '@kapitaso/contract/serverInfo';

import type { Callers } from './accounts/callers';
import type { Clock } from './clock';
import type { Db } from './db/database';
import type { Listener } from './db/listener';
import type { JobName } from './jobs/schedule';
import type { Limits } from './limits';
import type { Mailer } from './mail/mailer';
import type { PhotoStore } from './media/photoStore';
import type { PushSender } from './notifications/pushSender';
import type { PhoneApps } from './pages/appLinks';
import type { Broadcast } from './realtime/broadcasts';

/** What an entry point chooses. */
export interface Adapters {
  clock: Clock;
  mailer: Mailer;
  /** Without one, alerts reach the inbox and the socket only. */
  push: PushSender | null;
  photos: PhotoStore;
  limits: Limits;
  site: ServerInfo;
  phoneApps?: PhoneApps;
  /** What Node needs to run pages/pictures/painter, from its source or from the build. */
  painterArguments: string[];
}

/** Everything that rules work with. Routes pass it on; queries take its `db` alone. */
export interface Context extends Adapters {
  db: Db;
  log: FastifyBaseLogger;
  callers: Callers;
  listener: Listener;
  broadcast(broadcast: Broadcast): void;
  /** Runs a job now, where waiting for its next turn would be felt. */
  nudge(job: JobName): void;
}

/** Runs `work` with a context whose `db` is one transaction. */
export function transact<Result>(
  ctx: Context,
  work: (tx: Context) => Promise<Result>,
): Promise<Result> {
  return ctx.db.transaction((db) => work({ ...ctx, db }));
}
