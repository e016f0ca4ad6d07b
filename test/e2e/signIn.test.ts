import type { Page } from '@playwright/test';

import { ANONYMOUS_TAGS_PER_DAY, SIGN_IN_RULES } from '@kapitaso/contract/limits';

import { Person } from '../support/person';
import type { TestServer } from '../support/server';
import { button, startTag, text } from './support/actions';
import { expect, HERE, HERE_NAME, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { askForMail, codeBox } from './support/signIn';

const NENA = 'nena@example.com';

async function mailedLink(server: TestServer, email: string) {
  await new Person(server).post('/auth/magic-link', { email });
  await server.jobs.runDue();
  return server.mailbox.signInFor(email);
}

const sessionOf = (page: Page) =>
  page.evaluate(() => JSON.parse(localStorage.getItem('kapitaso.store.session')).state.session);

test('a code signs in after a typo, a reload and a lost reply, and the waiting tag goes out', async ({
  openPhone,
  server,
}) => {
  const tagger = await Person.anonymous(server);
  const first = await tagger.tag();
  for (let tags = 1; tags < ANONYMOUS_TAGS_PER_DAY; tags++) await tagger.tag();
  const page = await openPhone({ as: tagger });
  await startTag(page);
  await button(page, 'Tag this dog').click();
  await button(page, '1 post waiting to send').click();
  await button(page, 'Sign in').click();
  await inspect(page, 'sign-in');

  await page.getByRole('textbox', { name: 'E-mail address' }).fill('nena');
  await button(page, 'Send me a code').click();
  await expect(text(page, /^Type an e-mail address/)).toBeVisible();
  await askForMail(page, server, 'nina@example.com');
  await button(page, 'Change address').click();
  const { code } = await askForMail(page, server, ' Nena@Example.com ');

  await page.clock.install();
  await page.reload();
  await expect(text(page, NENA)).toBeVisible();
  await inspect(page, 'sign-in-code');
  await codeBox(page).fill(code === '000000' ? '111111' : '000000');
  await expect(text(page, /^That code is wrong/)).toBeVisible();

  await page.route('**/auth/verify', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await codeBox(page).fill(code);
  await expect.poll(() => sessionOf(page)).toBeNull();

  await page.clock.fastForward('00:30');
  await button(page, 'Send again').click();
  await expect.poll(() => server.mailbox.sent.length).toBe(3);
  await codeBox(page).fill(server.mailbox.signInFor(NENA).code.replace(/^.../, '$& '));
  await expect(button(page, 'Tag a dog')).toBeVisible();

  const nena = new Person(server, await sessionOf(page));
  expect(await nena.profile(first)).toMatchObject({ mine: true });
  await expect.poll(() => nena.list('/dogs')).toHaveLength(ANONYMOUS_TAGS_PER_DAY + 1);
});

test('a link opened in another tab finishes the follow, though the old token met a 401', async ({
  openPhone,
  server,
}) => {
  const nena = await new Person(server).signIn(server, NENA);
  const passerBy = await Person.anonymous(server);
  const dog = await passerBy.tag();
  const page = await openPhone({ as: passerBy, at: `/dogs/${dog.id}` });
  await button(page, 'Follow').click();
  await expect(text(page, 'Sign in to follow')).toBeVisible();
  const { link } = await askForMail(page, server, NENA);

  const dogTab = await page.context().newPage();
  await dogTab.goto(`${server.url}/app/dogs/${dog.id}`);
  await button(dogTab, 'Log care').click();

  // The accounts have merged, and the reply that says so is slow in coming.
  const mailTab = await page.context().newPage();
  await mailTab.route('**/auth/verify', async (route) => {
    const response = await route.fetch();
    await expect.poll(async () => (await passerBy.send('GET', '/account')).status).toBe(401);
    const refused = dogTab.waitForResponse(
      (reply) => reply.status() === 401 && reply.request().method() === 'POST',
    );
    await button(dogTab, 'Save').click();
    await (await refused).finished();
    await route.fulfill({ response });
  });
  await mailTab.goto(link);
  await button(mailTab, 'Yes, sign me in').click();
  await expect(button(mailTab, 'Tag a dog')).toBeVisible();

  await expect(button(page, 'Log care')).toBeVisible();
  await expect.poll(() => nena.profile(dog)).toMatchObject({ mine: true, following: true });
  await expect.poll(() => nena.activity(dog, '?type=feeding')).toMatchObject([{ mine: true }]);
  await expect(button(dogTab, 'Log care')).toBeVisible();
});

test('a link works on a fresh install, asks before switching accounts, and then is spent', async ({
  openPhone,
  server,
}) => {
  const nena = await new Person(server).signIn(server, NENA);
  await nena.patch('/account', { homeBarangay: HERE.barangayCode });
  const { token, link } = await mailedLink(server, NENA);
  const page = await openPhone({ at: `/verify?token=${token}` });
  await expect(text(page, NENA)).toBeVisible();
  await inspect(page, 'verify');
  await page.reload();
  await button(page, 'Yes, sign me in').click();
  await button(page, 'Account').click();
  await expect(text(page, HERE_NAME)).toBeVisible();

  await page.goto((await mailedLink(server, 'jun@example.com')).link);
  await expect(text(page, `You’re signed in as ${NENA}`)).toBeVisible();
  await inspect(page, 'verify-switch');
  await button(page, 'Switch account').click();
  await button(page, 'Account').click();
  await expect(text(page, 'jun@example.com')).toBeVisible();
  await expect(text(page, 'Not chosen yet')).toBeVisible();
  await page.goto(link);
  await expect(text(page, 'This device is signed in as jun@example.com.')).toBeVisible();

  const late = await mailedLink(server, NENA);
  await new Person(server).post('/dev/clock', { advanceMs: SIGN_IN_RULES.validMs });
  const other = await openPhone({ at: `/verify?token=${late.token}` });
  await expect(text(other, 'This link no longer works')).toBeVisible();
  await inspect(other, 'verify-spent');
  await button(other, 'Get a new link').click();
  await expect(button(other, 'Send me a code')).toBeVisible();
});
