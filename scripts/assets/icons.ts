import { copyFile, readdir, readFile, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import subsetFont from 'subset-font';

const packaged = (path: string): URL => new URL(import.meta.resolve(`@expo/vector-icons/${path}`));
const FAMILIES = 'build/vendor/react-native-vector-icons';

async function sourceIn(folder: string): Promise<string> {
  const files = (await readdir(folder, { recursive: true })).filter((file) =>
    /(?<!\.test)\.tsx?$/.test(file),
  );
  return (await Promise.all(files.map((file) => readFile(join(folder, file), 'utf8')))).join();
}

/** Cuts Ionicons down to those that the app's source names. */
export async function buildIcons(folder: string): Promise<void> {
  const sources = await Promise.all(
    ['app', 'src'].map((name) => sourceIn(resolve(folder, '../..', name))),
  );
  const literals = new Set(sources.join().match(/(?<=['"])[a-z-]+(?=['"])/g));
  const all = JSON.parse(
    await readFile(packaged(`${FAMILIES}/glyphmaps/Ionicons.json`), 'utf8'),
  ) as Record<string, number>;
  const used = Object.entries(all).filter(([name]) => literals.has(name));

  const characters = String.fromCodePoint(...used.map(([, codePoint]) => codePoint));
  const whole = await readFile(packaged(`${FAMILIES}/Fonts/Ionicons.ttf`));
  await writeFile(
    join(folder, 'Ionicons.ttf'),
    await subsetFont(whole, characters, { targetFormat: 'sfnt' }),
  );
  await writeFile(
    join(folder, 'Ionicons.json'),
    `${JSON.stringify(Object.fromEntries(used), null, 2)}\n`,
  );
  await copyFile(packaged('LICENSE'), join(folder, 'Ionicons-MIT.txt'));
}
