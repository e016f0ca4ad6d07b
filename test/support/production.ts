import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';

import { afterAll, onTestFinished } from 'vitest';

import { createTestDatabase } from './database';

export function runScript(args: string[], env = {}) {
  return promisify(execFile)(process.execPath, ['--import', 'tsx', ...args], { env });
}

/**
 * Bundles the server as `npm run build` does, beside a one-page browser build, with a database of
 * its own. Await it at the top of a test file.
 */
export async function installProduction({ migrated = true } = {}) {
  // Under server/, from where the bundle finds its libraries.
  const folder = `.cache/${randomUUID()}`;
  const root = resolve('server', folder);
  const [database] = await Promise.all([
    createTestDatabase({ migrated }),
    runScript(['server/build.ts', `${folder}/server/dist`]),
    mkdir(join(root, 'mobile/dist'), { recursive: true }),
  ]);
  await writeFile(join(root, 'mobile/dist/index.html'), '<p>The browser app</p>');
  afterAll(() => Promise.all([database.drop(), rm(root, { recursive: true })]));

  const settings = {
    DATABASE_URL: database.url,
    HOST: '127.0.0.1',
    PORT: '0',
    PUBLIC_URL: 'https://kapitaso.example',
    MEDIA_DIR: join(root, 'photos'),
    MAIL_FROM: 'Kapitaso <hello@kapitaso.example>',
  };

  /** Runs it, with nothing in its environment but settings, until the test ends. */
  async function start(more: { SMTP_URL: string } & Record<string, string>) {
    const child = spawn(process.execPath, [join(root, 'server/dist/main.js')], {
      env: { PGPASSWORD: process.env.PGPASSWORD, ...settings, ...more },
    });
    const exited = once(child, 'exit').then(([code, signal]) => code ?? signal);
    const complaints = text(child.stderr);
    onTestFinished(async () => {
      child.kill('SIGKILL');
      await exited;
    });

    const url = await new Promise<string>((resolve, reject) => {
      child.stdout.on('data', (line) => {
        const [, origin] = /is serving \S+ from (\S+)/.exec(line) ?? [];
        if (origin) resolve(origin);
      });
      exited.then(async (code) => reject(new Error(`Exit ${code}: ${await complaints}`)));
    });
    return { url, child, exited };
  }

  return { bundle: join(root, 'server/dist'), settings, start };
}
