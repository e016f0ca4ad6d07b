import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { describe, expect, it, onTestFinished } from 'vitest';

import { openDatabase, sql } from '@kapitaso/server/db/database';
import { settingsSchema } from '@kapitaso/server/settings';

import { DEV_TRACES, devTracesIn } from '../support/devTraces';
import { startPushServer, startSmtpServer } from '../support/outsideServers';
import { Person } from '../support/person';
import { freshPlace } from '../support/places';
import { installProduction, runScript } from '../support/production';
import { readSignIn } from '../support/recordingMailer';
import { beginPost } from '../support/slowRequest';
import { idsOf, times } from '../support/town';
import { Watcher } from '../support/watcher';

const { bundle, settings, start } = await installProduction({ migrated: false });

/** A mail server, and one person's use of it. */
async function postOffice() {
  const smtp = await startSmtpServer();
  const email = `${randomUUID()}@example.test`;
  const letters = () => smtp.received.filter(({ to }) => to.includes(email));

  async function signIn(server: { url: string }) {
    await new Person(server).post('/auth/magic-link', { email });
    await expect.poll(letters).toHaveLength(1);
    const { link, code } = readSignIn({ text: letters()[0].message }) ?? {};
    expect(link).toContain('https://kapitaso.example/app/verify?token=');
    smtp.received.length = 0;
    return new Person(server, await new Person(server).post('/auth/verify', { email, code }));
  }

  return { smtp, SMTP_URL: smtp.url, email, letters, signIn };
}

describe('the production build', () => {
  it('runs as two processes on an empty database, with seven settings, and they act as one', async () => {
    const { SMTP_URL, email, letters, signIn } = await postOffice();
    const [one, other] = await times(2, () => start({ SMTP_URL }));
    const owner = await signIn(one);
    const ownerThere = new Person(other, owner.session);
    const pet = await owner.reportMissing();

    for (const [path, content] of Object.entries({
      [`/dogs/${pet.id}`]: 'Bantay',
      [`/d/${pet.id}`]: 'Bantay',
      [`/app/dogs/${pet.id}`]: 'The browser app',
      '/privacy': 'hello@kapitaso.example',
    })) {
      const response = await fetch(other.url + path);
      expect(await response.text()).toContain(content);
      expect(Object.fromEntries(response.headers), path).toMatchObject({
        'content-security-policy': expect.stringContaining("frame-ancestors 'none'"),
        'strict-transport-security': expect.stringContaining('max-age'),
        'x-content-type-options': 'nosniff',
        'referrer-policy': 'no-referrer',
      });
    }
    await new Person(other).get(`/media/${pet.photoKeys[0]}`);
    await expect(owner.get('/dev')).rejects.toThrow('404');
    await expect(owner.post('/dev/login', { role: 'moderator' })).rejects.toThrow('404');

    const watcher = await Watcher.connect(one);
    watcher.socket.send(JSON.stringify({ type: 'subscribe', token: owner.session?.token }));
    await watcher.takeUntil({ type: 'subscribed' });
    await (await Person.anonymous(other)).see(pet);
    await watcher.takeUntil({ type: 'notification.created', dogId: pet.id });

    expect(await ownerThere.get('/account')).toMatchObject({ role: 'user' });
    await runScript(['server/src/admin.ts', 'add-moderator', email], {
      ...process.env,
      ...settings,
    });
    await expect.poll(() => ownerThere.get('/account')).toMatchObject({ role: 'moderator' });
    await expect.poll(letters).toHaveLength(1);
  });

  it('holds no dev route, test login, demo data or stand-in', async () => {
    expect(await devTracesIn('dev', 'test/support')).toEqual(DEV_TRACES);
    expect(await devTracesIn(bundle)).toEqual([]);
  });

  it.each([
    [
      { MAIL_FROM: '', PORT: 'eighty' },
      /^Exit 1: The setting PORT must .*\n.* MAIL_FROM is missing/,
    ],
    [
      { DATABASE_URL: settings.DATABASE_URL.replace('_test_', '_none_') },
      /^Exit 1: .* DATABASE_URL/,
    ],
    [{ MEDIA_DIR: `${bundle}/main.js/photos` }, /^Exit 1: .* MEDIA_DIR/],
  ])('does not start with a wrong setting, and names it (%#)', async (wrong, complaint) => {
    const { SMTP_URL } = await postOffice();
    await expect(start({ SMTP_URL, ...wrong })).rejects.toThrow(complaint);
  });

  it('has each of its settings in docs/deploying.md', async () => {
    const manual = await readFile('docs/deploying.md', 'utf8');
    for (const name of Object.keys(settingsSchema.shape)) expect(manual).toContain(`\`${name}\``);
  });
});

describe('a server process', () => {
  it('that is killed amid writes, with mail and push down, loses no sighting and no alert', async () => {
    const { smtp, SMTP_URL, letters, signIn } = await postOffice();
    const [brokenPush, push] = await times(2, startPushServer);
    const doomed = await start({ SMTP_URL, PUSH_URL: brokenPush.url });
    const owner = await signIn(doomed);
    await owner.put('/account/push-token', { platform: 'android', token: 'droid' });
    const pet = await owner.reportMissing();
    const sighter = await Person.anonymous(doomed);
    const sighting = { ...freshPlace(), photoKey: await sighter.upload() };
    smtp.isDown = true;
    brokenPush.status = 502;

    const ids = Array.from({ length: 16 }, () => randomUUID());
    const unsent = [...ids];
    const acknowledged: string[] = [];
    const keepSending = async () => {
      for (let clientId; (clientId = unsent.pop());) {
        await sighter.see(pet, { ...sighting, clientId });
        if (acknowledged.push(clientId) === 5) doomed.child.kill('SIGKILL');
      }
    };
    await Promise.allSettled([1, 2, 3, 4].map(keepSending));
    expect(await doomed.exited).toBe('SIGKILL');
    expect(acknowledged.length).toBeLessThan(ids.length);

    smtp.isDown = false;
    const successor = await start({ SMTP_URL, PUSH_URL: push.url });
    const again = new Person(successor, sighter.session);
    expect(idsOf(await again.activity(pet))).toEqual(expect.arrayContaining(acknowledged));
    await again.get(`/media/${sighting.photoKey}`);
    for (const clientId of ids) await again.see(pet, { ...sighting, clientId });

    expect(idsOf(await again.activity(pet)).sort()).toEqual(ids.sort());
    expect(await new Person(successor, owner.session).list('/notifications')).toHaveLength(16);
    const database = openDatabase(settings.DATABASE_URL);
    onTestFinished(database.close);
    // In place of waiting for the dead process's hold on its deliveries to run out.
    const skipAMinute = sql`update alert_deliveries set due_at = due_at - interval '1 minute'`;
    await expect.poll(() => database.run(skipAMinute)).toBe(0);
    expect([letters().length, push.requests.length]).toEqual([16, 16]);
  });

  it('that is told to stop, even twice, finishes the write under way and exits cleanly', async () => {
    const { SMTP_URL } = await postOffice();
    const server = await start({ SMTP_URL });
    const carer = await Person.anonymous(server);
    const dog = await carer.tag();
    const watcher = await Watcher.connect(server);
    const slow = await beginPost(carer, `/dogs/${dog.id}/activities`);

    server.child.kill('SIGTERM');
    await watcher.closed;
    server.child.kill('SIGTERM');
    slow.finish({ clientId: randomUUID(), type: 'feeding' });

    expect(await slow.outcome).toMatchObject({ status: 201, body: { dogId: dog.id } });
    expect(await server.exited).toBe(0);
  });
});
