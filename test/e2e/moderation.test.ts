import { Person } from '../support/person';
import { button, cards, cardTexts, expectFirstCard, scrollDown, text } from './support/actions';
import { expect, HERE, test } from './support/fixtures';
import { inspect } from './support/inspect';

test('a reader reports a note and hides its author, and a moderator bans them', async ({
  openPhone,
  server,
}) => {
  const [reader, scammer] = [await Person.anonymous(server), await Person.anonymous(server)];
  const dog = await reader.tag({ ...HERE, name: 'Tagpi' });
  await scammer.log(dog, 'tagNote', { note: 'Send GCash for his vet bill' });

  const page = await openPhone({ as: reader, at: `/dogs/${dog.id}` });
  await expect(text(page, 'Recent activity')).toBeVisible();
  await scrollDown(page);
  const options = button(cards(page).filter({ hasText: 'GCash' }), 'Options for this entry');
  await options.click();
  await inspect(page, 'post-options');
  await button(page, 'Report').click();
  await button(page, 'Send report').click();
  await expect(text(page, 'Choose one.')).toBeVisible();
  await page.getByRole('radio', { name: 'Fraud' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('He is not sick.');
  await button(page, 'Send report').click();
  await options.click();
  await button(page, /^Hide this person’s posts/).click();
  await expect(text(page, 'GCash')).toHaveCount(0);

  const desk = await openPhone({
    as: await Person.signedIn(server, 'moderator'),
    at: '/moderation',
  });
  await expectFirstCard(desk, /Tagpi.*Fraud.*He is not sick.*Reported entry.*Send GCash/);
  await inspect(desk, 'moderation-queue');
  await button(desk, 'Ban author').click();
  await button(desk.getByRole('dialog'), 'Ban author').click();
  await expect(text(desk, 'No open reports')).toBeVisible();
  await inspect(desk, 'moderation-empty');
  expect(await new Person(server).activity(dog)).toMatchObject([{ first: true }]);
  await expect(scammer.log(dog, 'feeding')).rejects.toThrow('403 banned');
});

test('a moderator hides, restores and brings back a living dog, and each is recorded', async ({
  openPhone,
  server,
}) => {
  const tagger = await Person.anonymous(server);
  const dog = await tagger.tag({ ...HERE, name: 'Tagpi' });
  await (await Person.anonymous(server)).report(dog, { reason: 'abuse' });
  const desk = await openPhone({
    as: await Person.signedIn(server, 'moderator'),
    at: '/moderation',
  });
  await button(desk, 'Hide').click();
  await expect(text(desk, 'No open reports')).toBeVisible();
  await desk.getByRole('radio', { name: 'Hidden' }).click();
  await expect(cards(desk).locator('img')).toHaveJSProperty('naturalWidth', 32);
  await button(desk, 'Restore').click();
  await expect(text(desk, 'No hidden profiles')).toBeVisible();

  await tagger.reportDeath(dog);
  const page = await openPhone({ at: `/dogs/${dog.id}/report?alive=true` });
  await expect(page.getByRole('textbox')).toHaveValue('This dog is alive.');
  await inspect(page, 'report-alive');
  const sent = page.waitForResponse(/\/reports$/);
  await button(page, 'Send report').click();
  await sent;
  await desk.getByRole('radio', { name: 'Reported' }).click();
  await button(desk, 'Restore').click();
  await expect.poll(() => tagger.profile(dog)).toMatchObject({ status: 'active' });

  await desk.getByRole('radio', { name: 'History' }).click();
  await expect
    .poll(async () => (await cardTexts(desk)).join())
    .toMatch(/restored.*restored.*hidden/);
  await inspect(desk, 'moderation-history');
});

test('the Moderation screen is closed to everyone else', async ({ openPhone, server }) => {
  const page = await openPhone({ as: await Person.signedIn(server), at: '/moderation' });
  await expect(text(page, 'For moderators only')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);
});
