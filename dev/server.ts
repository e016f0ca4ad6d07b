import { fileURLToPath } from 'node:url';

import { buildServer, type Server, type ServerParts } from '@kapitaso/server/app';
import { openDatabase } from '@kapitaso/server/db/database';
import { PRODUCTION_LIMITS, type Limits } from '@kapitaso/server/limits';
import type { Mail } from '@kapitaso/server/mail/mailer';
import { openDiskPhotoStore } from '@kapitaso/server/media/photoStore';

import { RecordingMailer } from '../test/support/recordingMailer';
import { RecordingPushSender } from '../test/support/recordingPushSender';
import { MovableClock } from './movableClock';
import { reservePort } from './network';
import { devRoutes, redirectToExpo } from './routes';

export interface DevServerOptions extends Pick<ServerParts, 'webDir' | 'logLevel' | 'logStream'> {
  databaseUrl: string;
  connections?: number;
  mediaDir: string;
  host: string;
  /** 0 takes a free one. */
  port: number;
  publicUrl?: string;
  /** Where /app/ leads when there is no `webDir`. */
  expoPort?: number;
  mapTileUrl?: string;
  mapTileCredit?: string;
  limits?: Partial<Limits>;
  onMail?: (mail: Mail) => void;
}

export interface DevServer extends Server {
  url: string;
  mailbox: RecordingMailer;
  pushes: RecordingPushSender;
  clock: MovableClock;
  /** Moves the clock ahead, and runs whatever falls due. */
  advance(ms: number): Promise<void>;
  stop(): Promise<void>;
}

const PAINTER = fileURLToPath(new URL('../server/src/pages/pictures/painter.ts', import.meta.url));

const UNREACHABLE = 1e9;

/** High enough for load tests. The product's own rules, such as five tags a day, still hold. */
const DEV_LIMITS: Limits = {
  ...PRODUCTION_LIMITS,
  ipRequestsPerMinute: UNREACHABLE,
  ipSignUpsPerHour: UNREACHABLE,
  ipSockets: UNREACHABLE,
  userReadsPerMinute: UNREACHABLE,
  userWritesPerMinute: UNREACHABLE,
  userUploadsPerHour: UNREACHABLE,
  mailsToOneAddressPerHour: UNREACHABLE,
};

/** The real server, listening, with stand-ins for mail, push and time, and with the /dev routes. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { host, webDir, expoPort, logLevel, logStream } = options;
  const { port, release } = await reservePort(options.port, host, 'PORT');
  const url = `http://${host === '0.0.0.0' ? 'localhost' : host}:${port}`;

  const database = openDatabase(options.databaseUrl, options.connections);
  await database.migrate();

  const mailbox = new RecordingMailer(options.onMail);
  const pushes = new RecordingPushSender();
  const clock = new MovableClock();
  const server = await buildServer({
    database,
    clock,
    mailer: mailbox,
    push: pushes,
    photos: await openDiskPhotoStore(options.mediaDir),
    limits: { ...DEV_LIMITS, ...options.limits },
    site: {
      publicUrl: options.publicUrl ?? url,
      mapTileUrl: options.mapTileUrl ?? null,
      mapTileCredit: options.mapTileCredit ?? null,
      pushEnabled: false,
      supportEmail: 'support@kapitaso.test',
    },
    painterArguments: ['--import', 'tsx', PAINTER],
    webDir,
    logLevel,
    logStream,
  });

  const dev: DevServer = {
    ...server,
    url,
    mailbox,
    pushes,
    clock,
    async advance(ms) {
      // What is due already goes out first, as it would have in the time skipped.
      await server.jobs.runDue();
      clock.aheadMs += ms;
      await server.jobs.runDue();
    },
    async stop() {
      await server.app.close();
      await database.close();
    },
  };
  // The app reads the server's time from this header, which Node would take from the system.
  server.app.server.prependListener('request', (_request, response) => {
    if (clock.aheadMs !== 0) response.setHeader('date', clock.now().toUTCString());
  });
  devRoutes(dev);
  if (expoPort && !webDir) redirectToExpo(server.app, expoPort);

  await server.app.ready();
  await release();
  await server.app.listen({ port, host });
  return dev;
}
