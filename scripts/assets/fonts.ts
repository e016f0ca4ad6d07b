import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { FONT_CHARACTERS } from '@kapitaso/contract/typeface';
import subsetFont from 'subset-font';

const FACES = [
  { family: 'Inter', style: 'Regular', weight: 400 },
  { family: 'Inter', style: 'Bold', weight: 700 },
  { family: 'Montserrat', style: 'Bold', weight: 700 },
];

const packaged = (family: string, path: string): Promise<Buffer> =>
  readFile(new URL(import.meta.resolve(`@expo-google-fonts/${family.toLowerCase()}/${path}`)));

export async function buildFonts(folder: string): Promise<void> {
  for (const { family, style, weight } of FACES) {
    const whole = await packaged(family, `${weight}${style}/${family}_${weight}${style}.ttf`);
    const subset = await subsetFont(whole, FONT_CHARACTERS, {
      targetFormat: 'sfnt',
      keepFeatures: ['kern', 'tnum'],
      noHinting: true,
    });
    await writeFile(join(folder, `${family}-${style}.ttf`), subset);
    await writeFile(join(folder, `${family}-OFL.txt`), await packaged(family, 'LICENSE_FONT'));
  }
}
