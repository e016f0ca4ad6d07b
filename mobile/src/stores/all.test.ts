import { readdirSync, readFileSync } from 'node:fs';
import { join, sep } from 'node:path';

const read = (file) => readFileSync(join(__dirname, file), 'utf8');

test('every device store is read at launch', () => {
  const stores = readdirSync(__dirname, { recursive: true })
    .filter((file) => /(?<!\.test)\.ts$/.test(file) && /=\s+createDeviceStore/.test(read(file)))
    .map((file) => `./${file.replaceAll(sep, '/').replace('.ts', '')}`);
  expect(
    read('all.ts')
      .match(/\.\/[\w/]+/g)
      .sort(),
  ).toEqual(stores.sort());
});
