import { DAY_MS } from '@kapitaso/contract/limits';
import { manilaDate } from '@kapitaso/contract/manila';

import { Person } from '../support/person';
import { button, cards, expectFirstCard, scrollDown, text } from './support/actions';
import { openTab, startFarewell, storyBox } from './support/alaala';
import { expect, HERE, test } from './support/fixtures';
import { inspect } from './support/inspect';

test('a story outlasts mistakes, a restart, a cut line, and others confirming first', async ({
  openPhone,
  server,
}) => {
  const tagger = await Person.anonymous(server);
  const dog = await tagger.tag({ ...HERE, name: 'Tagpi' });
  const page = await openPhone({
    as: await Person.anonymous(server),
    at: `/dogs/${dog.id}/farewell`,
  });
  const send = button(page, 'Confirm and send');
  const day = page.getByLabel('Day of passing', { exact: true });

  await send.click();
  await expect(text(page, 'This can’t be blank.')).toBeVisible();
  await storyBox(page).fill('🐕'.repeat(2001));
  await expect(text(page, 'Use at most 2000 characters')).toBeVisible();
  await storyBox(page).fill('Mabait siya.');
  await button(page, 'I’ll miss…').click();
  await page.keyboard.type('the ears.');
  await day.fill(manilaDate(new Date(Date.now() + 2 * DAY_MS)));
  await send.click();
  await expect(text(page, 'This can’t be in the future.')).toBeInViewport();
  await day.fill('2024-02-29');

  await page.reload();
  await expect(storyBox(page)).toHaveValue('Mabait siya.\n\nI’ll miss the ears.');
  await expect(day).toHaveValue('2024-02-29');
  await page.route('**/memorial', (route) => route.abort(), { times: 1 });
  await send.click();
  await expect(text(page, 'Your words are safe on this device')).toBeVisible();
  await inspect(page, 'farewell-offline');

  await tagger.reportDeath(dog, { story: 'Ang bantay ng kanto.' });
  await expect(text(page, 'The memorial opened while you were writing')).toBeVisible();
  await send.click();
  await expect(text(page, 'Ang bantay ng kanto.')).toBeVisible();
  await scrollDown(page, 3000);
  await expectFirstCard(page, 'I’ll miss the ears.');
  await expect(cards(page)).toHaveCount(1);
});

test('only its owner says that a missing pet has died; a lost reply and an undo lose nothing', async ({
  openPhone,
  server,
}) => {
  const owner = await Person.signedIn(server);
  const pet = await owner.reportMissing(HERE);
  const neighbour = await openPhone({
    as: await Person.anonymous(server),
    at: `/dogs/${pet.id}/farewell`,
  });
  await expect(text(neighbour, 'This is for the owner to say')).toBeVisible();

  const page = await openPhone({ as: owner, at: `/dogs/${pet.id}/farewell` });
  await storyBox(page).fill('Sampung taon ka naming kasama.');
  await page.route('**/memorial', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Create the memorial').click();

  await button(page, 'Edit the story').click();
  await storyBox(page).fill('Labing-isang taon ka naming kasama.');
  await inspect(page, 'memorial-edit');
  await button(page, 'Save').click();
  await expect(text(neighbour, 'Labing-isang taon')).toBeVisible();
  await expect(text(neighbour, 'Went missing in Teachers Village East')).toBeVisible();
  await expect(button(neighbour, 'Edit the story')).toBeHidden();

  await button(page, 'More options').click();
  await button(page, 'Marked by mistake').click();
  await button(page, 'Yes, still with us').click();
  await expect(button(neighbour, 'I saw them')).toBeVisible();
  await expect(button(page, 'Mark as Found')).toBeVisible();
  await startFarewell(page);
  await expect(storyBox(page)).toHaveValue('Labing-isang taon ka naming kasama.');
});

test('one’s own pet is remembered on the device alone', async ({ openPhone, server }) => {
  const page = await openPhone({ as: await Person.anonymous(server), at: '/pets' });
  const sent = [];
  page.on('request', (request) => sent.push(`${request.method()} ${request.url()}`));
  await button(page, 'Add your first pet').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Brownie');
  await page.getByLabel('Birthday', { exact: true }).fill('2012-06-12');
  await button(page, 'Save pet').click();
  await button(page, /^Mark as passed away/).click();
  await storyBox(page).fill('Katabi ko siya sa bawat bagyo.');
  await page.getByLabel('Day of passing').fill('2025-03-01');
  await button(page, 'Create the memorial').click();
  await button(page, 'Edit the story').click();
  const petId = page.url().split('/').at(-2);
  await storyBox(page).fill('Katabi ko siya sa bawat brownout.');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await inspect(page, 'pet-memorial');

  await button(page, 'More options').click();
  await button(page, 'Marked by mistake').click();
  await button(page, 'Yes, still with us').click();
  await button(page, /^Mark as passed away/).click();
  await button(page, 'Create the memorial').click();
  await expect(text(page, 'In loving memory')).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Alaala');
  const yourPets = page.getByRole('region', { name: 'Your pets' });
  await expect(yourPets).toContainText(/Brownie.*Born Jun 12, 2012.*Mar 1, 2025.*brownout/s);
  await inspect(page, 'alaala-own-pet');

  await text(yourPets, 'Brownie').click();
  await button(page, 'More options').click();
  await button(page, 'Delete pet').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'No goodbyes yet')).toBeVisible();
  await expect(yourPets).toBeHidden();
  await inspect(page, 'alaala-empty');
  expect(sent).toContain(`GET ${server.url}/memorials`);
  expect(sent.filter((line) => !line.startsWith('GET') || line.includes(petId))).toEqual([]);
});
