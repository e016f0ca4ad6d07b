import {
  BLUSH,
  CORAL,
  CREAM,
  DUST,
  GREEN,
  INK,
  LAGOON,
  LEAF,
  MANGO,
  MIST,
  SAND,
  SKY,
  TEAL,
  TOASTED,
  WHITE,
  WOOD,
} from './palette';
import { box, cycle, line, oval, place, repeat, shape } from './pen';

// Each piece stands on its own origin, unless it takes a position.

const FIESTA = [CORAL, MANGO, CREAM, LEAF];

export const backdrop = (sky = SKY, ground = SAND): string =>
  shape('M18 172C-2 120 18 50 82 24C136 2 216 4 264 40C310 74 320 130 302 172Z', sky) +
  shape('M302 171C284 214 228 232 160 232C94 232 36 216 18 171Z', ground);

export const cloud = (x: number, y: number, scale = 1, colour = WHITE): string =>
  place(
    { x, y, scale },
    shape('M-18 0C-28 0 -27 -13 -16 -12C-14 -25 6 -26 10 -14C24 -18 29 0 17 0Z', colour),
  );

export const heart = (colour = CORAL): string =>
  shape('M0 9C-16 -1 -7 -13 0 -5C7 -13 16 -1 0 9Z', colour);

export const sparkle = (x: number, y: number, size: number, colour = MANGO): string =>
  shape(
    `M${x} ${y - size}Q${x} ${y} ${x + size} ${y}Q${x} ${y} ${x} ${y + size}Q${x} ${y} ${x - size} ${y}Q${x} ${y} ${x} ${y - size}Z`,
    colour,
  );

export const pawPrint = (colour: string): string =>
  shape('M0 -1C4 -1 8 7 3 6H-3C-8 7 -4 -1 0 -1Z', colour) +
  line('M-6 -1V-2M-2 -4V-5M2 -4V-5M6 -1V-2', colour, 3.2);

export const pin = (colour: string): string =>
  oval([0, 0, 7, 2.5], INK, 0.15) +
  shape('M0 0C-5 -7 -11 -13 -11 -20C-11 -34 11 -34 11 -20C11 -13 5 -7 0 0Z', colour) +
  oval([0, -20, 4], WHITE);

export const bunting = (flags: number): string =>
  line(`M0 0Q${flags * 7} 24 ${flags * 14} 0`, LAGOON, 1) +
  repeat(flags, (flag) => {
    const sag = (at: number): number => Math.round(48 * (at / flags) * (1 - at / flags));
    return shape(
      `M${flag * 14 + 2} ${sag(flag + 0.15)}L${flag * 14 + 12} ${sag(flag + 0.85)}l-5 10Z`,
      cycle(FIESTA, flag),
    );
  });

const frond = (turn: number, index: number): string =>
  place(
    { x: 0, y: 0, turn },
    shape(
      'M0 0C-14 -14 -13 -26 -12 -30L-5 -29L-11 -35Q-9 -48 0 -54Q12 -44 12 -28L5 -24L11 -22Q9 -10 0 0Z',
      cycle([GREEN, LEAF], index),
    ),
    line('M0 0V-44', SKY, 1, 0.6),
  );

export const BANANA_PLANT =
  shape('M-6 0L-3 -50H3L6 0Z', LEAF) + place({ x: 0, y: -46 }, ...[-72, -36, 2, 38, 76].map(frond));

export const POT_PLANT =
  place({ x: 0, y: -12, scale: 0.55 }, ...[-30, 0, 30].map(frond)) +
  shape('M-10 -16H10L8 0H-8Z', CORAL);

export const SARI_SARI = [
  box([-70, -112, 140, 112], '#8ACBC4'),
  box([-58, -96, 116, 56, 2], LAGOON),
  repeat(7, (strip) =>
    line(`M${-48 + strip * 16} -86v4m0 9v${strip % 2 ? 0.1 : 4}`, cycle(FIESTA, strip), 7),
  ),
  repeat(
    5,
    (jar) =>
      box([-50 + jar * 22, -55, 13, 15, 3], cycle([MANGO, BLUSH, MIST], jar)) +
      box([-48 + jar * 22, -58, 9, 3], CREAM),
  ),
  box([-64, -42, 128, 6, 2], CREAM),
  shape('M-72 -116H72L80 -96H-80Z', CREAM),
  shape(
    repeat(4, (stripe) => `M${-60 + stripe * 40} -97h20c0 12 -20 12 -20 0Z`),
    CREAM,
  ),
  shape(
    repeat(
      4,
      (stripe) => `M${-72 + stripe * 36} -116h18L${-60 + stripe * 40} -97c0 12 -20 12 -20 0Z`,
    ),
    CORAL,
  ),
  box([-42, -138, 84, 22, 4], MANGO),
  // The sign reads SARI-SARI.
  line(
    `${repeat(2, (word) => `M${-29 + word * 39} -131c-6 -3 -8 3 -3 4s3 7 -3 4m9 1l4 -10l4 10m-7 -3h6m5 3v-10c7 -1 7 6 1 5l4 5m5 0v-10`)}M-1 -127h2`,
    TEAL,
    1.8,
  ),
].join('');

export const BAHAY_KUBO = [
  line('M-26 0V-20M26 0V-20M-14 2L-10 -18M0 2L2 -18M-12 -4H0M-11 -11H1', WOOD, 3),
  box([-32, -58, 64, 40, 2], '#EBC581'),
  line('M-31 -26H31M-31 -34H31M-31 -42H31', WOOD, 1, 0.35),
  box([-14, -48, 18, 30, 2], TEAL),
  box([10, -46, 16, 14, 2], MANGO),
  line('M10 -46H26V-32H10ZM18 -46V-32', WOOD, 1.5),
  shape(
    'M-16 -94H16L46 -52L34 -54L28 -50L16 -54L6 -50L-4 -54L-16 -50L-26 -54L-34 -50L-46 -52Z',
    WOOD,
  ),
  line(
    'M-12 -86L-20 -70M0 -84V-66M12 -86L20 -70M-26 -66L-31 -58M26 -66L31 -58M-10 -68L-12 -58M10 -68L12 -58M-17 -94H17',
    TOASTED,
    2,
  ),
].join('');

const wheel = (x: number): string =>
  oval([x, -12, 12], INK) + oval([x, -12, 6], CREAM) + oval([x, -12, 2], CORAL);

export const TRICYCLE = [
  oval([8, 0, 50, 4], INK, 0.12),
  wheel(44),
  line('M44 -12L34 -48L26 -50M-28 -66V-40M16 -66L22 -42', TEAL, 3),
  oval([40, -42, 4.5], MANGO),
  shape('M-28 -66H16L22 -40H-28Z', TEAL, 0.3),
  box([-24, -54, 9, 16, 3], TEAL),
  shape('M-31 -42H22Q36 -34 32 -13H-31ZM-35 -64Q-35 -74 -24 -74H20Q34 -73 38 -64Z', CORAL),
  line('M-27 -33H26', CREAM, 3),
  wheel(-8),
].join('');

const SKIN = '#C4835A';

/** Down on one knee in her tsinelas, taking a picture. */
export const NEIGHBOUR = [
  oval([0, 0, 44, 5], INK, 0.12),
  line('M8 -80L26 -70L42 -86', '#AD6E48', 7),
  line('M24 -38L22 -7L31 -5M-4 -7H-30L-35 -3', SKIN, 9),
  line('M17 0H37M-36 -13L-41 0', CORAL, 3),
  line('M26 -8L30 -1', CORAL, 2),
  line('M-8 -38L-4 -10', '#083F50', 17),
  line('M-8 -40L21 -40', TEAL, 18),
  shape('M-8 -116C-30 -128 -36 -104 -30 -92Q-28 -86 -34 -80C-14 -80 -18 -100 -8 -106Z', INK),
  line('M3 -98L1 -86', SKIN, 8),
  shape('M-6 -89Q1 -83 8 -88C18 -80 15 -62 11 -46Q-6 -40 -20 -44C-19 -62 -19 -82 -6 -89Z', CORAL),
  line('M-2 -72L18 -60L40 -78', SKIN, 7.5),
  line('M-5 -78L3 -69', BLUSH, 12),
  oval([6, -108, 15, 16], SKIN),
  shape(
    'M21 -113C22 -130 -8 -132 -11 -112Q-12 -102 -5 -97L0 -108Q10 -110 14 -118Q17 -114 21 -113Z',
    INK,
  ),
  oval([-2, -105, 3.4], SKIN),
  oval([-11, -116, 3.2], MANGO),
  oval([8, -102, 3, 2], CORAL, 0.5),
  line('M9 -107Q11 -110 13 -107M17 -108Q18 -110 19 -108', INK, 1.4),
  shape('M12 -101H19Q17 -95 13 -98Z', WHITE),
  place(
    { x: 44, y: -90, turn: 8 },
    box([-8, -14, 16, 28, 3], INK),
    box([-6, -11, 12, 21, 1], CREAM),
    place({ x: 0, y: -1, scale: 0.55 }, pawPrint(TOASTED)),
  ),
  oval([40, -78, 4.5], SKIN),
].join('');

export const BOWL =
  oval([0, 0, 22, 3], INK, 0.12) +
  oval([0, -13, 12, 6], WHITE) +
  shape('M-15 -14H15L20 0H-20Z', LAGOON) +
  place({ x: 0, y: -7, scale: 0.55 }, pawPrint(CREAM));

export const grit = (path: string): string => line(path, DUST, 2);
