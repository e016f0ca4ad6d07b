import { Person } from '../../support/person';
import { button, expectFirstCard, text } from '../support/actions';
import { expect, HERE, test } from '../support/fixtures';
import { inspect } from '../support/inspect';

test('acceptance check 9: three reports of an incorrect sighting hide a stray from everyone', async ({
  openPhone,
  server,
}) => {
  const tagger = await Person.anonymous(server);
  const dog = await tagger.tag({ ...HERE, name: 'Multo' });
  const onlooker = await Person.anonymous(server);
  const feed = await openPhone({ as: onlooker });
  const map = await openPhone({ as: onlooker, at: '/map' });
  const pin = map.getByRole('button', { name: 'Multo' });

  for (const reporters of [1, 2, 3]) {
    await expectFirstCard(feed, 'Multo');
    await expect(pin).toBeVisible();
    const page = await openPhone({ at: `/dogs/${dog.id}` });
    await button(page, 'More options').click();
    await button(page, 'Report').click();
    await page.getByRole('radio', { name: 'Incorrect sighting' }).click();
    if (reporters === 1) await inspect(page, 'report');
    const sent = page.waitForResponse(/\/reports$/);
    await button(page, 'Send report').click();
    await sent;
    if (reporters < 3) continue;
    await expect(text(page, 'This dog isn’t here any more')).toBeVisible();
    await inspect(page, 'dog-gone');
  }

  await expect(text(feed, 'No dogs tagged near you yet')).toBeVisible();
  await expect(pin).toBeHidden();
  await expect.poll(() => feed.evaluate(() => JSON.stringify(localStorage))).not.toContain('Multo');
});
