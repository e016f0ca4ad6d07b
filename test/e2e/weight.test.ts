import { readFileSync } from 'node:fs';

import { bytesOf, firstScripts } from '../../bench/app/sizes';
import { WEB_BUILD } from './support/buildApp';
import { expect, test } from './support/fixtures';

test('the script that the first card waits for is at most 600 KB gzipped, and holds no form library', () => {
  const scripts = firstScripts(WEB_BUILD);
  expect(scripts).not.toEqual([]);
  expect(bytesOf(scripts.map((file) => `${file}.gz`))).toBeLessThan(600_000);
  expect(scripts.filter((file) => readFileSync(file).includes('ZodError'))).toEqual([]);
});
