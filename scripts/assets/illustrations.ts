import { head, MOONLIT, sitting, sleeping, trotting } from './mascot';
import {
  CANDLE,
  CORAL,
  CREAM,
  DUST,
  GREEN,
  INK,
  LAGOON,
  LEAF,
  MANGO,
  MAUVE,
  MIST,
  PLUM,
  TEAL,
  TOASTED,
  WHITE,
  WOOD,
} from './palette';
import { box, cycle, line, oval, place, repeat, shape } from './pen';
import {
  backdrop,
  BAHAY_KUBO,
  BANANA_PLANT,
  BOWL,
  bunting,
  cloud,
  grit,
  heart,
  NEIGHBOUR,
  pawPrint,
  pin,
  POT_PLANT,
  SARI_SARI,
  sparkle,
  TRICYCLE,
} from './scenery';

// Each export is the layers of one 320 by 240 picture, and names its file.

export const welcome = [
  backdrop(),
  cloud(62, 70, 0.8),
  place({ x: 262, y: 172, scale: 0.85 }, BANANA_PLANT),
  place({ x: 166, y: 172, scale: 1.06 }, SARI_SARI),
  place({ x: 80, y: 206 }, NEIGHBOUR),
  place({ x: 212, y: 214, scale: 0.8, flip: true }, sitting('glad', 8)),
  place({ x: 160, y: 212, scale: 0.8 }, BOWL),
  place({ x: 160, y: 150, turn: -10 }, heart()),
];

export const homecoming = [
  backdrop(),
  oval([176, 62, 20], '#FFE3A1'),
  cloud(156, 78, 0.9),
  cloud(72, 66, 0.7),
  place({ x: 182, y: 172, scale: 0.62 }, BANANA_PLANT),
  shape('M52 207C130 206 216 196 224 172H246C256 206 200 230 140 231Q86 228 52 207Z', CREAM),
  place({ x: 240, y: 172, scale: 1.05 }, BAHAY_KUBO),
  place({ x: 240, y: 56, scale: 1.2 }, heart()),
  line('M146 216h3m9 -1h3m24 -6l3 -1m8 -3l2 -1m19 -11l2 -2', CORAL, 3),
  place({ x: 172, y: 214, scale: 1.1 }, pin(CORAL)),
  place({ x: 207, y: 201, scale: 0.9 }, pin(CORAL)),
  place({ x: 232, y: 186, scale: 0.75 }, pin(LEAF)),
  place({ x: 92, y: 208, scale: 0.88 }, trotting('glad')),
];

const sampaguita = (x: number, y: number): string =>
  line(`M${x} ${y}l8 3`, LEAF, 3) +
  line(`M${x} ${y - 4}v4l4 -1l-4 1l2 3l-2 -3l-2 3l2 -3l-4 -1`, CREAM, 3.4) +
  oval([x, y, 1.4], CANDLE);

export const remembrance = [
  backdrop(PLUM, MAUVE),
  shape('M104 36C80 40 80 74 106 76Q116 76 122 68C102 72 92 50 104 36Z', CANDLE),
  line('M160 58L182 40L208 48L232 42M208 48L214 70', CREAM, 0.8, 0.4),
  sparkle(160, 58, 6, CREAM),
  sparkle(182, 40, 8, CANDLE),
  sparkle(208, 48, 5, CREAM),
  sparkle(232, 42, 5, CREAM),
  sparkle(214, 70, 6, CANDLE),
  sparkle(50, 100, 6, CANDLE),
  sparkle(274, 88, 5, CREAM),
  line('M66 66h.1M140 30h.1M136 88h.1M252 64h.1M34 136h.1M188 90h.1M292 124h.1', CREAM, 2.2, 0.7),
  ...[48, 33, 19].map((radius) => oval([244, 140, radius], CANDLE, 0.14)),
  oval([140, 196, 88, 15], '#8A5F86'),
  line('M62 196C70 211 210 211 218 196', CANDLE, 1.2, 0.6),
  place({ x: 140, y: 194, scale: 1.16 }, sleeping(MOONLIT)),
  oval([244, 195, 19, 5], CANDLE),
  box([234, 154, 20, 41, 4], CREAM),
  line('M239 157V168M244 157V162', '#EBD5B0', 3.4),
  shape('M244 125C256 141 252 152 244 152C236 152 233 141 244 125Z', CANDLE),
  oval([244, 145, 3, 5.5], '#FFF1C2'),
  sampaguita(222, 210),
  sampaguita(202, 217),
  sampaguita(266, 190),
];

const bougainvillea = (x: number, y: number): string =>
  cloud(x, y, 1.5, GREEN) +
  cloud(x + 22, y + 12, 1.1, LEAF) +
  place(
    { x, y },
    line(
      'M-26 -8h.1M-14 -22h.1M2 -28h.1M-4 -8h.1M18 -14h.1M32 4h.1M12 6h.1M-22 4h.1',
      '#E2508F',
      9,
    ),
    line('M-20 -12h.1M-7 -25h.1M3 -12h.1M24 -10h.1M18 10h.1M-18 10h.1M38 8h.1', '#FF9CC3', 6),
  );

export const street = [
  backdrop(),
  cloud(226, 48, 0.8),
  shape('M176 172V104H168L208 80L248 104H240V122L262 108L296 128H290V172Z', MIST),
  box([34, 116, 106, 56], CREAM),
  line('M35 134H139M35 153H139M70 134V153M108 134V153M88 153V171M52 153V171M124 153V171', DUST, 1),
  bougainvillea(66, 118),
  line('M278 174V74', WOOD, 3),
  place({ x: 152, y: 72, turn: 3 }, bunting(9)),
  line('M150 180V46Q150 30 132 32', TEAL, 4.5),
  oval([126, 40, 6], MANGO),
  shape('M114 40C114 26 138 26 138 38Z', TEAL),
  box([108, 62, 42, 14, 3], GREEN),
  line('M114 69H132M138 69H143', WHITE, 2.5),
  place({ x: 226, y: 184, scale: 0.92 }, TRICYCLE),
  place({ x: 120, y: 182, scale: 0.7 }, BOWL),
  repeat(6, (step) =>
    place(
      {
        x: 78 + step * 27,
        y: 200 + (step % 2) * 12 + Math.min(step, 2) * 2,
        turn: 88,
        scale: 0.95,
      },
      pawPrint(TOASTED),
    ),
  ),
];

export const pets = [
  backdrop(),
  cloud(70, 76, 0.9),
  place({ x: 62, y: 180, scale: 1.25 }, POT_PLANT),
  oval([160, 210, 58, 6], INK, 0.12),
  // A puppy in a bayong.
  shape('M196 146C222 140 228 118 220 102C214 120 206 128 190 130Z', TOASTED),
  line('M230 104Q236 114 234 126', LAGOON, 2),
  oval([160, 138, 36, 24], TOASTED),
  shape('M106 138H214L204 204Q203 210 196 210H124Q117 210 116 204Z', '#EBC581'),
  repeat(3, (row) =>
    shape(
      repeat(5, (weave) => `M${120 + weave * 16} ${162 + row * 17}l8 -8l8 8l-8 8Z`),
      cycle([CORAL, TEAL, LEAF], row),
    ),
  ),
  line('M106 139H214', WOOD, 6),
  place({ x: 158, y: 96, turn: -7, scale: 1.2 }, head('glad')),
  line('M128 136V143M190 136V143', CREAM, 17),
  line('M125 145V150M131 145V150M187 145V150M193 145V150', DUST, 1.4),
  place({ x: 246, y: 200 }, BOWL),
  place({ x: 242, y: 68, turn: 14, scale: 1.5 }, heart()),
  sparkle(268, 104, 7),
  oval([90, 202, 9], CORAL),
  line('M83 198Q92 198 95 209', CREAM, 1.6),
];

const coconutPalm =
  line('M0 0Q-10 -60 2 -116', WOOD, 8) +
  shape(
    'M2 -118Q-22 -136 -38 -108Q-18 -120 2 -118Q30 -138 46 -110Q24 -120 2 -118Q-4 -146 22 -150Q10 -136 2 -118Z',
    GREEN,
  ) +
  shape(
    'M2 -118Q-24 -116 -24 -90Q-12 -108 2 -118Q30 -116 30 -90Q18 -108 2 -118Q0 -144 -24 -142Q-10 -132 2 -118Z',
    LEAF,
  ) +
  line('M-2 -112h.1M6 -111h.1', TOASTED, 8);

export const inbox = [
  backdrop(),
  place({ x: 60, y: 192 }, coconutPalm),
  place({ x: 260, y: 192, flip: true }, coconutPalm),
  oval([160, 204, 62, 6], INK, 0.1),
  // Siesta in a duyan.
  line('M55 116L84 144M265 116L236 144', TEAL, 2),
  shape('M82 142Q160 160 238 142Q160 200 82 142Z', TEAL),
  place({ x: 160, y: 160 }, sleeping()),
  shape('M82 142Q160 180 238 142C214 198 106 198 82 142Z', CORAL),
  line('M94 155Q160 188 226 155', CREAM, 2.4),
  line('M110 169Q160 189 210 169', MANGO, 2.4),
  line('M152 80h8l-8 9h8M170 56h12l-12 14h12', LAGOON, 2.8),
  grit('M92 208h10M216 212h12'),
];

export const offline = [
  backdrop(),
  cloud(78, 68, 1.3, MIST),
  line('M60 78l-3 8M78 78l-3 8M96 78l-3 8M66 96l-3 8M86 96l-3 8', LAGOON, 2),
  place({ x: 56, y: 178, scale: 0.6 }, BANANA_PLANT),
  line('M266 186L270 84M254 96L286 98', WOOD, 5),
  line(
    'M256 96C244 120 262 130 248 148M284 98Q292 114 306 116M262 110C282 102 282 124 266 120S270 104 276 128',
    TEAL,
    1.5,
  ),
  oval([224, 206, 26, 5], MIST),
  place({ x: 144, y: 210 }, sitting('puzzled', -8)),
  shape(
    'M194 34H236Q248 34 248 46V70Q248 82 236 82H208L194 92L196 82Q182 82 182 70V46Q182 34 194 34Z',
    WHITE,
  ),
  line('M208 70V61M220 70V54M232 70V46', MIST, 7),
  line('M196 70V68', CORAL, 7),
  line('M193 44l9 9m0 -9l-9 9', CORAL, 3),
];

export const lost = [
  backdrop(),
  cloud(64, 84, 0.8),
  line('M238 192V74', WOOD, 6),
  place(
    { x: 238, y: 92, turn: -8 },
    shape('M-26 -10H24L36 0L24 10H-26Z', TEAL),
    line('M-16 0H16', CREAM, 2.5),
  ),
  place(
    { x: 238, y: 120, turn: -6, flip: true },
    shape('M-26 -10H24L36 0L24 10H-26Z', CORAL),
    line('M-16 0H4M11 0H18', CREAM, 2.5),
  ),
  place({ x: 240, y: 148, turn: 24 }, shape('M-20 -8H18L28 0L18 8H-20Z', MANGO)),
  cloud(250, 196, 0.8, LEAF),
  repeat(3, (step) =>
    place(
      { x: 176 + step * 20, y: cycle([214, 202, 212], step), turn: 50 + step * 70, scale: 0.8 },
      pawPrint(DUST),
    ),
  ),
  place({ x: 124, y: 210 }, sitting('puzzled', 16)),
  line('M172 44C172 28 198 30 196 45C195 54 184 53 183 63M182 75h.1', TEAL, 6),
];

export const allClear = [
  backdrop(),
  cloud(66, 82, 0.8),
  place({ x: 126, y: 210 }, sitting('beaming', -6)),
  shape('M216 38Q232 48 248 48C250 82 238 98 216 108C194 98 182 82 184 48Q200 48 216 38Z', GREEN),
  line('M202 72L212 82L231 61', WHITE, 6),
  // A walis tingting, at rest.
  oval([222, 206, 34, 4], INK, 0.12),
  place(
    { x: 214, y: 204, turn: 12 },
    shape('M-4 -80H4L5 -56L22 0H-22L-5 -56Z', '#EBC581'),
    line(
      repeat(7, (rib) => `M${rib - 3} -80V-56L${(rib - 3) * 7} 0`),
      WOOD,
      1,
    ),
    line('M-5 -66H5M-5 -60H5', CORAL, 4),
  ),
  place({ x: 266, y: 184 }, POT_PLANT),
  sparkle(268, 84, 10),
  sparkle(170, 42, 7),
  sparkle(184, 148, 8, WHITE),
  sparkle(50, 128, 7, WHITE),
];

const envelope =
  place(
    { x: 10, y: 39, turn: 9 },
    box([-29, -18, 58, 38, 3], WHITE),
    line('M-27 -15L0 5L27 -15', MIST, 1.8),
    line('M-25 17h5m15 0h5m15 0h5', CORAL, 2.5),
    line('M-15 17h5m15 0h5', LAGOON, 2.5),
    place({ x: 0, y: 3, scale: 0.75 }, heart()),
  ) +
  shape('M-9 18H15Q11 28 3 23Q-5 28 -9 18Z', CREAM) +
  line('M3 17V22M-10 19Q-4 29 3 22Q10 29 16 20', INK, 1.5);

export const mail = [
  backdrop(),
  cloud(84, 62),
  place(
    { x: 262, y: 184 },
    line('M0 0V-52', WOOD, 6),
    box([-20, -80, 40, 34, 4], TEAL),
    line('M-25 -78L0 -94L25 -78', CORAL, 7),
    shape('M-20 -77L0 -91L20 -77Z', TEAL),
    line('M-10 -66H10', CREAM, 4),
  ),
  cloud(266, 188, 0.8, LEAF),
  line('M38 128H58M30 142H54M44 156H60', WHITE, 3.5),
  place({ x: 140, y: 208, scale: 1.2 }, trotting('calm', envelope)),
  grit('M50 194h10M222 210h12'),
  sparkle(250, 62, 8),
];
