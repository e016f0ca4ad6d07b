import { type Knot, oval, repeat, shape } from '../../scripts/assets/pen';
import { flick, furry, rim, stroke } from './brush';
import type { Chance } from './chance';
import { type Coat, type Look, patchCoat } from './looks';

/** The direction, in radians, in which the fur lies at a point. */
type Grain = (point: Knot) => number;

/** Draws once for every `spacing` squared of the outline's bounding box, at random points. */
function scatter(
  outline: Knot[],
  spacing: number,
  chance: Chance,
  draw: (at: Knot) => string,
): string {
  const [xs, ys] = [outline.map(({ x }) => x), outline.map(({ y }) => y)];
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  const columns = Math.ceil((Math.max(...xs) - left) / spacing);
  const rows = Math.ceil((Math.max(...ys) - top) / spacing);
  return repeat(columns * rows, (cell) =>
    draw({
      x: left + ((cell % columns) + chance.between(0, 1)) * spacing,
      y: top + (Math.floor(cell / columns) + chance.between(0, 1)) * spacing,
    }),
  );
}

export function furStrokes(outline: Knot[], coat: Coat, grain: Grain, chance: Chance): string {
  const locks = (spacing: number, length: number, width: number): string =>
    scatter(outline, spacing, chance, (at) => {
      const angle = grain(at) + chance.between(-0.18, 0.18);
      return repeat(chance.pick([1, 2, 3]), (hair) => {
        const gap = hair * width * 2.6;
        const root = { x: at.x - Math.sin(angle) * gap, y: at.y + Math.cos(angle) * gap };
        return flick(root, angle, length * chance.between(0.6, 1.3), width, chance.between(-3, 3));
      });
    });
  return (
    shape(locks(62, 52, 9), coat.light, 0.09) +
    shape(locks(44, 24, 2.4), coat.shade, 0.17) +
    shape(locks(44, 24, 2.2), coat.light, 0.3)
  );
}

/** Brindle stripes or spots, for the coats that have them. */
export function pattern(outline: Knot[], look: Look, stripes: Grain, chance: Chance): string {
  if (look.coat === 'brindle') {
    const stripe = (at: Knot): string => {
      const angle = stripes(at);
      const spine = [-42, -14, 14, 42].map((along) => ({
        x: at.x + Math.cos(angle) * along + chance.between(-4, 4),
        y: at.y + Math.sin(angle) * along + chance.between(-4, 4),
      }));
      return stroke(spine, chance.between(3, 11));
    };
    return shape(scatter(outline, 26, chance, stripe), '#38231A', 0.38);
  }
  if (look.coat !== 'spotted') return '';
  return scatter(outline, 46, chance, ({ x, y }) =>
    oval([x, y, chance.between(2, 6), chance.between(3, 8)], patchCoat(look).base, 0.6),
  );
}

export function patches(outline: Knot[], colour: string, chance: Chance): string {
  return scatter(outline, 175, chance, ({ x, y }) => {
    const size = chance.between(28, 66);
    const edge = [0, 1, 2, 3, 4, 5].map((turn) => ({
      x: x + Math.cos(turn * 1.05) * size * chance.between(0.7, 1.2),
      y: y + Math.sin(turn * 1.05) * size * chance.between(0.8, 1.4),
    }));
    return shape(furry(edge, chance, 7), colour);
  });
}

/** Sun from the upper left: steps of shade down the far side, and a warm edge on the near one. */
export const sunlight = (path: string, coat: Coat, depth: number): string =>
  rim(path, { x: -depth * 1.5, y: -depth * 0.9 }, coat.shade, 0.1) +
  rim(path, { x: -depth, y: -depth * 0.5 }, coat.shade, 0.13) +
  rim(path, { x: -depth * 0.45, y: -depth * 0.25 }, coat.shade, 0.13) +
  rim(path, { x: depth * 0.7, y: depth * 0.7 }, coat.light, 0.16) +
  rim(path, { x: 5, y: 4 }, coat.light, 0.6);
