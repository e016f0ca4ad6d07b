import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { WEB_BUILD } from './support/buildApp';
import { expect, test } from './support/fixtures';

test('the script that the first card waits for is at most 600 KB gzipped, and holds no form library', () => {
  const read = (file) => readFileSync(join(WEB_BUILD, file));
  const scripts = [...String(read('index.html')).matchAll(/<script src="\/app\/([^"]+)"/g)].map(
    ([, file]) => file,
  );

  expect(scripts).not.toEqual([]);
  expect(scripts.reduce((bytes, file) => bytes + read(`${file}.gz`).length, 0)).toBeLessThan(
    600_000,
  );
  expect(scripts.filter((file) => read(file).includes('ZodError'))).toEqual([]);
});
