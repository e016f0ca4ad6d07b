import type { Page } from '@playwright/test';

import type { Person } from '../../support/person';
import { button } from './actions';
import { HERE } from './fixtures';

export const storyBox = (page: Page) => page.getByRole('textbox', { name: 'Their story' });

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** From a dog's profile to its memorial form. */
export async function startFarewell(page: Page) {
  await button(page, 'More options').click();
  await button(page, 'Mark as deceased').click();
}

export async function tagAndMourn(tagger: Person, fields: object, report = {}) {
  const dog = await tagger.tag({ ...HERE, ...fields });
  await tagger.reportDeath(dog, report);
  return dog;
}
