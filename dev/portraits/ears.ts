import { knots, line, repeat, shape } from '../../scripts/assets/pen';
import { flick, furry, glow, rim, within } from './brush';
import type { Chance } from './chance';
import type { Coat, Ear } from './looks';
import { furStrokes } from './pelt';

interface EarShape {
  /** The part that stands behind the skull, and the hollow in it. */
  cup?: { edge: string; hollow: string };
  /** The part that hangs in front. */
  flap?: string;
}

const EARS: Record<Ear, EarShape> = {
  pricked: {
    cup: {
      edge: '36,-120 70,-188 120,-252 160,-284 180,-268 194,-190 182,-105 146,-30 90,-60',
      hollow: '84,-120 110,-185 158,-250! 172,-188 163,-118 138,-62',
    },
  },
  sideways: {
    cup: {
      edge: '52,-128 115,-178 195,-210 256,-214 264,-194 240,-125 198,-62 146,-18 90,-60',
      hollow: '105,-108 160,-160 238,-190! 218,-130 182,-80 138,-50',
    },
  },
  folded: {
    cup: {
      edge: '42,-125 76,-182 122,-208 168,-188 178,-115 146,-30 90,-60',
      hollow: '92,-120 116,-172 156,-160 160,-110 138,-62',
    },
    flap: '82,-188! 122,-214 178,-204 222,-156 238,-92 222,-70 180,-98 136,-156',
  },
  floppy: { flap: '62,-146! 118,-158 176,-128 216,-58 226,22 202,76 172,62 146,0 120,-82' },
};

/** A right ear in the head's own units, as the layers behind and in front of the skull. */
export function drawEar(kind: Ear, coat: Coat, chance: Chance): { behind: string; front: string } {
  const { cup, flap } = EARS[kind];
  const leather = (edge: string, grain: number, paint: (path: string) => string): string => {
    const path = furry(knots(edge), chance, 3.5);
    const fur = furStrokes(knots(edge), coat, () => grain, chance);
    return (
      line(path, coat.ink, 4, 0.4) +
      shape(path, coat.base) +
      within([path], fur, paint(path), rim(path, { x: 2, y: 7 }, coat.light, 0.5))
    );
  };
  const hollowOf = (hollow: string): string => {
    const path = furry(knots(hollow), chance, 7);
    const wisps = repeat(9, (wisp) =>
      flick(
        { x: 84 + wisp * 5, y: -142 + wisp * 9 },
        chance.between(-1.1, -0.6),
        chance.between(35, 62),
        6,
        5,
      ),
    );
    return (
      glow([190, -250, 150], coat.shade, 0.45) +
      line(path, coat.pale, 13, 0.7) +
      shape(path, '#DE9A8C') +
      shape(path, coat.shade, 0.3) +
      within([path], glow([128, -100, 70, 110], '#4A1D22', 0.5)) +
      shape(wisps, coat.base, 0.9)
    );
  };
  const fold = (path: string): string =>
    shape(path, coat.shade, 0.26) +
    glow([220, -20, 110, 150], coat.shade, 0.45) +
    rim(path, { x: 14, y: -12 }, coat.shade, 0.25);
  return {
    behind: cup ? leather(cup.edge, -1.1, () => hollowOf(cup.hollow)) : '',
    front: flap ? leather(flap, 1.1, fold) : '',
  };
}
