import { DAY_MS, HOUR_MS } from '@kapitaso/contract/limits';

import { Person } from '../support/person';
import { button, cards, expectFirstCard, scrollDown, text } from './support/actions';
import { expect, HERE, test } from './support/fixtures';
import { inspect } from './support/inspect';

test('the feed pages with few rows mounted, and a second start needs no reply', async ({
  openPhone,
  server,
}) => {
  const tagger = await Person.signedIn(server);
  for (let number = 1; number <= 25; number++) await tagger.tag({ name: `Dog ${number}.` });
  const page = await openPhone({ as: tagger });
  await expectFirstCard(page, 'Dog 25.');
  await expect(async () => {
    await scrollDown(page, 20_000);
    await expect(text(page, 'Dog 1.')).toBeVisible({ timeout: 500 });
  }).toPass();
  expect(await cards(page).count()).toBeLessThan(15);

  await page.waitForFunction(() => localStorage.getItem('kapitaso.replies')?.includes('Dog 25.'));
  await page.route(/\/dogs(\?|$)/, () => {});
  await page.reload();
  await expectFirstCard(page, 'Dog 25.');
});

test('“My barangay” asks which one the first time, and is remembered', async ({
  openPhone,
  server,
}) => {
  const tagger = await Person.anonymous(server);
  await tagger.tag({ ...HERE, name: 'Malapit' });
  await tagger.tag({ name: 'Malayo', barangayCode: '0102801001' });
  const page = await openPhone({ as: tagger });
  await page.getByRole('radio', { name: 'Followed' }).click();
  await expect(text(page, 'You’re not following any dogs yet')).toBeVisible();
  await page.getByRole('radio', { name: 'My barangay' }).click();
  await page.getByRole('textbox').fill(' BRGY teachers  village east');
  await expect(button(page, /^Teachers Village East/)).toBeVisible();
  await inspect(page, 'home-barangay');
  await button(page, /^Teachers Village East/).click();
  await expect(cards(page)).toHaveText([/Malapit/]);

  await page.reload();
  await expect(page.getByRole('radio', { name: 'My barangay' })).toBeChecked();
  await expect(cards(page)).toHaveText([/Malapit/]);
  await inspect(page, 'feed-barangay');
});

test('one tap feeds a dog without moving its card, and can be undone', async ({
  openPhone,
  server,
}) => {
  const carer = await Person.anonymous(server);
  const dog = await carer.tag({ name: 'Tagpi' });
  await carer.tag({ name: 'Puti' });
  const page = await openPhone({ as: carer });
  await button(page, 'I fed them: Tagpi').click();
  await expect.poll(() => carer.activity(dog, '?type=feeding')).toHaveLength(1);
  await expect(text(page, 'Fed just now')).toBeVisible();
  await expectFirstCard(page, 'Puti');

  await button(page, 'Undo').click();
  await expect.poll(() => carer.activity(dog, '?type=feeding')).toEqual([]);
  await expect(text(page, 'Fed just now')).toBeHidden();
  await expect(button(page, 'New activity')).toBeHidden();
});

test('a phone whose clock is days behind still tells and posts the true time', async ({
  openPhone,
  server,
}) => {
  const carer = await Person.anonymous(server);
  const dog = await carer.tag({ name: 'Tagpi' });
  await server.advance(3 * DAY_MS);
  const page = await openPhone({ as: carer });
  await expectFirstCard(page, '3 d ago');
  await button(page, 'I fed them: Tagpi').click();
  await expect
    .poll(async () => +server.clock.now() - Date.parse((await carer.profile(dog)).lastFedAt))
    .toBeLessThan(HOUR_MS);
});

test('a neighbour’s note raises a pill, and reorders the feed only when that is pressed', async ({
  openPhone,
  server,
}) => {
  const neighbour = await Person.anonymous(server);
  const dog = await neighbour.tag({ name: 'Tagpi' });
  await neighbour.tag({ name: 'Puti' });
  const page = await openPhone({ as: await Person.anonymous(server) });
  await expectFirstCard(page, 'Puti');
  await neighbour.log(dog, 'tagNote', { note: 'Limping', conditions: ['injured'] });
  await expect(button(page, 'New activity')).toBeVisible();
  await expectFirstCard(page, 'Puti');
  await inspect(page, 'feed-news');

  await button(page, 'New activity').click();
  await expectFirstCard(page, /Tagpi.*Limping.*Injured/);

  await neighbour.log(dog, 'feeding');
  await expect(button(page, 'New activity')).toBeVisible();
  await page.getByRole('radio', { name: 'Followed' }).click();
  await expect(button(page, 'New activity')).toBeHidden();
});

test('the language follows the phone and can be switched, and an unknown link is friendly', async ({
  openPhone,
}) => {
  const page = await openPhone({ locale: 'fil-PH', at: '/no/such/place' });
  await expect(text(page, 'Naligaw yata tayo')).toBeVisible();
  await inspect(page, 'unknown-link');
  await button(page, 'Pumunta sa feed').click();
  await expect(button(page, 'Tara na')).toBeVisible();
  await button(page, 'English').click();
  await page.reload();
  await expect(button(page, 'Start')).toBeVisible();
});
