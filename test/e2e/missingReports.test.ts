import { Person } from '../support/person';
import { northOf } from '../support/places';
import { addPhoto, button, text } from './support/actions';
import { expect, HERE, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { addPetAndReview, field, fillAndReview, missingPet } from './support/missingPets';

const reportsOf = (owner: Person) => owner.list('/account/missing-pets');

test('on another phone the owner gets the report back, works the search, corrects and withdraws', async ({
  openPhone,
  server,
}) => {
  const { owner, pet } = await missingPet(server);
  const neighbour = await Person.anonymous(server);
  await neighbour.tag({ ...northOf(HERE, 600), name: 'Choco', colours: ['brown'] });
  await neighbour.tag({ ...northOf(HERE, 300), name: 'Uling', colours: ['black'] });

  const page = await openPhone({ as: owner, at: '/pets' });
  await expect(button(page, /Missing Bantay/i)).toBeVisible();
  await inspect(page, 'reports-on-another-phone');
  await button(page, /Missing Bantay/i).click();
  await expect(button(page, /^Choco.*600 m away/)).toBeVisible();
  await expect(text(page, 'Uling')).toBeHidden();
  const pound = page.getByRole('checkbox', { name: 'Visit the city pound' });
  await pound.click();
  await inspect(page, 'search-checklist');
  await page.reload();
  await expect(pound).toBeChecked();

  const poster = page.context().waitForEvent('request', (sent) => sent.url().includes('.pdf'));
  await button(page, 'Print poster').click();
  expect((await poster).url()).toBe(`${server.url}/d/${pet.id}/poster.pdf?lang=en`);

  await button(page, 'Post an update').click();
  await field(page, 'Note').fill('Still looking. fb.com/nena');
  await button(page, 'Save').click();
  await expect(text(page, 'Still looking. •••').first()).toBeVisible();

  const seen = await neighbour.see(pet, { ...northOf(HERE, 500), barangayCode: '1381300125' });
  await expect(text(page, 'Last seen just now')).toBeVisible();
  await button(page, 'More options').click();
  await button(page, 'Correct the report').click();
  await field(page, 'Description').fill('The collar is blue.');
  await addPhoto(page);
  await expect(button(page, 'Remove photo 2')).toBeVisible();
  await inspect(page, 'correct-report');
  await button(page, 'Save').click();
  await expect(text(page, 'Report corrected')).toBeVisible();
  expect(await owner.profile(pet)).toMatchObject({
    description: 'The collar is blue.',
    photoKeys: [pet.photoKeys[0], expect.any(String)],
    trail: [pet.trail[0], { activityId: seen.id }],
  });

  await button(page, 'More options').click();
  await button(page, 'Withdraw the report').click();
  await button(page, 'Withdraw').click();
  await expect(button(page, 'Add your first pet')).toBeVisible();
  await expect(text(page, 'Bantay')).toBeHidden();
  await expect(neighbour.profile(pet)).rejects.toThrow('404');
});

test('a waiting report can be withdrawn, a refused one mended, and a farewell asks about it', async ({
  openPhone,
  server,
}) => {
  const owner = await Person.signedIn(server);
  const page = await openPhone({ as: owner, at: '/pets/new' });
  await addPetAndReview(page);
  // The server saves the report, and its reply is lost.
  await page.route('**/dogs', (route) => route.fetch().then(() => route.abort()));
  await button(page, 'Publish report').dblclick();
  await expect.poll(() => reportsOf(owner)).toHaveLength(1);
  await button(page, 'Withdraw the report').click();
  await button(page, 'Withdraw').click();
  await expect.poll(() => reportsOf(owner)).toEqual([]);
  await page.unrouteAll({ behavior: 'wait' });

  await button(page, /^Bantay/).click();
  await button(page, 'Report missing').click();
  await fillAndReview(page);
  // As if the app's list held a barangay that the server's no longer does.
  const outdated = (route) =>
    route.continue({ postData: { ...route.request().postDataJSON(), barangayCode: '1399999999' } });
  await page.route('**/dogs', outdated, { times: 1 });
  await button(page, 'Publish report').click();
  await expect(text(page, /wasn’t published.*barangay isn’t on our list/)).toBeVisible();
  await expect(field(page, 'Description')).toHaveValue('Red collar, afraid of fireworks.');
  await button(page, 'Review report').click();
  await button(page, 'Publish report').click();
  await expect(button(page, 'Mark as Found')).toBeVisible();
  await expect(text(page, /needs your attention/)).toBeHidden();

  await button(page, 'Back').click();
  await button(page, /^Mark as passed away/).click();
  await page.getByRole('textbox').first().fill('He waited at the gate every evening.');
  await button(page, 'Create the memorial').click();
  await button(page, 'Withdraw the report').click();
  await expect(page).toHaveURL(/\/memorial$/);
  expect(await reportsOf(owner)).toEqual([]);
});

test('a found pet can go missing again, and deleting them asks about the report', async ({
  openPhone,
  server,
}) => {
  const owner = await Person.signedIn(server);
  const page = await openPhone({ as: owner, at: '/pets/new' });
  await addPetAndReview(page);
  await button(page, 'Publish report').click();
  await button(page, 'Mark as Found').click();
  await button(page, 'Yes, back home').click();
  await button(page, 'Done').click();
  await button(page, 'More options').click();
  await button(page, 'Report missing again').click();
  await fillAndReview(page);
  await button(page, 'Publish report').click();
  await expect(button(page, 'Mark as Found')).toBeVisible();
  const [open, past] = await reportsOf(owner);
  expect([open.status, past.status]).toEqual(['missing', 'found']);

  await page.goto(`${server.url}/app/pets/${open.ownerPetId}/missing`);
  await expect(page).toHaveURL(`${server.url}/app/dogs/${open.id}`);

  await page.goto(`${server.url}/app/pets/${open.ownerPetId}`);
  await expect(button(page, 'View the report')).toBeVisible();
  await button(page, 'Delete pet').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'Keep the report')).toBeVisible();
  await inspect(page, 'report-fate');
  await button(page, 'Keep the report').click();
  await expect(button(page, 'Add your first pet')).toBeVisible();
  await expect(button(page, /Missing Bantay/i)).toBeVisible();
});
