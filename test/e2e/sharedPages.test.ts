import { Person } from '../support/person';
import { button, text } from './support/actions';
import { expect, HERE, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { signInByCode } from './support/signIn';

test('the pages fit a small phone, day and night, and lead to a sighting and to deleting an account', async ({
  server,
  openPhone,
}) => {
  test.slow();
  const owner = await Person.signedIn(server);
  const name = `<b>${'W'.repeat(37)}`;
  const pet = await owner.reportMissing({
    ...HERE,
    name,
    description: 'w'.repeat(500),
    colours: ['tan'],
  });
  await owner.see(pet, { note: 'Sa palengke', photoKey: await owner.upload() });
  const found = await owner.reportMissing();
  await owner.post(`/dogs/${found.id}/found`);
  const stray = await owner.tag({ note: 'Mabait', conditions: ['thin'] });
  await owner.post(`/polls/${stray.poll?.id}/options`, { name: 'W'.repeat(20) });
  const remembered = await owner.tag({ name });
  await owner.reportDeath(remembered);

  // A stranger starts outside the app.
  const page = await openPhone({
    at: '/../rules',
    viewport: { width: 320, height: 640 },
  });
  const link = (words: string) => page.getByRole('link', { name: words, exact: true });
  const paths = {
    found: `/d/${found.id}`,
    stray: `/d/${stray.id}`,
    keepsake: `/d/${remembered.id}`,
    gone: '/d/gone',
    rules: '/rules',
    privacy: '/privacy',
    deletion: '/delete-account',
    missing: `/d/${pet.id}`,
  };
  for (const [kind, path] of Object.entries(paths)) {
    await page.goto(server.url + path);
    expect(await page.evaluate(() => document.documentElement.scrollWidth), kind).toBe(320);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await inspect(page, `page-${kind}`);
    }
  }

  await link('Filipino').click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(`Nawawala si ${name}`);
  await expect(link('Nakita ko siya')).toBeInViewport({ ratio: 1 });
  await link('Nakita ko siya').click();
  await expect(text(page, `I saw ${name}`)).toBeVisible();

  await page.goto(`${server.url}/delete-account`);
  await link('Open my account').click();
  await button(page, /^Sign in/).click();
  await signInByCode(page, server, (await owner.get('/account')).email);
  await button(page, 'Delete account').click();
  await button(page, 'Delete my account').click();
  await expect.poll(async () => (await owner.send('GET', '/account')).status).toBe(401);
  await page.goto(server.url + paths.missing);
  await expect(text(page, 'This dog isn’t here any more')).toBeVisible();
});
