import { curve, type Knot, knots, line, oval, place, shape } from '../../scripts/assets/pen';
import { glow, stroke, within } from './brush';
import type { Coat, Expression } from './looks';

const DARK = '#1E1214';

/** Turns the head's three-dimensional knots into flat ones. */
export interface View {
  /** Knots on the right half of the face, or mirrored when `side` is -1. */
  half(text: string, side?: number): Knot[];
  /** A symmetrical outline from its right half, which starts and ends on the centre line. */
  whole(text: string): Knot[];
  point(x: number, y: number, z: number): Knot;
}

const OPEN_EYE =
  'M-25 12C-24 -10 -12 -22 3 -22C17 -22 26 -10 28 3C22 17 10 21 -1 21C-10 21 -17 16 -25 12Z';
const WIDE_EYE =
  'M-25 11C-26 -14 -15 -26 -3 -25C13 -22 25 -8 28 8C21 20 10 23 -1 23C-10 23 -18 17 -25 11Z';
const HEAVY_EYE =
  'M-25 11C-20 -4 -10 -10 2 -10C14 -10 24 -3 29 7C21 17 10 20 -1 20C-10 20 -17 16 -25 11Z';

const SMILE = '0,146,160! 20,160,154 46,163,138 70,151,112 86,130,90';
const FLAT = '0,146,160! 20,159,154 44,165,138 62,164,120 74,158,104';
const WIDE = '0,144,160! 22,158,154 50,159,136 76,142,104 94,114,76!';

interface Mien {
  /** The opening of an eye, or the line of a closed one. */
  eye: { open: string } | { shut: string };
  brow: string;
  lip: string;
  tongue?: 'panting' | 'tip';
}

const LEVEL_BROW = '-24,-38 -4,-48 22,-42';
export const MIENS: Record<Expression, Mien> = {
  grin: { eye: { open: OPEN_EYE }, brow: LEVEL_BROW, lip: WIDE, tongue: 'panting' },
  bliss: {
    eye: { shut: '-28,12 -12,-5 10,-6 31,10' },
    brow: LEVEL_BROW,
    lip: WIDE,
    tongue: 'panting',
  },
  calm: { eye: { open: OPEN_EYE }, brow: '-24,-40 -4,-45 22,-36', lip: SMILE },
  cheeky: { eye: { open: WIDE_EYE }, brow: LEVEL_BROW, lip: SMILE, tongue: 'tip' },
  hopeful: { eye: { open: WIDE_EYE }, brow: '-24,-54 -4,-44 26,-30', lip: FLAT },
  drowsy: { eye: { open: HEAVY_EYE }, brow: '-24,-32 0,-30 26,-18', lip: SMILE },
  asleep: { eye: { shut: '-28,6 -10,18 12,17 32,2' }, brow: '-22,-28 0,-30 22,-22', lip: SMILE },
};

/** One eye, about its own centre. Its iris and catchlight are not mirrored with its lids. */
export function drawEye({ eye, brow }: Mien, coat: Coat, side: number, gaze: number): string {
  const sided = (...parts: string[]): string => place({ x: 0, y: 0, flip: side < 0 }, ...parts);
  const socket =
    glow([-4, 4, 50, 42], coat.shade, 0.42) + shape(stroke(knots(brow), 6), coat.ink, 0.3);
  if ('shut' in eye) {
    return sided(
      socket,
      glow([0, -4, 32, 20], coat.light, 0.5),
      shape(stroke(knots(eye.shut), 9), DARK),
    );
  }
  const ball = [
    oval([gaze, 0, 25], '#3C1C0D'),
    glow([gaze + 3, 14, 22, 14], '#B96D28', 0.95),
    oval([gaze, -1, 15.5], '#120A0A'),
    glow([0, -22, 40, 20], '#120A0A', 0.8),
    oval([gaze - 8, eye.open === HEAVY_EYE ? -1 : -9, 6.4, 5.4], '#FFFFFF'),
    oval([gaze + 9, 8, 2.6], '#FFFFFF', 0.75),
  ];
  return sided(
    socket,
    shape(stroke(knots('-18,25 4,29 30,14'), 6), coat.light, 0.55),
    shape(stroke(knots('-18,2 -27,16 -33,34'), 10), coat.ink, 0.4),
    line(eye.open, DARK, 6.5),
    shape(eye.open, '#EBDDD0'),
    within([eye.open], sided(...ball)),
  );
}

export function drawNose(): string {
  const leather =
    'M0 -27C22 -27 42 -22 42 -4C42 14 18 32 0 32C-18 32 -42 14 -42 -4C-42 -22 -22 -27 0 -27Z';
  const nostril = shape(
    'M9 6C9 -4 24 -6 29 0C32 4 36 3 39 0C36 10 28 13 20 13C13 13 9 11 9 6Z',
    '#080507',
  );
  return [
    glow([4, 20, 58, 40], DARK, 0.3),
    shape(leather, '#2A1F25'),
    within([leather], glow([-6, -20, 42, 18], '#8A7C88', 0.85)),
    nostril,
    place({ x: 0, y: 0, flip: true }, nostril),
    line('M0 12V31', '#080507', 2.5),
    shape(stroke(knots('-27,-14 -14,-20 4,-20'), 6), '#FFFFFF', 0.7),
  ].join('');
}

function drawTongue(view: View, length: number, width: number): string {
  const tip = 166 + length;
  const path = curve(
    view.whole(
      `0,170,125 ${width * 0.7},167,125 ${width},${166 + length * 0.4},140 ${width * 0.8},${tip - length * 0.15},155 0,${tip},160`,
    ),
  );
  const root = view.point(0, 162, 125);
  const shine = view.point(-width * 0.4, tip - length * 0.3, 155);
  return (
    shape(path, '#EC7683') +
    within(
      [path],
      glow([root.x, root.y, 70, length * 0.5], '#7C2238', 0.75),
      glow([shine.x, shine.y, width * 0.5, length * 0.3], '#FFC0BC', 0.7),
    ) +
    shape(
      stroke(view.half(`0,172,128 1,${166 + length * 0.4},145 0,${tip - length * 0.22},156`), 4),
      '#B2405A',
      0.7,
    )
  );
}

export function drawMouth({ lip, tongue }: Mien, coat: Coat, view: View): string {
  const lips = [1, -1].map((side) => {
    const edge = view.half(lip, side);
    const corner = edge.at(-1) ?? { x: 0, y: 0 };
    const dimple = place(
      { ...corner, flip: side < 0 },
      shape(stroke(knots('-11,-9 3,-4 11,9'), 5.5), coat.ink, 0.75),
    );
    const whiskers = view
      .half('40,134,146 55,126,132 56,142,132', side)
      .map(({ x, y }) => oval([x, y, 2.2], coat.ink, 0.45));
    return line(curve(edge, false), DARK, 4.2) + (lip === FLAT ? '' : dimple) + whiskers.join('');
  });
  const closed = line(curve(view.half('0,122,172 0,149,160'), false), DARK, 4.5) + lips.join('');
  if (tongue !== 'panting') {
    const underLip = shape(
      curve(view.whole('0,151,160! 24,163,150 58,160,126! 34,176,134 0,176,140')),
      coat.ink,
      0.4,
    );
    return underLip + (tongue ? place({ x: 0, y: -7 }, drawTongue(view, 44, 25)) : '') + closed;
  }
  const gape = curve(view.whole(`${lip} 80,158,84 60,198,104 34,218,116 0,223,120`));
  return line(gape, DARK, 6) + shape(gape, '#5A1E29') + drawTongue(view, 90, 44) + closed;
}
