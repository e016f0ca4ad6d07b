import { expect, type Page } from '@playwright/test';

import { Person } from '../../support/person';
import type { TestServer } from '../../support/server';
import { addPhoto, button, confirmPlace } from './actions';
import { HERE } from './fixtures';

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

/** The trail's list on a profile, newest first. */
export const trailRows = (page: Page) =>
  page.getByRole('list', { name: 'Sighting trail' }).getByRole('listitem');

/** What the sheet says of the sighting just sent. */
export const receipt = (page: Page) => page.getByRole('dialog').getByRole('status');

/** Bantay, reported missing through the API. */
export async function missingPet(server: TestServer, fields = {}) {
  const owner = await Person.signedIn(server);
  const looks = { sex: 'm', colours: ['brown', 'white'], marks: 'White chest, one folded ear' };
  return { owner, pet: await owner.reportMissing({ ...HERE, ...looks, ...fields }) };
}

/** From the open pet editor to the review of Bantay's missing report. */
export async function addPetAndReview(page: Page) {
  await addPhoto(page);
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await field(page, 'Name').fill('Bantay');
  await button(page, 'Save pet').click();
  await button(page, 'Report missing').click();
  await fillAndReview(page);
}

export async function fillAndReview(page: Page) {
  await confirmPlace(page);
  await field(page, 'Description').fill('Red collar, afraid of fireworks.');
  await button(page, 'Review report').click();
}
