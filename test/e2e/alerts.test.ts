import { PAGE_SIZE } from '@kapitaso/contract/limits';

import { Person } from '../support/person';
import { button, cardTexts, expectFirstCard, scrollDown, text } from './support/actions';
import { expect, HERE, test } from './support/fixtures';
import { inspect } from './support/inspect';

test('alerts arrive live, are counted on the bell, and stay in the inbox', async ({
  openPhone,
  server,
}) => {
  const me = await Person.signedIn(server);
  const neighbour = await Person.anonymous(server);
  const stray = await neighbour.tag({ name: 'Tagpi' });
  const pet = await me.reportMissing(HERE);
  await me.put(`/dogs/${stray.id}/follow`);
  await neighbour.log(stray, 'feeding');
  await server.jobs.runDue();
  for (let sightings = 0; sightings < PAGE_SIZE; sightings++) await neighbour.see(pet);

  const page = await openPhone({ as: me, permissions: ['notifications'] });
  const notified = await page.evaluateHandle(() => {
    const titles = [];
    window.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        titles.push(title);
      }
    };
    return titles;
  });
  await button(page, 'Alerts, 21 unread').click();
  await expectFirstCard(page, /Someone saw Bantay.*M\s*New/);
  await expect(async () => {
    await scrollDown(page, 2000);
    expect((await cardTexts(page)).at(-1)).toContain('A neighbour fed Tagpi.New');
  }).toPass();
  await button(page, /^News of Tagpi/).click();
  await expect(page).toHaveURL(new RegExp(stray.id));
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(button(page, 'Alerts')).toBeVisible();

  await neighbour.see(pet, { withMe: true });
  await expect(text(page, 'Someone says Bantay is safe with them')).toBeVisible();
  await button(page, 'Open').click();
  await expect(page).toHaveURL(new RegExp(pet.id));
  expect(await notified.jsonValue()).toEqual(['Someone says Bantay is safe with them']);
  await button(page, 'Back').click();

  await button(page, 'Alerts, 1 unread').click();
  await expectFirstCard(page, /safe with them/);
  await expect.poll(() => me.get('/notifications')).toMatchObject({ unread: 0 });
  await expect(text(page, /^New$/)).toHaveCount(1);
  await inspect(page, 'inbox');

  await button(page, 'Back').click();
  await page.context().setOffline(true);
  await button(page, /^Alerts/).click();
  await expect(text(page, /You’re offline/)).toBeVisible();
  await expectFirstCard(page, /safe with them/);
});
