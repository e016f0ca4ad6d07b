import sharp from 'sharp';

import { place, sheet } from '../../scripts/assets/pen';
import { glow } from './brush';
import { chanceFrom } from './chance';
import { drawDog } from './dog';
import type { Expression, Look } from './looks';
import { type Pose, POSES } from './poses';
import * as gardens from './scenes/gardens';
import * as shops from './scenes/shops';
import * as streets from './scenes/streets';

const SIDE = 900;
/** SVG is drawn at 72 dots an inch, so this gives 800 pixels. */
const DENSITY = 64;
const SCENES = { ...gardens, ...shops, ...streets };

export type Shot = readonly [scene: keyof typeof SCENES, pose: Pose, expression: Expression];

/** A square JPEG of a dog. The same arguments always give the same picture. */
export async function paintPortrait(
  name: string,
  look: Look,
  [scene, pose, expression]: Shot,
): Promise<Buffer> {
  const chance = chanceFrom(`${name} ${scene} ${pose}`);
  // A dog always faces the same way, so that its markings stay on their side.
  const flip = chanceFrom(`${name} facing`).happens(0.5);
  const closeUp = !('ground' in POSES[pose]);
  const backdrop = place(
    closeUp ? { x: -45, y: 0, scale: 1.1 } : { x: 0, y: 0 },
    SCENES[scene](chance),
  );
  const sun = glow([flip ? SIDE : 0, 0, 700], '#FFF2C4', 0.28);
  // Ears and paws stay inside a feed card's 4:3 crop.
  const framing = { x: flip ? SIDE - 32 : 32, y: closeUp ? 36 : 18, scale: 0.93, flip };
  const dog = place(framing, drawDog(name, look, pose, expression));
  return sharp(Buffer.from(sheet(SIDE, SIDE, backdrop, sun)), { density: DENSITY })
    .flatten()
    .blur(closeUp ? 4 : 1.6)
    .composite([{ input: Buffer.from(sheet(SIDE, SIDE, dog)), density: DENSITY }])
    .jpeg({ quality: 90 })
    .toBuffer();
}
