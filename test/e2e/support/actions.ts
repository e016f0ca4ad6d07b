import { expect, type Locator, type Page } from '@playwright/test';

import { plainPhoto } from '../../support/photos';
import { HERE_NAME } from './fixtures';

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

/** Text on the screen in front; the screens behind it stay in the page, hidden. */
export const text = (within: Page | Locator, words: string | RegExp) =>
  within.getByText(words).filter({ visible: true });

/** The cards or entries of the list in front. A recycling list keeps them in no set order. */
export const cards = (page: Page) => page.getByRole('article');

/** The text of each mounted card, from the top down. */
export function cardTexts(page: Page) {
  return cards(page).evaluateAll((nodes) =>
    nodes
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((node) => node.textContent),
  );
}

export async function expectFirstCard(page: Page, words: string | RegExp) {
  await expect.poll(async () => (await cardTexts(page))[0] ?? '').toMatch(words);
}

export async function scrollDown(page: Page, pixels = 700) {
  await page.mouse.move(8, 400);
  await page.mouse.wheel(0, pixels);
}

export async function addPhoto(page: Page, photo?: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Gallery').click();
  await (
    await chooser
  ).setFiles({
    name: 'dog.jpg',
    mimeType: 'image/jpeg',
    buffer: photo ?? (await plainPhoto(400, 300).toBuffer()),
  });
}

/** Confirms the pin at the phone's GPS fix, and finds the barangay by typing. */
export async function confirmPlace(page: Page, barangay = HERE_NAME) {
  await button(page, /^Set the pin/).click();
  await button(page, 'Confirm pin').click();
  await page.getByRole('textbox', { name: 'Search barangay or city' }).fill(barangay);
  await page.getByRole('dialog').getByRole('button', { name: barangay }).first().click();
}

/** From the feed to a tag form with the two things it needs. */
export async function startTag(page: Page, photo?: Buffer) {
  await button(page, 'Tag a dog').click();
  await addPhoto(page, photo);
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await confirmPlace(page);
}

/** Cuts the connection, once the app has fetched the parts of itself that load lazily. */
export async function goOffline(page: Page) {
  await page.waitForFunction(() =>
    ['barangaySearch', 'BrowserMap'].every((chunk) =>
      performance.getEntriesByType('resource').some(({ name }) => name.includes(chunk)),
    ),
  );
  await page.context().setOffline(true);
  await expect(text(page, /You’re offline/)).toBeVisible();
}
