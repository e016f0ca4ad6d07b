import { mkdir, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import sharp from 'sharp';
import {
  drawMarker,
  markerSvg,
  type MarkerFace,
  type MarkerInks,
} from '../../mobile/src/platform/map/markerArt';
import {
  COUNT_STEPS,
  HIGHEST_EXACT,
  markerPicture,
} from '../../mobile/src/platform/map/markerPicture';

const DOTS_PER_INCH = 3 * 72;

// An import would bring React Native's global types into the server's type check.
const { brand }: { brand: MarkerInks } = createRequire(import.meta.url)(
  '../../mobile/src/design/tokens',
);

function everyFace(): MarkerFace[] {
  const numbers = Array.from({ length: HIGHEST_EXACT + 1 }, (_, index) => index + 1);
  const looks = [false, true].flatMap((flag): MarkerFace['look'][] => [
    { kind: flag ? 'missing' : 'stray' },
    ...[...numbers, ...COUNT_STEPS].map((count) => ({
      kind: 'cluster' as const,
      count,
      hasMissing: flag,
    })),
    ...numbers.map((number) => ({ kind: 'trailStop' as const, number, latest: flag })),
  ]);
  return [false, true].flatMap((selected) => looks.map((look) => ({ look, selected })));
}

/** Android clips markers that are views, so each one that it can show is drawn beforehand. */
export async function buildMarkers(folder: string): Promise<void> {
  await rm(folder, { recursive: true, force: true });
  await mkdir(folder);
  const fontfile = join(folder, '../fonts/Inter-Bold.ttf');
  const names = new Set<string>();
  for (const face of everyFace()) {
    const { name, wording } = markerPicture(face);
    if (names.has(name)) continue;
    names.add(name);
    const art = drawMarker(face, brand, wording);
    const picture = sharp(Buffer.from(markerSvg(art)), { density: DOTS_PER_INCH });
    if (art.caption) {
      const text = `<span foreground="${art.caption.colour}">${art.caption.text}</span>`;
      const font = `Inter Bold ${art.caption.size}`;
      picture.composite([
        { input: { text: { text, font, fontfile, dpi: DOTS_PER_INCH, rgba: true } } },
      ]);
    }
    await picture
      .png({ palette: true, colours: 16, dither: 0, compressionLevel: 9, effort: 10 })
      .toFile(join(folder, `${name}@3x.png`));
  }
  const rows = [...names].sort().map((name) => `  ${name}: require('./${name}.png'),\n`);
  await writeFile(
    join(folder, 'index.ts'),
    `// Written by \`npm run assets\`.\nexport const markerPictures: Record<string, number> = {\n${rows.join('')}};\n`,
  );
}
