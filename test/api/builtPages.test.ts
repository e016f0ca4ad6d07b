import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { startSmtpServer } from '../support/outsideServers';
import { printPdf, readPage } from '../support/pages';
import { Person } from '../support/person';
import { installProduction } from '../support/production';
import { openTown } from '../support/town';

const FINGERPRINTS = ['ab', '0c'].map((pair) => Array(32).fill(pair).join(':'));

const { settings, start } = await installProduction();
const { member } = await openTown({
  databaseUrl: settings.DATABASE_URL,
  mediaDir: settings.MEDIA_DIR,
});

const serve = async (more = {}) => start({ SMTP_URL: (await startSmtpServer()).url, ...more });

describe('the production build', () => {
  it('serves a page with its font, picture and poster', async () => {
    const pet = await (await member()).reportMissing();
    const production = await serve();
    const visitor = new Person(production);
    const page = await readPage(visitor, `/d/${pet.id}`);
    expect(page.openGraph.url).toBe(`https://kapitaso.example/d/${pet.id}`);
    expect(await Promise.all(page.assets.map(visitor.get))).toHaveLength(2);
    expect(await sharp(await visitor.get(page.picturePath)).metadata()).toMatchObject({
      width: 1200,
    });

    const poster = await printPdf(await visitor.get(`/d/${pet.id}/poster.pdf`));
    expect(await poster.scan(0.6, 0.3, 1, 0.7)).toBe(page.openGraph.url);

    production.child.kill();
    expect(await production.exited).toBe(0);
  });

  it('vouches for the phone apps that its settings name', async () => {
    const visitor = new Person(
      await serve({ IOS_TEAM_ID: 'abcde12345', ANDROID_CERT_SHA256: FINGERPRINTS.join(', ') }),
    );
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
