import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import type { Mail } from '@kapitaso/server/mail/mailer';
import { exitWith, readSettings, settingsSchema } from '@kapitaso/server/settings';

import { readSignIn } from '../test/support/recordingMailer';
import { prepareDemo } from './demo/prepare';
import { createDatabaseIfMissing, devDatabaseUrl } from './postgres';
import { startDevServer, type DevServer } from './server';
import { devTileSettings } from './tiles/plugin';

const { shape } = settingsSchema;

const devSettingsSchema = settingsSchema
  .pick({ DATABASE_CONNECTIONS: true, MAP_TILE_URL: true, MAP_TILE_CREDIT: true, LOG_LEVEL: true })
  .extend({
    DATABASE_URL: shape.DATABASE_URL.default(devDatabaseUrl),
    PORT: shape.PORT.default(3000),
    // Every interface, so that a phone on the same network can reach it.
    HOST: shape.HOST.default('0.0.0.0'),
    PUBLIC_URL: shape.PUBLIC_URL.optional(),
    MEDIA_DIR: shape.MEDIA_DIR.default(fileURLToPath(new URL('../.data/media', import.meta.url))),
    EXPO_PORT: shape.PORT.default(8081),
    /** A browser build to serve under /app/, in place of sending people to Expo. */
    WEB_DIR: z.string().optional(),
  });

type DevSettings = z.infer<typeof devSettingsSchema>;

export function readDevSettings(): DevSettings {
  return readSettings(devSettingsSchema, process.env);
}

function printMail(mail: Mail): void {
  const secrets = readSignIn(mail);
  console.log(`Mail to ${mail.to}: ${mail.subject}`);
  if (secrets) console.log(`  Link  ${secrets.link}\n  Code  ${secrets.code}`);
}

/** The API half of `npm run dev`. */
export async function launchApi(settings: DevSettings): Promise<DevServer> {
  await createDatabaseIfMissing(settings.DATABASE_URL);
  const { values } = parseArgs({ options: { empty: { type: 'boolean' } } });
  const storage = { databaseUrl: settings.DATABASE_URL, mediaDir: settings.MEDIA_DIR };
  await prepareDemo(storage, { wanted: !values.empty });
  return startDevServer({
    ...storage,
    connections: settings.DATABASE_CONNECTIONS,
    host: settings.HOST,
    port: settings.PORT,
    publicUrl: settings.PUBLIC_URL,
    expoPort: settings.EXPO_PORT,
    webDir: settings.WEB_DIR,
    mapTileUrl: settings.MAP_TILE_URL,
    mapTileCredit: settings.MAP_TILE_CREDIT,
    ...(!settings.MAP_TILE_URL && devTileSettings(settings.PORT)),
    logLevel: settings.LOG_LEVEL,
    onMail: printMail,
  });
}

/** Ctrl-C reaches a process from its terminal and again from npm, so only the first one counts. */
export function onInterrupt(stop: () => Promise<unknown>): void {
  let stopping: Promise<never> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => (stopping ??= stop().then(() => process.exit(0), exitWith)));
  }
}
