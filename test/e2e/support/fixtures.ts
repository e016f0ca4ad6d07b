import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';

import type { Person } from '../../support/person';
import { phoneStorageOf } from '../../support/phoneStorage';
import { startTestServer, type TestServer } from '../../support/server';
import { WEB_BUILD } from './buildApp';

export { expect };

/** Where every test phone stands, unless it is given another `geolocation`. */
export const HERE = { lat: 14.64652, lng: 121.06012, barangayCode: '1381300122' };
export const HERE_NAME = 'Teachers Village East';

interface PhoneOptions extends BrowserContextOptions {
  /** Whose phone it is. Without one, it is a fresh install. */
  as?: Person;
  /** A route of the app, such as `/dogs/ID`. */
  at?: string;
  via?: TestServer;
}

// The browser itself logs these for a refusal or a cut connection, which tests cause on purpose.
const NETWORK_NOISE = /^(Failed to load resource|WebSocket connection to)/;

export const test = base.extend<{
  server: TestServer;
  openPhone: (options?: PhoneOptions) => Promise<Page>;
}>({
  server: async ({}, use) => {
    const server = await startTestServer({ webDir: WEB_BUILD });
    await use(server);
    await server.stop();
  },

  // Any test fails on a console error, or on a request to an address other than our server's.
  openPhone: async ({ browser, server }, use) => {
    const contexts = [];
    const faults = [];
    await use(async ({ as, at = '/', via = server, ...options } = {}) => {
      const context = await browser.newContext({
        viewport: { width: 390, height: 844 },
        locale: 'en-PH',
        timezoneId: 'Asia/Manila',
        reducedMotion: 'reduce',
        serviceWorkers: 'block',
        geolocation: { latitude: HERE.lat, longitude: HERE.lng },
        permissions: ['geolocation', 'clipboard-read', 'clipboard-write'],
        storageState: as && (await phoneStorageOf(as, via.url)),
        ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
      page.on(
        'console',
        (line) =>
          line.type() === 'error' && !NETWORK_NOISE.test(line.text()) && faults.push(line.text()),
      );
      page.on(
        'request',
        (request) =>
          /^http/.test(request.url()) &&
          !request.url().startsWith(via.url) &&
          faults.push(`Request to ${request.url()}`),
      );
      await page.goto(`${via.url}/app${at}`);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});
