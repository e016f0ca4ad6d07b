import { Person } from '../../support/person';
import { northOf } from '../../support/places';
import { button, expectFirstCard, text } from '../support/actions';
import { expect, HERE, test } from '../support/fixtures';
import { inspect } from '../support/inspect';
import { missingPet } from '../support/missingPets';

test('acceptance check 7: Mark as Found changes the status and takes “I saw them” away', async ({
  openPhone,
  server,
}) => {
  const { owner, pet } = await missingPet(server);
  const sighter = await Person.anonymous(server);
  await sighter.see(pet, { ...northOf(HERE, 300), barangayCode: '1381300125' });
  const at = `/dogs/${pet.id}`;
  const watcher = await openPhone({ as: sighter, at });
  await expect(button(watcher, 'I saw them')).toBeVisible();
  await expect(button(watcher, 'Mark as Found')).toBeHidden();

  const page = await openPhone({ as: owner, at });
  await button(page, 'Mark as Found').click();
  await button(page, 'Yes, back home').click();
  await expect(page.getByRole('heading', { name: 'Bantay is home!' })).toBeVisible();
  for (const figure of [/6hours away/, /1sighting$/, /2barangays/])
    await expect(text(page, figure)).toBeVisible();
  await inspect(page, 'celebration');
  await button(page, 'Share the good news').click();
  await expect(text(page, 'Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(`/d/${pet.id}`);
  await button(page, 'Done').click();

  for (const phone of [page, watcher]) {
    await expect(text(phone, /^Found$/)).toBeVisible();
    await expect(button(phone, 'I saw them')).toBeHidden();
  }
  await inspect(watcher, 'found-profile');
  await button(watcher, 'Back').click();
  await expectFirstCard(watcher, /Found.*Bantay.*Home again/);
  expect(await sighter.list('/notifications')).toMatchObject([{ kind: 'found' }]);
});
