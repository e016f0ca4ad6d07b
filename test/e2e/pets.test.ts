import { Person } from '../support/person';
import { addPhoto, button, cards, expectFirstCard, text } from './support/actions';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { reminders, saveReminder, startClockAt, startReminder } from './support/pets';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });

async function openMyAspins({ openPhone, server }) {
  const page = await openPhone({ as: await Person.anonymous(server), at: '/pets' });
  await startClockAt(page, '2027-01-09T08:00');
  await expect(button(page, 'Add your first pet')).toBeVisible();
  return page;
}

test('a pet is added, edited, reminded of and deleted, all with no request', async ({
  openPhone,
  server,
}) => {
  const page = await openMyAspins({ openPhone, server });
  await inspect(page, 'pets-empty');
  const sent = [];
  page.on('request', (request) =>
    sent.push(`${request.method()} ${request.url().replace(server.url, '')}`),
  );
  const frames = [];
  page.on('websocket', (socket) => socket.on('framesent', ({ payload }) => frames.push(payload)));

  await button(page, 'Add your first pet').click();
  await field(page, 'Birthday').fill('2027-01-10');
  await button(page, 'Save pet').click();
  await expect(page.getByRole('alert')).toHaveText([
    'This can’t be blank.',
    'This can’t be in the future.',
  ]);
  await addPhoto(page);
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await field(page, 'Name').fill('  Brownie ');
  await field(page, 'Birthday').fill('2023-03-14');
  await page.getByRole('radio', { name: 'Female' }).click();
  await inspect(page, 'pet-editor');

  await page.reload();
  await field(page, 'Breed note').fill('Aspin, maybe part Labrador');
  await page.getByRole('checkbox', { name: 'Tan' }).click();
  await field(page, 'Private notes').fill('Allergic to chicken');
  await button(page, 'Save pet').click();
  await expect(page.getByRole('heading', { name: 'Brownie', exact: true })).toBeVisible();
  await expect(button(page, 'Photo of Brownie').locator('img')).toHaveAttribute('src', /^blob:/);
  for (const fact of ['3 years', 'Mar 14', '64 days', 'Allergic to chicken'])
    await expect(text(page, fact)).toBeVisible();
  const address = page.url();

  await startReminder(page, {
    type: 'Medication',
    title: 'Deworming',
    firstAt: '2027-01-30T07:00',
    repeat: 'Monthly',
  });
  await expect(page.getByRole('listitem')).toContainText(['Jan 30', 'Feb 28', 'Mar 30', 'Apr 30']);
  await inspect(page, 'reminder-editor');
  await saveReminder(page);

  await button(page, 'Edit pet').click();
  await field(page, 'Name').fill('Typo');
  await button(page, 'Back').click();
  await button(page, 'Edit pet').click();
  await button(page, 'Discard').click();
  await expect(field(page, 'Name')).toHaveValue('Brownie');
  await field(page, 'Name').fill('Mingga');
  await button(page, 'Save pet').click();
  await button(page, 'Photo of Mingga').scrollIntoViewIfNeeded();
  await inspect(page, 'pet');
  await button(page, 'Back').click();
  await expectFirstCard(page, /Mingga.*Labrador.*Female.*3 years.*Deworming.*Jan 30, 2027/);
  await inspect(page, 'pets');

  await button(page, /^Mingga/).click();
  await button(page, 'Delete pet').click();
  await inspect(page, 'pet-delete');
  await button(page, 'Delete').click();
  await expect(button(page, 'Add your first pet')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    /Mingga|Deworming|device~/,
  );

  // What any open app fetches: its own files, the feed, and the server's and account's state.
  const ambient = /^GET (blob:|data:|\/dogs$|\/(app|health|config|account|notifications)\b)/;
  expect(sent.filter((request) => !ambient.test(request))).toEqual([]);
  expect([...sent, ...frames].join()).not.toMatch(
    new RegExp(`Brownie|Mingga|${address.split('/').at(-1)}`),
  );

  await page.goto(address);
  await expect(text(page, 'This pet isn’t on this device')).toBeVisible();
});

test('reminders come due after a long sleep, and are ticked, edited and deleted', async ({
  openPhone,
  server,
}) => {
  const page = await openMyAspins({ openPhone, server });
  await button(page, 'Add your first pet').click();
  await field(page, 'Name').fill('Bantay');
  await button(page, 'Save pet').click();

  await startReminder(page, {
    type: 'Vet',
    title: '',
    firstAt: '2027-01-09T07:00',
    repeat: 'None',
  });
  await button(page, 'Save reminder').click();
  await expect(page.getByRole('alert')).toContainText(['can’t be blank', 'That time has passed']);
  await inspect(page, 'reminder-errors');
  await button(page, 'Anti-rabies shot').click();
  await page.getByRole('radio', { name: 'Yearly' }).click();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await page.getByLabel('First date and time').fill('2027-03-01T09:00');
  await saveReminder(page);
  await expect(text(page, /won’t alert you outside this tab/)).toBeVisible();
  await startReminder(page, {
    type: 'Walk',
    title: 'Evening walk',
    firstAt: '2027-03-01T17:00',
    repeat: 'Daily',
  });
  await saveReminder(page);

  await page.clock.fastForward(10_000);
  await expect(page.getByRole('alert')).toBeHidden();

  // A sleeping laptop's clock moves on while its timers stand still.
  await page.clock.setSystemTime(new Date('2027-03-01T11:00+08:00'));
  await page.clock.fastForward(30_000);
  await expect(text(page, 'Reminder for Bantay: Anti-rabies shot')).toBeVisible();
  await expect(reminders(page, 'Overdue')).toContainText(/Anti-rabies shot.*Today, 9:00 AM/);

  await page.getByRole('checkbox', { name: 'Anti-rabies shot' }).click();
  await expect(reminders(page, 'Overdue')).toBeHidden();
  await button(page, 'Undo').click();
  await page.getByRole('checkbox', { name: 'Evening walk' }).click();
  await page.reload();
  await expect(reminders(page, 'Done')).toContainText(/Evening walk.*Next: Tomorrow, 5:00 PM/);
  await inspect(page, 'pet-reminders');

  await button(reminders(page, 'Overdue'), /^Anti-rabies shot/).click();
  await page.getByLabel('First date and time').fill('2027-03-02T09:00');
  await saveReminder(page);
  await button(reminders(page, 'Upcoming'), /^Anti-rabies shot/).click();
  await button(page, 'Delete reminder').click();
  await expect(reminders(page, 'Done')).toBeVisible();
  await expect(reminders(page, 'Upcoming')).toBeHidden();
  await button(page, 'Undo').click();
  await expect(reminders(page, 'Upcoming')).toContainText(/Anti-rabies shot.*Tomorrow, 9:00 AM/);

  await button(page, /^Mark as passed away/).click();
  await page.locator('textarea').fill('Mabait at laging nakangiti.');
  await button(page, 'Create the memorial').click();
  await expect(page).toHaveURL(/memorial$/);
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'My Aspins' }).click();
  await expect(button(page, 'Remembered in Alaala Bantay')).toBeVisible();
  await expect(cards(page)).toHaveCount(0);
});
