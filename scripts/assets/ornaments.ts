import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MOONLIT, sleeping } from './mascot';
import { CANDLE, CREAM, DUSK, DUST, MAUVE, PLUM, TOASTED, WHITE } from './palette';
import { box, cycle, line, oval, place, repeat, shape, sheet } from './pen';
import { sparkle } from './scenery';

// The small drawings from which Alaala's screens are put together.

const SAGE = ['#6E9B74', '#4F7D5E'];

const leaf = (x: number, y: number, turn: number, scale: number, shade: number): string =>
  place(
    { x, y, turn, scale },
    shape('M0 0C5 -8 15 -7 22 0C15 7 5 8 0 0Z', cycle(SAGE, shade)),
    line('M2 0H16', CREAM, 0.7, 0.45),
  );

const PETAL = 'M0 0C-6 -3 -5 -10 0 -11C5 -10 6 -3 0 0Z';
const petal = shape(PETAL, WHITE) + line(PETAL, DUST, 0.7);

const sampaguita = (x: number, y: number, scale: number): string =>
  place(
    { x, y, scale, turn: x },
    repeat(6, (index) => place({ x: 0, y: 0, turn: index * 60 }, petal)),
    oval([0, 0, 2.2], CANDLE),
  );

const bud = (x: number, y: number, turn: number): string =>
  place({ x, y, turn, scale: 0.7 }, petal);

const mirrored = (x: number, y: number, ...half: string[]): string =>
  place({ x, y }, ...half) + place({ x, y, flip: true }, ...half);

const palm = (x: number, height: number, lean: number): string =>
  line(`M${x} 64Q${x} ${64 - height / 2} ${x + lean} ${64 - height}`, DUSK, 2.4) +
  mirrored(
    x + lean,
    64 - height,
    shape('M0 0Q6 -13 15 -9Q7 -7 0 0Q14 -8 21 2Q11 -2 0 0Q13 1 15 12Q8 4 0 0Z', DUSK),
  );

const house = (x: number, width: number, eaves: number): string =>
  shape(`M${x} 64V${eaves}h-4l${width / 2 + 4} -10l${width / 2 + 4} 10h-4V64Z`, DUSK) +
  box([x + width / 2 - 2.5, eaves + 3, 5, 5, 1], CANDLE);

const CRESCENT = shape('M20 2C-4 6 -4 40 22 42Q32 42 38 34C18 38 8 16 20 2Z', CANDLE);

const CHAPEL =
  shape('M-16 64V42L-6 36V24L0 16L6 24V36L16 42V64Z', DUSK) +
  line('M0 16V8M-3 11H3', DUSK, 1.4) +
  shape('M-3 54V47C-3 43 3 43 3 47V54Z', CANDLE);

/** A dog on a wall, with its nose to the sky. */
const WATCHER =
  box([-16, 0, 34, 14], DUSK) +
  shape(
    'M-8 1C-10 -6 -4 -10 -1 -15L-5 -21L0 -20L-1 -24L4 -21L10 -23L11 -20L6 -15Q8 -9 6 -5V1Z',
    DUSK,
  ) +
  line('M-7 -1Q-14 -2 -13 -8', DUSK, 2);

const ORNAMENTS = {
  stars: sheet(
    460,
    260,
    line(
      'M18 84h.1M64 150h.1M88 74h.1M136 22h.1M176 8h.1M246 14h.1M282 30h.1M352 118h.1M346 168h.1M420 68h.1M440 148h.1M30 214h.1M112 160h.1M402 214h.1',
      CREAM,
      2,
      0.6,
    ),
    line(
      'M44 62h.1M120 124h.1M96 188h.1M150 42h.1M210 20h.1M274 6h.1M338 66h.1M404 134h.1M448 204h.1M366 210h.1M12 128h.1',
      CREAM,
      1.4,
      0.4,
    ),
    sparkle(84, 112, 6, CANDLE),
    sparkle(118, 70, 3.5, CREAM),
    sparkle(70, 198, 3.5, CREAM),
    sparkle(384, 176, 5, CANDLE),
    sparkle(368, 84, 3.5, CREAM),
    sparkle(436, 96, 4, CREAM),
  ),
  asleep: sheet(
    200,
    240,
    box([0, 0, 200, 240], PLUM),
    box([0, 178, 200, 62], MAUVE),
    place({ x: 60, y: 38 }, CRESCENT),
    sparkle(132, 58, 7, CREAM),
    sparkle(162, 98, 5, CANDLE),
    line('M112 96h.1M110 24h.1M34 84h.1M178 132h.1', CREAM, 2.4, 0.7),
    oval([100, 197, 86, 14], DUSK, 0.3),
    place({ x: 106, y: 194 }, sleeping(MOONLIT)),
  ),
  moon: sheet(
    64,
    48,
    place({ x: 24, y: 2, scale: 0.8 }, CRESCENT),
    sparkle(53, 13, 4, CREAM),
    sparkle(9, 12, 3, CREAM),
    line('M14 38h.1M60 42h.1', CREAM, 1.8, 0.6),
  ),
  rooftops: sheet(
    460,
    64,
    shape(
      'M0 64V52Q14 42 28 52T70 54Q130 46 150 55Q164 47 178 56Q230 60 276 56Q292 46 306 55Q380 48 420 52Q442 40 460 50V64Z',
      DUSK,
    ),
    house(22, 24, 42),
    palm(66, 46, 7),
    palm(82, 30, 10),
    house(100, 28, 44),
    house(138, 20, 49),
    place({ x: 206, y: 53, scale: 0.9 }, WATCHER),
    house(280, 22, 48),
    place({ x: 336, y: 0 }, CHAPEL),
    house(362, 20, 46),
    palm(400, 42, -7),
    house(420, 26, 40),
  ),
  garland: sheet(
    220,
    56,
    mirrored(
      110,
      32,
      line('M0 2Q56 4 98 -16', cycle(SAGE, 1), 1.4),
      leaf(78, -7, -62, 0.85, 0),
      leaf(76, -6, 8, 0.95, 1),
      leaf(54, -1, 30, 1, 0),
      leaf(46, -2, -48, 1, 1),
      leaf(26, 3, 38, 1.1, 1),
      leaf(10, -2, -44, 1.1, 0),
      bud(97, -15, 55),
      bud(88, -11, 20),
      sampaguita(70, -5, 0.7),
      sampaguita(49, 0, 0.9),
      sampaguita(26, 2, 1.05),
    ),
    sampaguita(110, 34, 1.4),
  ),
  sprig: sheet(
    200,
    28,
    mirrored(
      100,
      14,
      line('M46 0H98', CANDLE, 1),
      line('M8 0H32', cycle(SAGE, 1), 1),
      leaf(9, -1, -26, 0.85, 0),
      leaf(9, 1, 26, 0.85, 1),
      bud(31, 0, 90),
    ),
    sampaguita(100, 14, 1.1),
  ),
  // The next three share one frame, and lie on top of each other.
  glow: sheet(
    80,
    100,
    repeat(9, (ring) => oval([40, 40, 40 - ring * 3.6], CANDLE, (ring + 2) / 100)),
  ),
  candle: sheet(
    80,
    100,
    oval([40, 94, 22, 5], TOASTED),
    oval([40, 92, 22, 5], CANDLE),
    box([29, 54, 22, 39, 4], '#F3E2C2'),
    box([45, 56, 6, 37, 3], DUST, 0.7),
    shape(
      'M29 58Q29 53 34 53H46Q51 53 51 58V62C51 66 46 66 46 62C46 58 39 58 39 63V70C39 74 34 74 34 70V65Q29 66 29 62Z',
      CREAM,
    ),
    line('M40 53Q40 49 41 47', '#96849A', 1.8),
  ),
  flame: sheet(
    80,
    100,
    shape('M40 19C44 29 49 34 49 42C49 54 31 54 31 42C31 34 38 30 40 19Z', CANDLE),
    shape('M40 33C42 38 44.5 41 44.5 45C44.5 51 35.5 51 35.5 45C35.5 41 39 38 40 33Z', '#FFF1C2'),
  ),
};

export async function buildOrnaments(folder: string): Promise<void> {
  await mkdir(folder, { recursive: true });
  for (const [name, drawing] of Object.entries(ORNAMENTS)) {
    await writeFile(join(folder, `${name}.svg`), drawing);
  }
}
