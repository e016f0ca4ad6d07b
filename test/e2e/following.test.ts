import { Person } from '../support/person';
import { button, cards, text } from './support/actions';
import { expect, HERE, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { signInByCode } from './support/signIn';

test('an anonymous user signs in and ends up following, and the Followed feed keeps step', async ({
  openPhone,
  server,
}) => {
  const tagger = await Person.anonymous(server);
  await tagger.tag({ name: 'Bantay' });
  await tagger.tag({ ...HERE, name: 'Tagpi' });
  const page = await openPhone({ as: await Person.anonymous(server) });
  await text(page, 'Tagpi').click();
  await button(page, 'Follow').click();
  await signInByCode(page, server, 'nena@example.com');
  await expect(button(page, 'Following')).toBeEnabled();
  await inspect(page, 'following');

  await button(page, 'Back').click();
  await page.getByRole('radio', { name: 'Followed' }).click();
  await expect(cards(page)).toHaveText([/Tagpi/]);

  await text(page, 'Tagpi').click();
  await page.route('**/follow', (route) => route.abort(), { times: 1 });
  await button(page, 'Following').click();
  await expect(text(page, /This needs a connection/)).toBeVisible();
  await button(page, 'Following').click();
  await expect(button(page, 'Follow')).toBeVisible();
  await button(page, 'Back').click();
  await expect(text(page, 'You’re not following any dogs yet')).toBeVisible();
});
