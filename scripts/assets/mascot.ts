import { BLUSH, CREAM, INK, MANGO, TEAL, TOASTED, WHITE } from './palette';
import { line, oval, place, shape } from './pen';

// The dog of the mark, drawn whole. Each pose stands on its own origin.

interface Fur {
  coat: string;
  shade: string;
  pale: string;
}

const GOLDEN: Fur = { coat: '#F5A934', shade: TOASTED, pale: CREAM };
export const MOONLIT: Fur = { coat: '#F3DFBE', shade: '#D9B792', pale: '#FFFAF0' };

const OPEN_EYES = [-12, 15]
  .map((x) => oval([x, -2, 3.6, 4], INK) + oval([x - 1.1, -3.4, 1.2], WHITE))
  .join('');
const SMILE = line('M3 17V20M-7 20Q-2 26 3 20Q8 26 13 20', INK, 1.5);
const PANTING =
  shape('M-9 19Q-3 24 3 20Q9 24 14 19Q12 31 3 31Q-6 31 -9 19Z', INK) +
  shape('M-2 25Q3 22 8 25V31Q8 37 3 37Q-2 37 -2 31Z', BLUSH) +
  line('M3 17V20', INK, 1.5);

const FACES = {
  glad: OPEN_EYES + PANTING,
  calm: OPEN_EYES + SMILE,
  beaming: line('M-16 0Q-12 -6 -8 0M11 0Q15 -6 19 0', INK, 2) + PANTING,
  puzzled:
    OPEN_EYES + line('M3 17V21M-3 24Q3 19 9 24M-17 -9L-10 -12M13 -14Q17 -15 20 -11', INK, 1.5),
  asleep: line('M-16 -1Q-12 4 -7 0M10 0Q15 4 19 -1', INK, 1.8) + SMILE,
};
type Face = keyof typeof FACES;

export const head = (face: Face, { coat, shade, pale } = GOLDEN): string =>
  [
    shape(
      'M-28 -10Q-37 -32 -32 -51Q-30 -56 -25 -52Q-13 -43 -7 -28C14 -32 30 -21 31 -3L35 8L32 8L33 13C26 26 16 34 3 34C-11 34 -24 27 -32 14L-30 9L-34 8Z',
      coat,
    ),
    shape('M-27 -44Q-18 -36 -15 -26Q-21 -23 -24 -17Q-29 -30 -27 -44Z', shade),
    shape('M9 -28C16 -40 32 -41 39 -32Q46 -22 44 -8Q43 -3 38 -6Q20 -14 9 -28Z', shade),
    shape(
      'M2 -16C5 -16 4 -1 11 5C18 10 21 15 20 21C19 30 10 34 3 34C-5 34 -15 30 -16 21C-16 15 -13 10 -6 5C0 -1 -1 -16 2 -16Z',
      pale,
    ),
    face === 'puzzled' ? '' : oval([-11, -11, 3, 1.8], pale) + oval([14, -11, 3, 1.8], pale),
    FACES[face],
    shape('M-4 11C-4 7 10 7 10 11Q9 16 3 18Q-3 16 -4 11Z', INK),
    line('M0 10H3', WHITE, 1.2, 0.6),
  ].join('');

const shadow = (x: number, reach: number): string => oval([x, 0, reach, 6], INK, 0.12);
const COLLAR =
  line('M-20 -6Q0 9 20 -6', TEAL, 5.5) + oval([0, 8, 5], TEAL) + oval([0, 8, 3], MANGO);

export function sitting(face: Face, tilt: number): string {
  const { coat, shade, pale } = GOLDEN;
  return [
    shadow(-10, 48),
    shape('M-36 -6C-62 -6 -72 -32 -60 -54C-58 -36 -52 -22 -36 -20Z', coat),
    shape('M-60 -54Q-66 -43 -65 -32L-61 -35L-56 -36Q-59 -44 -60 -54Z', pale),
    shape('M-16 -72C-28 -56 -46 -38 -44 -16Q-43 -2 -30 -1H22C34 -8 32 -28 20 -36Z', shade),
    shape('M-42 -12C-46 -38 -14 -42 -14 -16V-1H-30Q-40 -2 -42 -12Z', coat),
    shape('M-36 0Q-37 -8 -27 -8Q-17 -8 -17 0ZM20 0V-8Q33 -9 33 0Z', pale),
    shape(
      'M-19 -82C-24 -60 -22 -48 -16 -34L-14 -6H-2L0 -30H5L7 -6H18L21 -36C27 -52 25 -66 21 -82Z',
      coat,
    ),
    line('M-18 -38Q-14 -26 -14 -10', shade, 1.6),
    shape(
      'M-12 -72H16Q19 -48 3 -33Q-14 -46 -12 -72ZM-14 -13H-2V-6Q2 2 -7 2Q-18 2 -14 -6ZM7 -13H19L18 -6Q24 2 13 2Q4 2 7 -6Z',
      pale,
    ),
    place({ x: 1, y: -62 }, COLLAR),
    place({ x: 1, y: -97, turn: tilt }, head(face)),
  ].join('');
}

export function trotting(face: Face, carried = ''): string {
  const { coat, shade, pale } = GOLDEN;
  return [
    shadow(0, 58),
    line('M22 -38L16 -20L6 -6M-28 -40L-20 -22L-24 -14L-16 -5', shade, 10),
    line('M6 -5H10M-16 -5H-12', pale, 10),
    shape('M-36 -52C-60 -58 -64 -86 -44 -98C-50 -82 -44 -70 -30 -66Z', coat),
    shape('M-44 -98Q-55 -91 -57 -80L-52 -82L-46 -81Q-47 -90 -44 -98Z', pale),
    shape(
      'M16 -80Q10 -66 -4 -66H-26C-44 -66 -48 -50 -44 -34L-54 -26L-46 -19L-32 -26Q-23 -31 -19 -39C-6 -37 4 -28 24 -29C46 -32 52 -52 50 -78Z',
      coat,
    ),
    line('M-49 -23L-55 -8M32 -40L52 -28L55 -17', coat, 10.5),
    line('M-55 -8L-54 -5M55 -17L57 -14', pale, 10.5),
    shape('M30 -62H50Q49 -48 42 -39Q30 -46 30 -62Z', pale),
    place({ x: 32, y: -61, turn: 16, scale: 0.88 }, COLLAR),
    place({ x: 38, y: -88, turn: -5, scale: 0.9 }, head(face), carried),
  ].join('');
}

export function sleeping(fur = GOLDEN): string {
  const { coat, shade, pale } = fur;
  return [
    shape('M-34 -30C-18 -66 50 -70 60 -28Q64 -2 38 0H-30Z', shade),
    shape('M-22 -45C2 -68 52 -62 60 -28Q64 -2 38 0H8C18 -20 6 -44 -22 -45Z', coat),
    line('M44 -38C26 -42 17 -26 23 -14', shade, 2),
    shape('M59 -22C66 4 32 10 10 -1C30 -4 50 -6 59 -22Z', shade),
    shape('M10 -1L25 -4L23 0L26 4Q17 3 10 -1Z', pale),
    line('M-56 -4H-36M-14 -2H-2', pale, 11),
    place({ x: -27, y: -30, turn: -12, scale: 0.88 }, head('asleep', fur)),
  ].join('');
}
