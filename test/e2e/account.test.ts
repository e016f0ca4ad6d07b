import { Person } from '../support/person';
import { button, goOffline, text } from './support/actions';
import { expect, HERE, HERE_NAME, test } from './support/fixtures';
import { inspect } from './support/inspect';

test('choices reach the account, those made offline too', async ({ openPhone, server }) => {
  const me = await Person.signedIn(server, 'moderator');
  const dog = await (await Person.anonymous(server)).tag({ note: 'Ang ingay!' });
  const [note] = await me.activity(dog);
  await me.post(`/dogs/${dog.id}/mutes`, { activityId: note.id });
  const account = () => me.get('/account');
  const page = await openPhone({ as: me, at: '/account' });

  await button(page, /^Display name/).click();
  await page.getByRole('textbox', { name: 'Display name' }).fill('  Aling   Niña ');
  await inspect(page, 'account-name');
  await button(page, 'Save').click();
  await expect(button(page, 'Display name Aling Niña')).toBeVisible();
  await expect(button(page, /^Moderation/)).toBeVisible();
  await inspect(page, 'account');

  await text(page, 'Look-alikes').click();
  await button(page, /Posts by 1 person are hidden/).click();
  await button(page, 'Show again').click();
  await expect(text(page, 'You see everyone’s posts')).toBeVisible();
  await expect.poll(account).toMatchObject({
    displayName: 'Aling Niña',
    mutedPeople: 0,
    alerts: { lookAlikes: false, followedDogs: true },
  });

  await goOffline(page);
  await text(page, 'Dogs you follow').click();
  await expect(text(page, /^This needs a connection/)).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Dogs you follow' })).toBeChecked();
  await button(page, /^Home barangay/).click();
  await page.getByRole('textbox', { name: 'Search barangay or city' }).fill(HERE_NAME);
  await page.getByRole('button', { name: HERE_NAME }).first().click();
  await button(page, /^Language/).click();
  await inspect(page, 'account-language');
  await page.getByRole('radio', { name: 'Filipino' }).click();
  await expect(text(page, 'Tungkol sa iyo')).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(account).toMatchObject({ language: 'fil', homeBarangay: HERE.barangayCode });
});

test('signing out warns of a waiting post, keeps it, and leaves no reply behind', async ({
  openPhone,
  server,
}) => {
  const me = await new Person(server).signIn(server, 'nena@example.com');
  const dog = await me.tag({ name: 'Tagpi' });
  const page = await openPhone({ as: me, at: `/dogs/${dog.id}` });
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  const busy = { status: 503, json: { code: 'unavailable', message: 'Busy.' } };
  await page.route('**/activities', (route) =>
    route.request().method() === 'POST' ? route.fulfill(busy) : route.fallback(),
  );
  await button(page, 'Log care').click();
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await button(page, 'Account').click();
  await expect.poll(stored).toContain('nena@example.com');

  await button(page, 'Sign out').click();
  await expect(text(page, /^1 post hasn’t been sent yet/)).toBeVisible();
  await inspect(page, 'account-sign-out');
  await button(page, 'Sign out anyway').click();
  await expect(text(page, 'Free. No account needed.')).toBeVisible();
  await expect.poll(stored).not.toContain('nena@example.com');
  await expect(me.get('/account')).rejects.toThrow('401');

  await page.unrouteAll();
  await button(page, 'Start').click();
  await expect.poll(() => new Person(server).activity(dog, '?type=feeding')).toHaveLength(1);
});

test('an anonymous user deletes their account, and their tag stays with no name on it', async ({
  openPhone,
  server,
}) => {
  const me = await Person.anonymous(server);
  await me.patch('/account', { displayName: 'Mang Ben' });
  const dog = await me.tag({ note: 'Laging nasa tapat ng bakery.' });
  const page = await openPhone({ as: me });
  await button(page, 'Alerts').click();
  await expect(text(page, 'Hear from your neighbours')).toBeVisible();
  await inspect(page, 'inbox-anonymous');
  await button(page, 'Back').click();

  await button(page, 'Account').click();
  await expect(page.getByRole('switch')).toHaveCount(1);
  await expect(button(page, /^Moderation/)).toBeHidden();
  await expect(text(page, /^Kapitaso \d+\.\d+\.\d+$/)).toBeVisible();
  await inspect(page, 'account-anonymous');
  await button(page, 'Delete account').click();
  await inspect(page, 'account-delete');
  await button(page, 'Delete my account').click();

  await expect(text(page, 'Free. No account needed.')).toBeVisible();
  await expect(me.get('/account')).rejects.toThrow('401');
  expect(await new Person(server).activity(dog)).toMatchObject([
    { note: 'Laging nasa tapat ng bakery.', by: null },
  ]);
});
