import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';

import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';

import { printPdf, readPage } from '../support/pages';
import { Person } from '../support/person';
import { openTown } from '../support/town';

const BUILD = '.cache/pages/dist';
const FINGERPRINTS = ['ab', '0c'].map((pair) => Array(32).fill(pair).join(':'));

const { server, member } = await openTown();
const pet = await (await member()).reportMissing();

await promisify(execFile)(process.execPath, ['--import', 'tsx', 'server/build.ts', BUILD]);
const production = spawn(process.execPath, [`server/${BUILD}/main.js`], {
  stdio: ['ignore', 'pipe', 'inherit'],
  env: {
    ...process.env,
    DATABASE_URL: server.databaseUrl,
    MEDIA_DIR: server.mediaDir,
    HOST: '127.0.0.1',
    PORT: '0',
    PUBLIC_URL: 'https://kapitaso.example',
    // No mail is due, so nothing connects to it.
    SMTP_URL: server.url.replace('http', 'smtp'),
    MAIL_FROM: 'hello@kapitaso.example',
    LOG_LEVEL: 'silent',
    IOS_TEAM_ID: 'abcde12345',
    ANDROID_CERT_SHA256: FINGERPRINTS.join(', '),
  },
});
const exit = once(production, 'exit');
afterAll(async () => {
  production.kill();
  expect(await exit).toEqual([0, null]);
  await rm(`server/${BUILD}`, { recursive: true });
});

const [greeting] = await Promise.race([once(production.stdout, 'data'), exit]);
const visitor = new Person({ url: String(greeting).trim().replace(/^.* /, '') });

describe('the production build', () => {
  it('serves a page with its font, picture and poster', async () => {
    const page = await readPage(visitor, `/d/${pet.id}`);
    expect(page.openGraph.url).toBe(`https://kapitaso.example/d/${pet.id}`);
    expect(await Promise.all(page.assets.map(visitor.get))).toHaveLength(2);
    expect(await sharp(await visitor.get(page.picturePath)).metadata()).toMatchObject({
      width: 1200,
    });

    const poster = await printPdf(await visitor.get(`/d/${pet.id}/poster.pdf`));
    expect(await poster.scan(0.6, 0.3, 1, 0.7)).toBe(page.openGraph.url);
  });

  it('vouches for the phone apps that its settings name', async () => {
    const { applinks } = await visitor.get('/.well-known/apple-app-site-association');
    expect(applinks.details).toEqual([
      {
        appIDs: ['ABCDE12345.ph.kapitaso.app'],
        components: [{ '/': '/d/*/?*', exclude: true }, { '/': '/d/*' }, { '/': '/app/*' }],
      },
    ]);
    expect(await visitor.get('/.well-known/assetlinks.json')).toMatchObject([
      {
        target: {
          package_name: 'ph.kapitaso.app',
          sha256_cert_fingerprints: FINGERPRINTS.map((print) => print.toUpperCase()),
        },
      },
    ]);
  });
});
