import { fileURLToPath } from 'node:url';
import { buildArt } from './assets/art';
import { buildBrand } from './assets/brand';
import { buildFonts } from './assets/fonts';
import { buildIcons } from './assets/icons';
import { buildMarkers } from './assets/markers';
import { buildOrnaments } from './assets/ornaments';
import { buildPageAssets } from './assets/pages';

const folder = (name: string): string =>
  fileURLToPath(new URL(`../mobile/assets/${name}`, import.meta.url));

// First, since pictures are lettered from these files.
await buildFonts(folder('fonts'));
await Promise.all([
  buildIcons(folder('fonts')),
  buildBrand(folder('brand')),
  buildMarkers(folder('markers')),
  buildArt(folder('art')),
  buildOrnaments(folder('ornaments')),
]);
await buildPageAssets(folder(''));
