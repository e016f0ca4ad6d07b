import { HOUR_MS, MINUTE_MS } from '@kapitaso/contract/limits';

import { Person } from '../support/person';
import { northOf } from '../support/places';
import { addPhoto, button, confirmPlace, goOffline, startTag, text } from './support/actions';
import { expect, HERE, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { field, missingPet, receipt, trailRows } from './support/missingPets';

test('a finder with nothing installed says “Safe with me”, which the owner alone sees', async ({
  openPhone,
  server,
}) => {
  const { owner, pet } = await missingPet(server, northOf(HERE, 400));
  const ownersPhone = await openPhone({ as: owner, at: `/dogs/${pet.id}` });
  const page = await openPhone();
  await page.goto(`${server.url}/d/${pet.id}`);
  await page.getByRole('link', { name: 'I saw them' }).click();
  await confirmPlace(page);
  await page.getByRole('checkbox', { name: 'Safe with me' }).click();
  await field(page, 'Note').fill('Ask for Ben at the barangay hall');
  await addPhoto(page);
  await expect(button(page, 'Remove photo 1')).toBeVisible();

  // The draft is taken up again two hours later, and "Just now" still means now.
  await server.advance(2 * HOUR_MS);
  await page.clock.setSystemTime(server.clock.now());
  await page.reload();
  await button(page, 'Send sighting').click();
  await expect(receipt(page)).toContainText(/Owner notified.*Only the owner sees/);
  const [sent] = await owner.activity(pet);
  expect(Date.parse(sent.at)).toBeGreaterThan(Date.parse(pet.createdAt) + 2 * HOUR_MS);
  await button(page, 'Done').click();
  await expect(trailRows(page)).toHaveCount(1);

  const report = ownersPhone.getByRole('region', { name: 'Safe with a finder' });
  await expect(report).toContainText(/Bantay is safe.*Ask for Ben.*Never send money/s);
  await expect(button(report, /^Map of Teachers Village East, Quezon City/)).toBeVisible();
  await expect(button(report, 'Photo 1 of 1').locator('img')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
  await report.scrollIntoViewIfNeeded();
  await inspect(ownersPhone, 'safe-with-a-finder');
  await button(report, 'Options for this entry').click();
  await button(ownersPhone, 'Not my dog').click();
  await button(ownersPhone, 'Remove the sighting').click();
  await expect(report).toBeHidden();
  expect(await owner.activity(pet)).toEqual([]);
});

test('“Owner notified” waits for the server, also after “Same dog”, and a refusal says why', async ({
  openPhone,
  server,
}) => {
  const { owner, pet } = await missingPet(server);
  const other = await owner.reportMissing({ name: 'Kisig' });
  const page = await openPhone({ as: await Person.anonymous(server) });
  await startTag(page);
  await page.getByRole('checkbox', { name: 'Mange' }).click();
  await button(page, 'Same dog: Bantay').click();
  await goOffline(page);
  await button(page, 'Send sighting').click();
  await expect(receipt(page)).toContainText('Sighting pending');
  await expect(text(page, 'Owner notified')).toBeHidden();
  await inspect(page, 'sighting-pending');
  await page.context().setOffline(false);
  await expect(receipt(page)).toContainText('Owner notified');
  expect(await owner.activity(pet)).toMatchObject([{ type: 'sighting', conditions: [] }]);
  await button(page, 'Done').click();

  // Of this pet the phone has only the feed's card.
  await button(page, 'Back').click();
  await goOffline(page);
  await button(page, 'I saw them: Kisig').click();
  await confirmPlace(page);
  await button(page, 'Send sighting').click();
  await owner.post(`/dogs/${other.id}/found`);
  await page.context().setOffline(false);
  await expect(receipt(page)).toContainText(/Not sent.*this pet is already home/);
});

test('a trail of hundreds keeps its numbers, mounts few rows, and loses what is not my dog', async ({
  openPhone,
  server,
}) => {
  const { owner, pet } = await missingPet(server);
  const sighter = await Person.anonymous(server);
  const start = Date.parse(pet.lastSeenAt);
  for (let step = 1; step <= 210; step++) {
    await sighter.see(pet, {
      lat: HERE.lat + Math.sin(step / 25) / 600,
      lng: HERE.lng - step / 30_000,
      at: new Date(start + step * MINUTE_MS).toISOString(),
    });
  }

  const page = await openPhone({ as: owner, at: `/dogs/${pet.id}` });
  await expect(trailRows(page)).toHaveText([/^211/, /^210/, /^209/, /^1Teachers/]);
  await expect(page.getByLabel(/^Point \d+:/)).toHaveCount(10);
  await trailRows(page).first().scrollIntoViewIfNeeded();
  await inspect(page, 'trail');
  await button(page, /^Show \d+ more/).click();
  const sheet = page.getByRole('dialog', { name: 'Sighting trail' });
  await expect(button(sheet, 'Not my dog: point 205')).toBeVisible();
  expect(await button(sheet, /^Not my dog/).count()).toBeLessThan(40);
  await inspect(page, 'whole-trail');

  await button(sheet, 'Not my dog: point 211').click();
  await button(page, 'Remove the sighting').click();
  await button(sheet, 'Close').click();
  await expect(trailRows(page).first()).toHaveText(/^210/);
  expect(Date.parse((await owner.profile(pet)).lastSeenAt)).toBe(start + 209 * MINUTE_MS);

  await button(page, 'Big map').click();
  await expect(page).toHaveURL(/\/map/);
  await expect(text(page, 'Bantay')).toBeVisible();
});
