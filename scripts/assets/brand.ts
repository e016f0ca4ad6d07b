import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { marks } from './mark';

const ICONS = [
  // The App Store refuses an icon that has an alpha channel.
  { name: 'icon', svg: marks.square, pixels: 1024, opaque: true },
  { name: 'adaptive-icon', svg: marks.adaptive, pixels: 1024 },
  { name: 'monochrome-icon', svg: marks.adaptiveStencil, pixels: 1024 },
  { name: 'splash', svg: marks.bare, pixels: 768 },
  { name: 'favicon', svg: marks.round, pixels: 96 },
  { name: 'notification-icon', svg: marks.stencil, pixels: 96 },
];

export async function buildBrand(folder: string): Promise<void> {
  await writeFile(join(folder, 'mark.svg'), marks.round);
  for (const { name, svg, pixels, opaque } of ICONS) {
    const image = sharp(Buffer.from(svg)).resize(pixels);
    await (opaque ? image.removeAlpha() : image)
      .png({ palette: true })
      .toFile(join(folder, `${name}.png`));
  }
}
