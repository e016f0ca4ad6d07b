import { describe, expect, it } from 'vitest';

import { createSmtpMailer } from '@kapitaso/server/mail/smtpMailer';
import { createPushRelay } from '@kapitaso/server/notifications/pushRelay';

import { startPushServer, startSmtpServer } from '../support/outsideServers';
import type { Person } from '../support/person';
import { openTown } from '../support/town';

const { server, passerBy, passersBy } = await openTown();

describe('the SMTP mailer', () => {
  it('signs in to the server and hands it the mail, and rejects when that fails', async () => {
    const { received, url } = await startSmtpServer();
    const mailerWith = (password: string) =>
      createSmtpMailer(url.replace('p%40ss', password), 'Kapitaso <hello@kapitaso.test>');
    const mail = {
      to: 'nena@example.test',
      subject: 'Kumusta',
      text: 'Plain words',
      html: '<p>Rich words</p>',
    };

    await expect(mailerWith('wrong').send(mail)).rejects.toThrow('Wrong password');
    await mailerWith('p%40ss').send(mail);
    expect(received).toMatchObject([{ to: ['nena@example.test'] }]);
    for (const part of [
      'From: Kapitaso <hello@kapitaso.test>',
      'Subject: Kumusta',
      mail.text,
      mail.html,
    ]) {
      expect(received[0].message).toContain(part);
    }
  });
});

async function startRelay() {
  const pushServer = await startPushServer();
  const relay = createPushRelay(server.ctx.db, pushServer.url, 'ph.example.app');
  const alert = (person: Person) =>
    relay.send(String(person.id), 'Title', 'Body', { dogId: 'dog-1' });
  return { pushServer, alert };
}

const register = (person: Person, token: string, platform = 'android') =>
  person.put('/account/push-token', { platform, token });

describe('the push relay', () => {
  it("reaches each of an account's phones in the form that its platform needs", async () => {
    const { pushServer, alert } = await startRelay();
    const [android, iphone] = await passersBy(2);
    await register(android, 'droid');
    await register(iphone, 'apple', 'ios');
    await android.signIn(server, 'two-phones@example.test');
    await alert(await iphone.signIn(server, 'two-phones@example.test'));

    const shared = { title: 'Title', message: 'Body', priority: 'high', sound: 'default' };
    expect(pushServer.requests).toEqual([
      {
        url: '/api/push',
        notifications: [
          { ...shared, tokens: ['droid'], platform: 2, data: { dogId: 'dog-1' } },
          {
            ...shared,
            tokens: ['apple'],
            platform: 1,
            topic: 'ph.example.app',
            data: { body: { dogId: 'dog-1' } },
          },
        ],
      },
    ]);
  });

  it('sends nothing to a phone that another user registered, or that signed out', async () => {
    const { pushServer, alert } = await startRelay();
    const [seller, buyer] = await passersBy(2);
    for (const person of [seller, buyer]) await register(person, 'second-hand');

    await alert(seller);
    expect(pushServer.requests).toHaveLength(0);
    await alert(buyer);
    await buyer.delete('/session');
    await alert(buyer);
    expect(pushServer.requests).toHaveLength(1);
  });

  it("asks for no retry once one of an account's phones has the alert", async () => {
    const { pushServer, alert } = await startRelay();
    const phones = await passersBy(2);
    for (const phone of phones) await register(phone, String(phone.id));
    await phones[0].signIn(server, 'one-of-two@example.test');
    const person = await phones[1].signIn(server, 'one-of-two@example.test');
    const failure = { type: 'failed-push', error: 'max capacity reached' };

    pushServer.logs = [failure];
    await expect(alert(person)).resolves.toBeUndefined();
    pushServer.logs = [failure, failure];
    await expect(alert(person)).rejects.toThrow('max capacity');
  });

  it('rejects when a retry could help, but not for a device that is gone', async () => {
    const { pushServer, alert } = await startRelay();
    const person = await passerBy();
    await register(person, 'flaky');

    pushServer.logs = [{ type: 'failed-push', error: 'max capacity reached' }];
    await expect(alert(person)).rejects.toThrow('max capacity');
    pushServer.logs = [{ type: 'failed-push', error: 'Unregistered' }];
    await alert(person);
    pushServer.status = 502;
    await expect(alert(person)).rejects.toThrow('502');
  });
});
