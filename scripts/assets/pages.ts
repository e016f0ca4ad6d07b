import { copyFile, readFile, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { FONT_CHARACTERS } from '@kapitaso/contract/typeface';
import subsetFont from 'subset-font';

const FOLDER = join(import.meta.dirname, '../../server/src/pages/assets');

const FROM_THE_APP = [
  'art/lost.svg',
  'art/offline.svg',
  'brand/mark.svg',
  'fonts/Inter-Bold.ttf',
  'fonts/Inter-OFL.txt',
  'fonts/Inter-Regular.ttf',
  'fonts/Montserrat-Bold.ttf',
  'fonts/Montserrat-OFL.txt',
];

// A page and its one font have 30 KB between them, so rarer accents are left to the system's font.
const HEADING_CHARACTERS = FONT_CHARACTERS.replace(/(?![ÑñÉáéíóú])[À-ÿ]/g, '');

/** The server is built without the app's folder, so it gets copies of what its pages use. */
export async function buildPageAssets(appAssets: string): Promise<void> {
  for (const path of FROM_THE_APP) {
    await copyFile(join(appAssets, path), join(FOLDER, basename(path)));
  }
  const display = await readFile(join(FOLDER, 'Montserrat-Bold.ttf'));
  const headings = await subsetFont(display, HEADING_CHARACTERS, {
    targetFormat: 'woff2',
    keepFeatures: ['kern'],
    noHinting: true,
  });
  await writeFile(join(FOLDER, 'headings.woff2'), headings);
}
