import { Person } from '../support/person';
import { northOf } from '../support/places';
import { startTestServer } from '../support/server';
import {
  addPhoto,
  button,
  cards,
  confirmPlace,
  expectFirstCard,
  scrollDown,
  text,
} from './support/actions';
import { WEB_BUILD } from './support/buildApp';
import { expect, HERE, test } from './support/fixtures';
import { inspect } from './support/inspect';

test('a note reaches a second browser on another server, and its author can edit and delete it', async ({
  openPhone,
  server,
}) => {
  const twin = await startTestServer({
    databaseUrl: server.databaseUrl,
    mediaDir: server.mediaDir,
    webDir: WEB_BUILD,
  });
  const author = await Person.anonymous(server);
  const dog = await author.tag({ ...HERE, name: 'Tagpi' });
  const at = `/dogs/${dog.id}`;
  const reader = await openPhone({ at, via: twin });
  const page = await openPhone({ as: author, at });
  await expect(text(reader, 'Recent activity')).toBeVisible();
  await scrollDown(reader);
  await expectFirstCard(reader, 'Tagged in Teachers Village East');

  await button(page, 'Add note').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Limping, left hind leg');
  await page.getByRole('checkbox', { name: 'Injured' }).click();
  await addPhoto(page);
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await inspect(page, 'add-note');
  await button(page, 'Save').click();
  await expectFirstCard(reader, /a community member.*Limping, left hind leg.*Injured/);
  await button(cards(reader), 'Photo 1 of 1').click();
  await expect(reader.getByRole('dialog').getByRole('img')).toHaveJSProperty('naturalWidth', 300);
  await inspect(reader, 'photo-viewer');
  await button(reader, 'Close').click();

  await scrollDown(page);
  const options = button(cards(page).filter({ hasText: 'Limping' }), 'Options for this entry');
  await options.click();
  await button(page, 'Edit note').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Limping, right hind leg');
  await button(page, 'Save').click();
  await expectFirstCard(reader, /edited.*right hind leg/);

  await options.click();
  await button(page, 'Delete').click();
  await inspect(page, 'delete-entry');
  await button(page, 'Delete').click();
  await expect(cards(reader)).toHaveText([/Tagged in/]);
  await twin.stop();
});

test('the list folds bare feedings, filters, and pages with few rows mounted', async ({
  openPhone,
  server,
}) => {
  const carer = await Person.anonymous(server);
  await carer.patch('/account', { displayName: 'Aling Nena' });
  const daysAgo = (days) => new Date(Date.now() - days * 86_400_000).toISOString();
  const dog = await carer.tag({
    ...HERE,
    name: 'Tagpi',
    note: 'The very first note',
    at: daysAgo(70),
  });
  for (let day = 1; day <= 60; day++) await carer.log(dog, 'vetVisit', { at: daysAgo(day) });
  const at = daysAgo(0);
  for (let meal = 0; meal < 3; meal++) await carer.log(dog, 'feeding', { at });

  const page = await openPhone({ at: `/dogs/${dog.id}` });
  await expect(text(page, '“The very first note”')).toBeVisible();
  await inspect(page, 'profile');
  await scrollDown(page);
  await expectFirstCard(page, 'Fed 3 times');
  await inspect(page, 'activity');
  await button(page, /^Fed 3 times/).click();
  await expect(cards(page).filter({ hasText: /Feeding.*Aling Nena/ })).toHaveCount(3);

  await page.getByRole('radio', { name: 'Notes' }).click();
  await expect(cards(page)).toHaveText([/The very first note/]);
  await page.getByRole('radio', { name: 'All' }).click();
  await expectFirstCard(page, 'Feeding');
  await expect(async () => {
    await scrollDown(page, 20_000);
    await expect(text(page, 'Tagged in')).toBeVisible({ timeout: 500 });
  }).toPass();
  expect(await cards(page).count()).toBeLessThan(35);
});

test('“Seen here” moves the dog’s pin, even for someone who came by a link', async ({
  openPhone,
  server,
}) => {
  const tagger = await Person.anonymous(server);
  const dog = await tagger.tag(northOf(HERE, 400));
  const page = await openPhone({ at: `/dogs/${dog.id}` });
  await button(page, 'Seen here').click();
  await confirmPlace(page);
  await inspect(page, 'seen-here');
  await button(page, 'Save').click();
  await expect.poll(() => tagger.profile(dog)).toMatchObject(HERE);
});

test('a profile holds the longest name, pages its photos by mouse and counts in the singular', async ({
  openPhone,
  server,
}) => {
  const tagger = await Person.anonymous(server);
  const name = 'Bantay'.padEnd(40, 'y');
  const photoKeys = [await tagger.upload(), await tagger.upload()];
  const dog = await tagger.tag({ ...HERE, name, photoKeys });
  const page = await openPhone({ as: tagger, at: `/dogs/${dog.id}` });
  await expect(page).toHaveTitle(`${name} · Kapitaso`);
  await button(page, 'Next photo').click();
  await expect(button(page, 'Photo 2 of 2')).toBeInViewport({ ratio: 0.9 });
  await expect(text(page, '2/2')).toBeInViewport({ ratio: 0.9 });

  await button(page, 'I fed them').click();
  await expect(text(page, /^feeding$/)).toBeVisible();
  await button(page, /^Report Incorrect info/).click();
  await expect(page).toHaveTitle('Report · Kapitaso');
  await page.goBack();
  await expect(page).toHaveTitle(`${name} · Kapitaso`);
});
