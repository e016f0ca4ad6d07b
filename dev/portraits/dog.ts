import {
  type Knot,
  knots,
  line,
  type Oval,
  oval,
  place,
  repeat,
  shape,
} from '../../scripts/assets/pen';
import { furry, glow, stroke, within } from './brush';
import { type Chance, chanceFrom } from './chance';
import { drawHead } from './head';
import { COATS, type Expression, has, type Look, patchCoat, TAN_POINTS, WHITE_FUR } from './looks';
import { furStrokes, patches, pattern, sunlight } from './pelt';
import { type Limb, type Pose, POSES, type PoseShape } from './poses';

const SHADOW = '#2B1A33';

const ring = ([x, y, radius, upright = radius]: Oval): Knot[] =>
  [0, 1, 2, 3, 4, 5].map((step) => ({
    x: x + Math.cos((step * Math.PI) / 3) * radius,
    y: y + Math.sin((step * Math.PI) / 3) * upright,
  }));

function drawLimb(limb: Limb, look: Look, closeUp: boolean, chance: Chance): string {
  const { grain = Math.PI / 2, socks = [], creases = [], ribs = [], shadows = [] } = limb;
  const coat = COATS[look.coat];
  const edge = knots(limb.edge);
  const path = closeUp ? furry(edge, chance, 9) : furry(edge, chance, 6, 670);
  const patch = (outline: Knot[], colour: string, opacity = 1): string =>
    shape(furry(outline, chance, 12), colour, opacity);
  const points = has(look, 'points') ? TAN_POINTS : undefined;
  const sock = has(look, 'socks') ? WHITE_FUR : points;
  const bib = has(look, 'bib') ? WHITE_FUR : points;
  const folds = look.build === 'thin' ? [...creases, ...ribs] : creases;
  const toes = (limb.paws ? knots(limb.paws) : []).map(
    ({ x, y }) => `M${x} ${y - 4}q-5 8 -3 18M${x + 20} ${y - 3}q-4 8 -2 18`,
  );
  return (
    line(path, coat.ink, 3.5, 0.35) +
    shape(path, coat.base) +
    within(
      [path],
      pattern(
        edge,
        look,
        ({ x }) => (limb.grain ? 1.7 : Math.PI / 2 + Math.tanh((x - 420) / 60) * 0.8),
        chance,
      ),
      look.coat === 'spotted' ? patches(edge, patchCoat(look).base, chance) : '',
      limb.saddle && has(look, 'saddle')
        ? patch(knots(limb.saddle), patchCoat(look).base, 0.92)
        : '',
      limb.bib ? patch(knots(limb.bib), bib ?? coat.pale, bib ? 1 : 0.7) : '',
      ...(sock ? socks.map((where) => patch(ring(where), sock)) : []),
      sunlight(path, coat, closeUp ? 50 : 19),
      furStrokes(edge, coat, ({ x }) => (closeUp ? grain - (x - 450) / 700 : grain), chance),
      ...shadows.map((where) => glow(where, coat.shade, 0.55)),
      ...folds.map((fold) => shape(stroke(knots(fold), 6), coat.ink, 0.3)),
      line(toes.join(''), coat.ink, 3, 0.55),
      limb.far ? shape(path, coat.shade, 0.28) : '',
    )
  );
}

function neckwear({ collar, bandana }: Look): string {
  if (bandana) {
    const cloth =
      'M-158 -26Q0 70 158 -26Q172 -8 166 12Q100 120 -6 186Q-108 116 -168 12Q-172 -8 -158 -26Z';
    const dots = repeat(54, (dot) =>
      oval(
        [-170 + (dot % 9) * 42 + (Math.floor(dot / 9) % 2) * 21, Math.floor(dot / 9) * 32, 5],
        '#FFF8EA',
        0.9,
      ),
    );
    return (
      place({ x: 4, y: 10 }, shape(cloth, SHADOW, 0.2)) +
      shape(cloth, bandana) +
      within(
        [cloth],
        dots,
        glow([30, 10, 200, 70], SHADOW, 0.4),
        shape(
          stroke(knots('-150,20 -20,88 130,40'), 10) + stroke(knots('-70,100 0,126 76,96'), 7),
          SHADOW,
          0.2,
        ),
      )
    );
  }
  if (!collar) return '';
  const band = 'M-156 -20Q0 96 156 -20Q168 -4 164 14Q0 136 -164 14Q-168 -4 -156 -20Z';
  return [
    place({ x: 0, y: 9 }, shape(band, SHADOW, 0.22)),
    shape(band, collar),
    within(
      [band],
      glow([150, 10, 130, 90], SHADOW, 0.4),
      line('M-160 -8Q0 108 160 -8', '#FFFFFF', 3, 0.35),
    ),
    line('M0 66V88', '#B9892F', 7),
    oval([3, 112, 25], SHADOW, 0.22),
    oval([0, 106, 25], '#E5A52B'),
    oval([-2, 104, 19], '#FFD25E'),
    shape(stroke(knots('-14,106 -10,95 1,91'), 5), '#FFFFFF', 0.85),
  ].join('');
}

/** `name` seeds the proportions of the face, so that a dog is itself in every picture. */
export function drawDog(name: string, look: Look, pose: Pose, expression: Expression): string {
  const { head, yaw, neck, ground, limbs }: PoseShape = POSES[pose];
  const chance = chanceFrom(`${name} ${pose}`);
  const puppy = look.build === 'puppy';
  const girth = { puppy: 0.82, thin: 0.9, stocky: 1.08, usual: 1 }[look.build ?? 'usual'];
  const height = puppy && ground ? 0.76 : 1;
  const floor = ground?.[1] ?? 0;
  const body =
    limbs.map((limb) => drawLimb(limb, look, !ground, chance)).join('') +
    (neck ? place(neck, neckwear(look)) : '');
  const headY = floor + (head.y - floor) * height - (height < 1 ? 10 : 0);
  return [
    ground ? glow(ground, SHADOW, 0.55) : '',
    `<g transform="translate(${head.x} ${floor}) scale(${girth} ${height}) translate(${-head.x} ${-floor - (puppy && !ground ? 40 : 0)})">${body}</g>`,
    place(
      { ...head, y: headY, turn: head.turn + chance.between(-4, 4) },
      drawHead(look, expression, yaw * chance.between(0.75, 1.2), chanceFrom(name)),
    ),
  ].join('');
}
