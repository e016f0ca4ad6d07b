import { northOf } from '../../support/places';
import { addPhoto, button, confirmPlace } from '../support/actions';
import { expect, HERE, test } from '../support/fixtures';
import { inspect } from '../support/inspect';
import { field, missingPet, receipt, trailRows } from '../support/missingPets';

test('acceptance check 6: a sighting notifies the owner, draws the trail and shows no contact', async ({
  openPhone,
  server,
}) => {
  const { owner, pet } = await missingPet(server, {
    ...northOf(HERE, 400),
    description: 'Red collar. Call 0917 123 4567 or nena@example.com',
  });
  const { email } = await owner.patch('/account', { displayName: 'Aling Nena' });
  const ownersPhone = await openPhone({ as: owner, at: `/dogs/${pet.id}` });
  await expect(trailRows(ownersPhone)).toHaveCount(1);

  const page = await openPhone();
  await button(page, 'Start').click();
  await button(page, 'I saw them: Bantay').click();
  await expect(page.getByRole('radio', { name: 'Just now' })).toBeChecked();
  await inspect(page, 'i-saw-them');
  await confirmPlace(page);
  await field(page, 'Note').fill('By the bakery. Text me, 0998 765 4321');
  await addPhoto(page);
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await button(page, 'Send sighting').click();
  await expect(receipt(page)).toContainText('Owner notified');
  await inspect(page, 'owner-notified');
  await button(page, 'Done').click();

  const news = /New sighting of Bantay, Teachers Village East, .*\d:\d\d/;
  await server.jobs.runDue();
  expect(server.pushes.sent).toMatchObject([{ userId: owner.id, dogId: pet.id }]);
  expect(JSON.stringify(server.pushes.sent)).toMatch(news);
  expect(server.mailbox.sent.at(-1)).toMatchObject({
    to: email,
    text: expect.stringMatching(news),
  });

  for (const phone of [page, ownersPhone]) {
    await expect(trailRows(phone)).toHaveText([/^2Teachers/, /^1Teachers.*Went missing here/]);
    await expect(phone.getByLabel(/^Point \d:/)).toHaveCount(2);
    await expect(phone.locator('body')).toContainText('By the bakery. Text me, •••');
    const shown = await phone.locator('body').textContent();
    for (const secret of [email, owner.id, 'Aling Nena', 'nena@', '0917', '0998'])
      expect(shown).not.toContain(secret);
  }
  await inspect(page, 'missing-profile');
});
