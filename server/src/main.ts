import { fileURLToPath } from 'node:url';

import { SECOND_MS } from '@kapitaso/contract/limits';

import { buildServer } from './app';
import { openDatabase } from './db/database';
import { PRODUCTION_LIMITS } from './limits';
import { createSmtpMailer } from './mail/smtpMailer';
import { openDiskPhotoStore } from './media/photoStore';
import { createPushRelay } from './notifications/pushRelay';
import { blame, exitWith, readSettings, settingsSchema } from './settings';

const DATABASE_PATIENCE_MS = 20 * SECOND_MS;

async function main(): Promise<void> {
  const settings = readSettings(settingsSchema, process.env);
  const database = openDatabase(
    settings.DATABASE_URL,
    settings.DATABASE_CONNECTIONS,
    DATABASE_PATIENCE_MS,
  );
  await database.migrate().catch(blame('DATABASE_URL'));

  const { app } = await buildServer({
    database,
    clock: { now: () => new Date() },
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    push: settings.PUSH_URL
      ? createPushRelay(database, settings.PUSH_URL, settings.IOS_BUNDLE_ID)
      : null,
    photos: await openDiskPhotoStore(settings.MEDIA_DIR).catch(blame('MEDIA_DIR')),
    limits: PRODUCTION_LIMITS,
    site: {
      publicUrl: settings.PUBLIC_URL,
      mapTileUrl: settings.MAP_TILE_URL ?? null,
      mapTileCredit: settings.MAP_TILE_CREDIT ?? null,
      pushEnabled: settings.PUSH_URL !== undefined,
      supportEmail: settings.SUPPORT_EMAIL ?? settings.MAIL_FROM.replace(/^.*<|>.*$/g, ''),
    },
    phoneApps: {
      ios: { teamId: settings.IOS_TEAM_ID, bundleId: settings.IOS_BUNDLE_ID },
      android: {
        fingerprints: settings.ANDROID_CERT_SHA256,
        packageName: settings.ANDROID_PACKAGE,
      },
    },
    painterArguments: [fileURLToPath(new URL('painter.js', import.meta.url))],
    webDir: fileURLToPath(new URL('../../mobile/dist', import.meta.url)),
    trustProxy: settings.TRUST_PROXY,
    logLevel: settings.LOG_LEVEL,
  });

  await app.ready();
  await app.listen({ port: settings.PORT, host: settings.HOST }).catch(blame('PORT or HOST'));
  // The listeners stay, since a signal often comes twice: to the whole group, and again from npm.
  const toldToStop = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  console.log(`Kapitaso is serving ${settings.PUBLIC_URL} from ${app.listeningOrigin}`);

  await toldToStop;
  await app.close();
  await database.close();
}

main().catch(exitWith);
