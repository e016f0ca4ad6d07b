import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout as pause } from 'node:timers/promises';

import { reservePort } from './network';

const APP_FOLDER = new URL('../mobile/', import.meta.url);
const POLL_MS = 300;

interface ExpoOptions {
  port: number;
  phoneApiUrl: string;
  browserApiUrl: string;
}

/** Starts Expo's dev server so that it needs neither the internet nor a terminal. */
export async function startExpo({
  port,
  phoneApiUrl,
  browserApiUrl,
}: ExpoOptions): Promise<ChildProcess> {
  const reserved = await reservePort(port, '0.0.0.0', 'EXPO_PORT');
  await reserved.release();

  const cli = createRequire(APP_FOLDER).resolve('expo/bin/cli');
  const expo = spawn(process.execPath, [cli, 'start', '--port', String(port)], {
    cwd: APP_FOLDER,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      EXPO_OFFLINE: '1',
      // One bundle, so that warming it leaves no screen to be built while somebody waits.
      EXPO_NO_METRO_LAZY: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_API_URL: phoneApiUrl,
      EXPO_PUBLIC_WEB_API_URL: browserApiUrl,
      ...process.env,
      BROWSER: 'none',
    },
  });
  process.once('exit', () => expo.kill());
  return expo;
}

/** Waits for Expo, then has it build the browser bundle, so that the first visit is quick. */
export async function warmBrowserBundle(appUrl: string): Promise<void> {
  const page = await fetch(appUrl, { headers: { accept: 'text/html' } }).catch(() =>
    pause(POLL_MS),
  );
  if (!page) return warmBrowserBundle(appUrl);

  for (const [, source = ''] of (await page.text()).matchAll(/<script[^>]+src="([^"]+)"/g)) {
    const script = await fetch(new URL(source.replaceAll('&amp;', '&'), appUrl));
    await script.arrayBuffer();
  }
}
