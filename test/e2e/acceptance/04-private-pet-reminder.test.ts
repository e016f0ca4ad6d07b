import { Person } from '../../support/person';
import { button, cardTexts, text } from '../support/actions';
import { expect, HERE, test } from '../support/fixtures';
import { inspect } from '../support/inspect';
import {
  reminders,
  saveReminder,
  startClockAt,
  startReminder,
  watchNotifications,
} from '../support/pets';

test('acceptance check 4: a private pet is in no feed or map, and its weekly reminder fires', async ({
  openPhone,
  server,
}) => {
  const owner = await Person.anonymous(server);
  await owner.tag({ ...HERE, name: 'Tagpi' });
  const page = await openPhone({
    as: owner,
    at: '/pets',
    permissions: ['geolocation', 'notifications'],
  });
  await startClockAt(page, '2027-01-09T08:00');
  const notifications = await watchNotifications(page);

  await button(page, 'Add your first pet').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Bantay');
  await button(page, 'Save pet').click();
  await expect(button(page, 'Report missing')).toBeVisible();
  await inspect(page, 'pet-bare');
  await startReminder(page, {
    type: 'Walk',
    title: 'Park walk',
    firstAt: '2027-01-23T17:30',
    repeat: 'Weekly',
  });
  await expect(text(page, 'reminders alert only while Kapitaso is open')).toBeVisible();
  await saveReminder(page);
  await expect(reminders(page, 'Upcoming')).toContainText(
    /Park walk.*Jan 23, 2027, 5:30 PM.*Weekly/,
  );

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(page.getByRole('button', { name: /Tagpi/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Bantay/ })).toHaveCount(0);
  await page.getByRole('tab', { name: 'Feed' }).click();
  await expect.poll(() => cardTexts(page)).toEqual([expect.stringContaining('Tagpi')]);

  // The Saturday before the first date passes in silence.
  await page.clock.pauseAt(new Date('2027-01-16T17:30+08:00'));
  for (const [week, day] of ['2027-01-23', '2027-01-30'].entries()) {
    const at = Date.parse(`${day}T17:30+08:00`);
    await page.clock.pauseAt(at - 1000);
    await expect(text(page, 'Reminder for Bantay')).toBeHidden();
    expect(await notifications()).toHaveLength(week);
    await page.clock.runFor(1000);
    await expect(text(page, 'Reminder for Bantay: Park walk')).toBeVisible();
    expect((await notifications()).slice(week)).toEqual([
      { title: 'Park walk', body: 'Time for Bantay’s walk.', at },
    ]);
  }

  await page.clock.runFor(1000);
  await button(page, 'View').click();
  await page.clock.resume();
  await expect(reminders(page, 'Overdue')).toContainText(/Park walk.*Today, 5:30 PM/);
});
