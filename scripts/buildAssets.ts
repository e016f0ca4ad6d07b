import { fileURLToPath } from 'node:url';
import { buildArt } from './assets/art';
import { buildBrand } from './assets/brand';
import { buildFonts } from './assets/fonts';

const folder = (name: string): string =>
  fileURLToPath(new URL(`../mobile/assets/${name}`, import.meta.url));

await Promise.all([
  buildFonts(folder('fonts')),
  buildBrand(folder('brand')),
  buildArt(folder('art')),
]);
