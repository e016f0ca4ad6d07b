import { expect, type Page } from '@playwright/test';

import type { TestServer } from '../../support/server';
import { button } from './actions';

export const codeBox = (page: Page) => page.getByRole('textbox', { name: '6-digit code' });

/** Gives the address to the open sign-in screen, and resolves to what its new mail holds. */
export async function askForMail(page: Page, server: TestServer, email: string) {
  const address = email.trim().toLowerCase();
  const mails = () => server.mailbox.sent.filter(({ to }) => to === address).length;
  const before = mails();
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await button(page, 'Send me a code').click();
  await expect(codeBox(page)).toBeVisible();
  await expect.poll(mails).toBeGreaterThan(before);
  return server.mailbox.signInFor(address);
}

/** Completes the open sign-in screen with the code from the mail. */
export async function signInByCode(page: Page, server: TestServer, email: string) {
  const { code } = await askForMail(page, server, email);
  await codeBox(page).fill(code);
  await expect(codeBox(page)).toBeHidden();
}
