import { Person } from '../support/person';
import { button, cardTexts, expectFirstCard, goOffline, startTag, text } from './support/actions';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';

test('two tags and a feeding made offline survive a restart and arrive in order', async ({
  openPhone,
  server,
}) => {
  const tagger = await Person.anonymous(server);
  await tagger.tag({ name: 'Bantay' });
  const page = await openPhone({ as: tagger, serviceWorkers: 'allow' });
  await page.evaluate(() => navigator.serviceWorker.ready);
  await goOffline(page);

  for (const name of ['Una', 'Pangalawa']) {
    await startTag(page);
    await page.getByRole('textbox', { name: 'Name' }).fill(name);
    await button(page, 'Tag this dog').click();
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await button(page, 'Back').click();
  }
  await button(page, 'I fed them: Una').click();

  await page.reload();
  await expect(text(page, 'You’re offline. 3 posts will send later.')).toBeVisible();
  await expect
    .poll(async () => (await cardTexts(page)).join())
    .toMatch(/Pending.*Pangalawa.*Pending.*Una.*Fed just now.*Bantay/);
  await inspect(page, 'feed-offline');

  const sent = [];
  page.on('response', (response) => {
    const request = response.request();
    if (request.method() === 'POST' && request.url().includes('/dogs'))
      sent.push(request.postDataJSON());
  });
  await page.context().setOffline(false);
  await expect.poll(() => sent).toHaveLength(3);
  // Only one dog's items keep their order on the wire; the feed below is ordered by when each happened.
  expect(sent.map(({ name, type }) => name ?? type).filter((item) => item !== 'Pangalawa')).toEqual(
    ['Una', 'feeding'],
  );
  await expect(text(page, 'Pending')).toHaveCount(0);
  expect((await tagger.list('/dogs')).map(({ name }) => name)).toEqual([
    'Una',
    'Pangalawa',
    'Bantay',
  ]);
});

test('a lost reply and a Wi-Fi portal’s answers neither double a feeding nor drop it', async ({
  openPhone,
  server,
}) => {
  const carer = await Person.anonymous(server);
  const dog = await carer.tag({ name: 'Bantay' });
  const page = await openPhone({ as: carer });
  const mishaps = [
    (route) => route.fulfill({ status: 200, contentType: 'text/html', body: '<h1>Top up</h1>' }),
    (route) => route.fulfill({ status: 403, contentType: 'text/html', body: '<h1>Log in</h1>' }),
    (route) => route.fetch().then(() => route.abort()),
    (route) => route.continue(),
  ];
  await page.route('**/activities', (route) => mishaps.shift()(route));
  await button(page, 'I fed them: Bantay').click();

  await expect.poll(() => mishaps.length).toBe(0);
  await expect(text(page, /1 post/)).toBeHidden();
  expect(await carer.activity(dog, '?type=feeding')).toHaveLength(1);
});

test('a 401 leads back to Start and keeps the outbox', async ({ openPhone, server }) => {
  const carer = await Person.anonymous(server);
  const dog = await carer.tag({ name: 'Bantay' });
  const page = await openPhone({ as: carer });
  await text(page, 'Bantay').click();
  await button(page, 'Log care').click();
  await page.waitForLoadState('networkidle');
  await page.route(
    '**/activities',
    (route) => carer.delete('/session').then(() => route.continue()),
    { times: 1 },
  );
  await button(page, 'Save').click();

  await expect(text(page, /You were signed out/)).toBeVisible();
  await inspect(page, 'start-expired');
  await button(page, 'Start').click();
  await expectFirstCard(page, /Bantay.*Fed just now/);
  await expect.poll(() => new Person(server).activity(dog, '?type=feeding')).toHaveLength(1);
});

test('a screen whose code cannot load waits for the signal, and follows a new release', async ({
  openPhone,
  server,
}) => {
  const page = await openPhone({ as: await Person.anonymous(server) });
  await page.route(/screens-.*\.js$|\/health$/, (route) => route.abort());
  await page.reload();
  await page.getByRole('tab', { name: 'My Aspins' }).click();
  await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();

  // As if this page had come from the release before.
  await page.evaluate(() => document.querySelector('script[src*="entry"]').remove());
  page.once('domcontentloaded', () => page.unrouteAll());
  await page.route('**/health', (route) => route.continue());
  await expect(button(page, 'Add your first pet')).toBeVisible();
});

test('two tabs do not upload a waiting photo side by side', async ({ openPhone, server }) => {
  const tagger = await Person.anonymous(server);
  const page = await openPhone({ as: tagger });
  const uploads = [];
  await page.context().route('**/media', (route) => uploads.push(route));
  await startTag(page);
  await button(page, 'Tag this dog').click();
  await expect.poll(() => uploads).toHaveLength(1);

  const secondTab = await page.context().newPage();
  await secondTab.goto(`${server.url}/app/`);
  await expect(text(secondTab, '1 post waiting to send')).toBeVisible();
  expect(uploads).toHaveLength(1);
  await uploads[0].continue();
  await expect.poll(() => tagger.list('/dogs')).toHaveLength(1);
  await expect(text(secondTab, '1 post waiting to send')).toBeHidden();
});
