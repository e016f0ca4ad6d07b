import { createRequire } from 'node:module';
import { compileFunction } from 'node:vm';

import { build } from 'esbuild';

import type { Json } from './person';
import { plainPhoto } from './photos';

/** What the network does with one request. `reach` hands it to the server, and gives its reply. */
export type Network = (
  reach: () => Promise<Json>,
  request: { method: string; url: string },
) => Promise<Json>;

const load = createRequire(import.meta.url);
const axios = load('axios');
const photo = new File([await plainPhoto().toBuffer()], 'dog.jpg', { type: 'image/jpeg' });

const { outputFiles } = await build({
  stdin: {
    contents: ['services/outbox/sender', 'stores/outbox', 'stores/deviceStore']
      .map((module) => `export * from './${module}';`)
      .join(''),
    resolveDir: 'mobile/src',
  },
  bundle: true,
  format: 'cjs',
  write: false,
  external: ['axios', 'react-native', 'expo-*', '@/platform/storage', '@/platform/photos/shelf'],
});
const runApp = compileFunction(outputFiles[0].text, ['module', 'require', 'process', 'setTimeout']);

/**
 * The app's own stores, outbox and HTTP client, over stand-ins for the native modules. Each launch
 * evaluates them afresh, so only what was written to the device's storage outlives it.
 */
export function createOutboxPhone(serverUrl: string, network: Network) {
  const stored = new Map<string, string>();
  let running: object | undefined;

  async function launch() {
    const app = (running = { exports: {} as Json });
    const reach = axios.getAdapter('http');
    const adapter = (request: Json) =>
      running === app ? network(() => reach(request), request) : new Promise(() => undefined);

    const modules = {
      axios: { ...axios, create: (options) => axios.create({ ...options, adapter, proxy: false }) },
      'react-native': { Platform: { OS: 'android' } },
      'expo-constants': {},
      '@/platform/photos/shelf': { photoShelf: { formPart: async () => photo } },
      '@/platform/storage': {
        deviceStorage: {
          getItem: async (key) => stored.get(key) ?? null,
          setItem: async (key, text) => running === app && stored.set(key, text),
        },
      },
    };
    const env = { EXPO_PUBLIC_API_URL: serverUrl };
    // No timer ever fires: the test says when the app tries again.
    runApp(
      app,
      (name) => modules[name],
      { env },
      () => undefined,
    );

    await app.exports.deviceStoresLoaded();
    return app.exports;
  }

  return { launch };
}
