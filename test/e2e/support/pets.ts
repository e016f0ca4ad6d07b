import { expect, type Page } from '@playwright/test';

import { button } from './actions';

/** Gives the page a clock that the test can move, starting at a time of day in Manila. */
export async function startClockAt(page: Page, time: string) {
  await page.clock.install({ time: new Date(`${time}+08:00`) });
  await page.reload();
}

/** Gives a way to read the browser notifications that the page shows from now on. */
export async function watchNotifications(page: Page) {
  const shown = await page.evaluateHandle(() => {
    const shown = [];
    window.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        shown.push({ title, body: options.body, at: Date.now() });
      }
    };
    return shown;
  });
  return () => shown.jsonValue();
}

/** From a pet's screen to a filled-in reminder editor. */
export async function startReminder(page: Page, { type, title, firstAt, repeat }) {
  await button(page, 'Add a reminder').click();
  await page.getByRole('radio', { name: type }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByLabel('First date and time').fill(firstAt);
  await page.getByRole('radio', { name: repeat }).click();
}

export async function saveReminder(page: Page) {
  await button(page, 'Save reminder').click();
  await expect(button(page, 'Add a reminder')).toBeVisible();
}

export const reminders = (page: Page, standing: 'Overdue' | 'Upcoming' | 'Done') =>
  page.getByRole('group', { name: standing });
