import { DAY_MS } from '@kapitaso/contract/limits';
import { manilaDate } from '@kapitaso/contract/manila';
import type { Page } from '@playwright/test';

import { Person } from '../support/person';
import { freshPlace } from '../support/places';
import { button, cards, expectFirstCard, goOffline, scrollDown, text } from './support/actions';
import { tagAndMourn } from './support/alaala';
import { expect, HERE, HERE_NAME, test } from './support/fixtures';
import { inspect } from './support/inspect';

const MORE_THAN_A_PAGE = Array.from({ length: 21 }, (_, index) => index + 1);

function scrollTo(page: Page, words: string) {
  return expect(async () => {
    await scrollDown(page, 3000);
    await expect(text(page, words)).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
}

test('the tab pages, filters, searches, lifts today’s dogs, stays live and works offline', async ({
  openPhone,
  server,
}) => {
  const tagger = await Person.signedIn(server);
  await tagAndMourn(tagger, { name: 'Niño' }, { story: 'Ang pinakauna.' });
  await Promise.all(MORE_THAN_A_PAGE.map(() => tagAndMourn(tagger, freshPlace())));
  const passedOn = manilaDate(new Date(server.clock.now().getTime() - 40 * DAY_MS));
  const puti = await tagAndMourn(tagger, { name: 'Putî' }, { passedOn });
  const page = await openPhone({ as: tagger, at: '/alaala' });
  const search = page.getByRole('textbox', { name: 'Search by name' });

  await expect(page.getByRole('region', { name: 'Remembered today' })).toContainText(
    /40th day.*Putî/,
  );
  await inspect(page, 'alaala');
  await search.pressSequentially(' NINO');
  await expectFirstCard(page, 'Niño');
  await search.fill('Muning');
  await expect(text(page, 'No one by that name')).toBeVisible();
  await inspect(page, 'alaala-no-match');
  await button(page, 'Clear').click();
  await expectFirstCard(page, 'Putî');
  await scrollTo(page, 'Ang pinakauna.');

  await page.getByRole('radio', { name: 'My barangay' }).click();
  await page.getByRole('textbox', { name: 'Search barangay or city' }).fill(HERE_NAME);
  await page.getByRole('dialog').getByRole('button', { name: HERE_NAME }).first().click();
  await expect(cards(page)).toHaveCount(2);
  await tagAndMourn(tagger, { name: 'Kape' });
  await expectFirstCard(page, 'Kape');
  await tagger.delete(`/dogs/${puti.id}/memorial`);
  await expect(text(page, 'Putî')).toHaveCount(0);

  await goOffline(page);
  await search.fill('nino');
  await expect(cards(page)).toHaveText([/Niño/]);
  await inspect(page, 'alaala-offline');
});

test('a memorial tells a life from its records, to somebody with only an old link', async ({
  openPhone,
  server,
}) => {
  const [tagger, carer] = [await Person.anonymous(server), await Person.anonymous(server)];
  const dog = await tagger.tag({ ...HERE, note: 'Sa tapat ng bakery.' });
  await carer.post(`/polls/${dog.poll.id}/options`, { name: 'Pandesal' });
  for (const voter of [tagger, carer])
    await voter.post(`/polls/${dog.poll.id}/votes`, { name: 'Pandesal' });
  await Promise.all(
    MORE_THAN_A_PAGE.map(async () => carer.log(dog, 'feeding', { photoKey: await carer.upload() })),
  );
  await tagger.log(dog, 'feeding');
  await tagger.log(dog, 'vetVisit');
  await server.advance(8 * DAY_MS);
  await tagger.reportDeath(dog);
  await carer.post(`/dogs/${dog.id}/memorial/candles`);

  const page = await openPhone({ at: `/dogs/${dog.id}` });
  await expect(page.getByRole('listitem')).toHaveText([
    /First tagged in Teachers Village East, Quezon City.*“Sa tapat ng bakery.”/,
    /Named Pandesal by the neighbours.*Won with 2 of 2 votes/,
    /Fed 22 times by 2 neighbours/,
    /Taken to the vet once/,
    /The neighbours said goodbye/,
  ]);
  await expect(text(page, '1 candle lit')).toBeVisible();
  await inspect(page, 'memorial');
  await button(page, 'Light a candle').click();
  await expect(text(page, '2 candles lit')).toBeVisible();
  await page.reload();
  await expect(text(page, 'Yours is burning')).toBeVisible();
  await server.advance(DAY_MS);
  await carer.post(`/dogs/${dog.id}/memorial/candles`);
  await button(page, 'Light a candle').click();
  await expect(text(page, '4 candles lit')).toBeVisible();

  await button(page, /^Photo 2,/).hover();
  await inspect(page, 'memorial-gallery');
  await button(page, /^Photo 2,/).hover();
  await expect(async () => {
    await page.mouse.wheel(4000, 0);
    await expect(button(page, /^Photo 22,/)).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await button(page, /^Photo 22,/).click();
  await expect(text(page, 'Photo 22 of 22')).toBeVisible();
  await button(page, 'Close').click();

  await button(page, 'Share').click();
  await expect(text(page, 'Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(`/d/${dog.id}`);
  await button(page, 'More options').click();
  await expect(button(page, 'Marked by mistake')).toBeHidden();
  await button(page, /^This dog is alive/).click();
  await expect(text(page, 'Have you seen this dog alive?')).toBeVisible();
});

test('remembrances page, arrive live, wait for a signal, and can be deleted or hidden', async ({
  openPhone,
  server,
}) => {
  const tagger = await Person.anonymous(server);
  const dog = await tagAndMourn(tagger, { name: 'Tagpi' });
  const remember = (words: string) => tagger.add(dog, 'memorial/messages', { text: words });
  const onServer = async () =>
    (await tagger.list(`/dogs/${dog.id}/memorial/messages`)).map((message) => message.text);
  for (const number of MORE_THAN_A_PAGE) await remember(`Alaala bilang ${number}.`);
  const page = await openPhone({
    as: await Person.anonymous(server),
    at: `/dogs/${dog.id}/memorial`,
  });
  await scrollTo(page, 'Alaala bilang 1.');

  await goOffline(page);
  await button(page, 'Leave a remembrance').click();
  await page.getByRole('textbox', { name: 'Your message' }).fill('Salamat, <i>Tagpi</i> 🕯️');
  await inspect(page, 'remembrance');
  await button(page, 'Send').click();
  await expect(cards(page).filter({ hasText: /Salamat.*Pending/ })).toBeInViewport();
  await inspect(page, 'remembrance-pending');
  await page.context().setOffline(false);
  await expect(button(page, 'Delete your message')).toBeVisible();
  expect((await onServer()).slice(0, 2)).toEqual(['Salamat, <i>Tagpi</i> 🕯️', 'Alaala bilang 21.']);

  await remember('Hanggang sa muli.');
  await expectFirstCard(page, 'Hanggang sa muli.');
  await button(cards(page).filter({ hasText: 'Hanggang' }), 'Options for this message').click();
  await button(page, /^Hide this person’s posts/).click();
  await expect(cards(page)).toHaveText([/Salamat/]);
  await expect(text(page, 'Their story')).toBeHidden();

  await button(page, 'Delete your message').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'No messages yet')).toBeVisible();
  expect((await onServer()).join()).not.toContain('Salamat');
});
