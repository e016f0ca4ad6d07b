import { Person } from '../../support/person';
import { addPhoto, button, cards, confirmPlace, expectFirstCard, text } from '../support/actions';
import { expect, HERE, test } from '../support/fixtures';
import { inspect } from '../support/inspect';
import { field } from '../support/missingPets';
import { signInByCode } from '../support/signIn';

test('acceptance check 5: a pet reported missing leads the feed, with time and barangay', async ({
  openPhone,
  server,
}) => {
  const neighbour = await Person.anonymous(server);
  const page = await openPhone({ as: await Person.anonymous(server), at: '/pets' });
  const sent = [];
  page.on('request', (request) => sent.push(request.url() + request.postData()));

  await button(page, 'Add your first pet').click();
  await addPhoto(page);
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await field(page, 'Name').fill('Bantay');
  await page.getByLabel('Birthday', { exact: true }).fill('2021-03-14');
  await field(page, 'Breed note').fill('Aspin');
  await page.getByRole('checkbox', { name: 'Brown' }).click();
  await field(page, 'Marks').fill('White chest');
  await field(page, 'Private notes').fill('Allergic to chicken');
  await button(page, 'Save pet').click();

  await button(page, 'Report missing').click();
  await expect(field(page, 'Description')).toHaveValue('Aspin');
  await inspect(page, 'report-missing');
  await button(page, 'Review report').click();
  await expect(text(page, 'Confirm the spot on the map.')).toBeVisible();
  await confirmPlace(page);
  await page.getByRole('radio', { name: '3 h ago' }).click();
  await field(page, 'Description').fill('Red collar, 12 kg. Text 0917 123 4567');
  await button(page, 'Review report').click();
  await expect(cards(page)).toHaveText(
    /Bantay.*Brown.*Red collar, 12 kg\. Text •••.*White chest.*3 h ago.*Teachers Village East/,
  );
  await inspect(page, 'report-review');

  await button(page, 'Publish report').click();
  await signInByCode(page, server, 'nena@example.com');
  await expect(button(page, 'Mark as Found')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'View the report')).toBeVisible();
  await inspect(page, 'pet-missing');
  await button(page, 'Back').click();
  await expect(cards(page)).toHaveText(/Bantay.*Missing.*Last seen 3 h ago/);
  await inspect(page, 'pets-missing');

  await neighbour.tag({ ...HERE, name: 'Tagpi' });
  const feed = await openPhone({ as: neighbour });
  await expectFirstCard(feed, /Missing.*Bantay.*Teachers Village East.*Last seen 3 h ago/);
  await inspect(feed, 'feed-missing');
  expect(sent.join()).not.toMatch(/chicken|2021-03-14|0917 123/);
});
