import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { HOUR_MS, MINUTE_MS } from '@kapitaso/contract/limits';
import { HOLDINGS } from '@kapitaso/server/accounts/mergeQueries';
import { sql } from '@kapitaso/server/db/database';

import { Person } from '../support/person';
import { openTown, times } from '../support/town';

const { server, nobody, passerBy, passersBy, member } = await openTown({
  limits: { mailsToOneAddressPerHour: 5 },
  logLevel: 'error',
});

const freshAddress = () => `${randomUUID()}@example.test`;
const verify = (proof: object) => nobody.post('/auth/verify', proof);

async function mailed(email = freshAddress(), asker = nobody) {
  await asker.post('/auth/magic-link', { email });
  await server.jobs.runDue();
  const secrets = server.mailbox.signInFor(email);
  return { email, ...secrets, wrongCode: secrets.code === '000000' ? '111111' : '000000' };
}

describe('the sign-in mail', () => {
  it('holds a link and a code, in the language asked for', async () => {
    const reply = await nobody.send('POST', '/auth/magic-link', {
      email: '  Nena@Example.TEST ',
      language: 'fil',
    });
    await server.jobs.runDue();

    const { link, token, code } = server.mailbox.signInFor('nena@example.test');
    expect(reply.status).toBe(202);
    expect(link).toBe(`${server.url}/app/verify?token=${token}`);
    expect(server.mailbox.sent.at(-1)).toMatchObject({
      subject: 'Mag-sign in sa Kapitaso',
      html: expect.stringContaining(link),
    });

    const session = await verify({
      email: 'NENA@example.test',
      code: `${code.slice(0, 3)} ${code.slice(3)}`,
    });
    expect(await new Person(server, session).get('/account')).toMatchObject({
      email: 'nena@example.test',
      isAnonymous: false,
      language: 'fil',
    });
  });

  it('goes to one address five times an hour', async () => {
    const email = freshAddress();
    const replies = await times(7, () => nobody.send('POST', '/auth/magic-link', { email }));
    const refused = replies.filter(({ status }) => status === 429);

    expect(refused.map(({ body }) => body.code)).toEqual(['tooManyMails', 'tooManyMails']);
    expect(Number(refused[0].headers.get('retry-after'))).toBeGreaterThan(3000);
    await server.advance(HOUR_MS);
    await mailed(email);
  });

  it('follows later when the mail server is down', async () => {
    const email = freshAddress();
    server.mailbox.isDown = true;
    await nobody.post('/auth/magic-link', { email });
    await server.advance(MINUTE_MS);
    server.mailbox.isDown = false;
    await server.advance(MINUTE_MS);

    expect(server.mailbox.sent.filter(({ to }) => to === email)).toHaveLength(1);
    await verify({ token: server.mailbox.signInFor(email).token });
  });

  it.each(['nena', 'a@b.test\nBcc: c@d.test', 'a@b.test, c@d.test'])(
    'does not go to %j',
    async (email) => {
      await expect(nobody.post('/auth/magic-link', { email })).rejects.toThrow(
        '422 invalid: email',
      );
    },
  );
});

describe('a link and its code', () => {
  it('can be looked at freely, and used once between them', async () => {
    const { email, token, code } = await mailed();
    expect(await times(2, () => nobody.post('/auth/link', { token }))).toEqual([
      { email },
      { email },
    ]);

    const tries = await Promise.allSettled([
      verify({ token }),
      verify({ token }),
      verify({ email, code }),
    ]);
    expect(tries.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
    await expect(nobody.post('/auth/link', { token })).rejects.toThrow('422 signInFailed');
  });

  it('last for 15 minutes', async () => {
    const [early, late] = [await mailed(), await mailed()];
    await server.advance(14 * MINUTE_MS);
    await verify({ token: early.token });
    await server.advance(MINUTE_MS);
    await expect(verify({ token: late.token })).rejects.toThrow('422 signInFailed');
    await expect(verify({ email: late.email, code: late.code })).rejects.toThrow(
      '422 signInFailed',
    );
  });

  it.each([
    [4, 200],
    [5, 422],
  ])('after %i wrong codes answer %i', async (wrongTries, status) => {
    const { email, code, wrongCode } = await mailed();
    await times(wrongTries, () =>
      expect(verify({ email, code: wrongCode })).rejects.toThrow('422'),
    );
    expect((await nobody.send('POST', '/auth/verify', { email, code })).status).toBe(status);
  });

  it('are stored hashed, as is the bearer token that they give', async () => {
    const { email, token, code } = await mailed();
    const session = await verify({ token });
    const stored = JSON.stringify(
      await server.ctx.db.one(sql`
        select to_json(l) as link, to_json(s) as session from sign_in_links l, sessions s
        where l.email = ${email} and s.user_id = ${session.userId}`),
    );
    for (const secret of [token, `"${code}"`, session.token]) expect(stored).not.toContain(secret);
  });
});

describe('signing in', () => {
  it('gives a new address to the anonymous user, under a new token', async () => {
    const before = await passerBy();
    const dog = await before.tag();
    const after = await before.signIn(server, freshAddress());

    expect(after.id).toBe(before.id);
    expect((await after.profile(dog)).mine).toBe(true);
    await expect(before.get('/account')).rejects.toThrow('401');
  });

  it('merges whoever presents the link, not whoever asked for it', async () => {
    const [asker, presenter] = await passersBy(2);
    const [askers, presenters] = [await asker.tag(), await presenter.tag()];
    const { token } = await mailed(freshAddress(), asker);
    const account = new Person(server, await presenter.post('/auth/verify', { token }));

    expect([
      (await account.profile(askers)).mine,
      (await account.profile(presenters)).mine,
    ]).toEqual([false, true]);
    expect(await asker.get('/account')).toMatchObject({ isAnonymous: true });
  });

  it('never merges one account into another', async () => {
    const first = await member();
    const dog = await first.tag();
    const second = await first.signIn(server, freshAddress());
    expect((await second.profile(dog)).mine).toBe(false);
  });

  it('on a second phone keeps the records made there', async () => {
    const email = freshAddress();
    const [home, phone] = [await nobody.signIn(server, email), await passerBy()];
    const pet = await home.reportMissing();
    await phone.patch('/account', { displayName: 'Nena' });
    const dog = await phone.tag({ note: 'Akin ito' });
    await phone.reportDeath(dog);
    await phone.add(dog, 'memorial/messages', { text: 'Paalam' });
    await phone.post(`/dogs/${dog.id}/memorial/candles`);
    await home.post(`/dogs/${dog.id}/mutes`, { activityId: dog.id });
    const waitingPhoto = await phone.upload();

    const merged = await phone.signIn(server, email);
    expect(await merged.get('/account')).toMatchObject({
      userId: home.id,
      displayName: 'Nena',
      mutedPeople: 0,
    });
    expect(await merged.list('/account/missing-pets')).toMatchObject([
      { id: pet.id, ownerPetId: pet.ownerPetId },
    ]);
    expect(await home.get(`/dogs/${dog.id}/memorial`)).toMatchObject({
      canEdit: true,
      canUndo: true,
      litToday: true,
    });
    expect(await home.list(`/dogs/${dog.id}/memorial/messages`)).toMatchObject([{ mine: true }]);
    await merged.tag({ photoKeys: [waitingPhoto] });
    await expect(phone.get('/account')).rejects.toThrow('401');
  });

  it("counts one person's votes, reports, confirmations and care once", async () => {
    const email = freshAddress();
    const [home, phone, tagger, neighbour] = [
      await nobody.signIn(server, email),
      ...(await passersBy(3)),
    ];
    const dog = await tagger.tag();
    for (const [name, self] of Object.entries({ Tala: home, Ulap: phone })) {
      await self.post(`/polls/${dog.poll?.id}/options`, { name });
      await self.post(`/polls/${dog.poll?.id}/votes`, { name });
      await times(2, () => self.log(dog, 'feeding'));
      await self.report(dog);
      await self.reportDeath(dog);
    }

    const merged = await phone.signIn(server, email);
    await neighbour.report(dog);
    await neighbour.reportDeath(dog);
    expect(await merged.profile(dog)).toMatchObject({
      status: 'active',
      deathReports: { confirmations: 2 },
      life: { feedings: 4, carers: 1 },
      poll: { myVote: 'Tala', options: [{ votes: 1 }, { name: 'Ulap', votes: 0 }] },
    });
  });

  it('merges every column that points at a user', async () => {
    const pointers = await server.ctx.db.column<string>(sql`
      select conrelid::regclass || '.' || attname
      from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
      where confrelid = 'users'::regclass`);
    const merged = HOLDINGS.map(({ table, column }) => `${table}.${column}`);
    expect(pointers.sort()).toEqual([...merged, 'sessions.user_id', 'dog_carers.user_id'].sort());
  });
});
