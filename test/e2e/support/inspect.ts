import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import sharp from 'sharp';

const VARIANTS = [
  { width: 360, height: 640, language: 'en', colorScheme: 'light' },
  { width: 360, height: 640, language: 'fil', colorScheme: 'light' },
  { width: 390, height: 844, language: 'en', colorScheme: 'light' },
  { width: 390, height: 844, language: 'fil', colorScheme: 'dark' },
  { width: 1280, height: 844, language: 'fil', colorScheme: 'light' },
] as const;
const WIDEST_SHOT = 500;
const GUTTER = 12;

async function show(page: Page, { width, height, language, colorScheme }) {
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
  // As if the language had been changed in another tab.
  await page.evaluate((language) => {
    const key = 'kapitaso.store.preferences';
    const stored = JSON.parse(localStorage.getItem(key) ?? '{"version":1}');
    localStorage.setItem(key, JSON.stringify({ ...stored, state: { ...stored.state, language } }));
    dispatchEvent(new StorageEvent('storage', { key }));
  }, language);
  await page.waitForTimeout(500);
}

async function saveContactSheet(page: Page, folder: string, name: string) {
  test.setTimeout(test.info().timeout + 30_000);
  const original = page.viewportSize();
  const shots = [];
  let left = 0;
  for (const variant of VARIANTS) {
    await show(page, variant);
    const width = Math.min(variant.width, WIDEST_SHOT);
    const clip = { x: (variant.width - width) / 2, y: 0, width, height: variant.height };
    shots.push({ input: await page.screenshot({ clip }), left, top: 0 });
    left += width + GUTTER;
  }
  await show(page, { ...original, language: null, colorScheme: 'light' });
  await mkdir(folder, { recursive: true });
  await sharp({ create: { width: left - GUTTER, height: 844, channels: 3, background: '#777' } })
    .composite(shots)
    .toFile(join(folder, `${name}.png`));
}

/**
 * Fails on a serious or critical accessibility finding. With SCREENSHOTS=folder, it also saves the
 * screen at three sizes, in both languages and in the dark, side by side in one picture.
 */
export async function inspect(page: Page, name: string) {
  if (process.env.SCREENSHOTS) await saveContactSheet(page, process.env.SCREENSHOTS, name);
  // The app has no frames, so axe need not open a second page to gather them.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`,
      ),
    );
  expect.soft(findings, `accessibility of "${name}"`).toEqual([]);
}
