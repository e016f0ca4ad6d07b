import { randomUUID } from 'node:crypto';

import {
  box,
  cycle,
  line,
  type Oval,
  oval,
  place,
  repeat,
  shape,
} from '../../../scripts/assets/pen';
import { flick, glow } from '../brush';
import type { Chance } from '../chance';

/** A backdrop on the 900-unit square, standing on the ground at y = 640. */
export type Scene = (chance: Chance) => string;

export const SHADE = '#2B2440';
export const FIESTA = ['#E8503F', '#FFC233', '#2F9BD0', '#FFF6E3', '#35A877', '#F27FA5'];
export const HOUSE_PAINTS = ['#7CC7BB', '#F2A996', '#8DBBDD', '#B5D39A', '#C6B1DB', '#F4CD76'];

export function wash(top: number, bottom: number, ...colours: string[]): string {
  const id = randomUUID();
  const stops = colours.map(
    (colour, index) => `<stop offset="${index / (colours.length - 1)}" stop-color="${colour}"/>`,
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>${box([0, top, 900, bottom - top], `url(#${id})`)}`;
}

export const daySky = (chance: Chance): string =>
  wash(0, 640, '#79C3E3', '#C9E9EE', '#FFF3D6') +
  repeat(3, (cloud) =>
    place(
      { x: cloud * 330 + chance.between(40, 200), y: chance.between(110, 270) },
      shape(
        'M-100 20Q-104 -14 -62 -14Q-50 -62 0 -52Q40 -66 56 -20Q108 -24 104 20Z',
        '#FFFFFF',
        0.8,
      ),
    ),
  );

export function pavement(chance: Chance, near = '#C9B39B', far = '#EAD9BF'): string {
  const grit = repeat(46, () =>
    oval(
      [chance.between(0, 900), chance.between(660, 900), chance.between(3, 11), 2.5],
      SHADE,
      0.1,
    ),
  );
  return (
    wash(640, 900, far, near) +
    box([0, 640, 900, 20], SHADE, 0.14) +
    line('M0 835H900M130 660L20 835M770 660L880 835', SHADE, 3, 0.1) +
    grit
  );
}

/** A mass of leaves or petals, painted from the darkest colour up to the lightest. */
export function foliage(
  [x, y, across, upright = across]: Oval,
  colours: string[],
  leaf: number,
  chance: Chance,
): string {
  const count = Math.round((across * upright * 7) / leaf ** 2);
  const layers = colours.map((colour, layer) => {
    const leaves = repeat(Math.round(count / (1 + layer * 0.7)), () => {
      const [angle, reach] = [chance.between(0, 6.3), Math.sqrt(chance.between(0, 1))];
      const stalk = {
        x: x + Math.cos(angle) * reach * across,
        y: y + Math.sin(angle) * reach * upright - layer * 7,
      };
      return flick(stalk, chance.between(0, 6.3), leaf * chance.between(0.8, 1.3), leaf * 0.6);
    });
    return shape(leaves, colour);
  });
  return oval([x, y, across * 0.85, upright * 0.85], cycle(colours, 0)) + layers.join('');
}

export const greenery = (where: Oval, chance: Chance): string =>
  foliage(where, ['#2F7558', '#4E9A62', '#8FC46E'], 38, chance);

/** Snake plants in a paint tin. */
export const tinPlant = (x: number, chance: Chance): string =>
  repeat(9, (leaf) =>
    shape(
      flick({ x: x - 20 + leaf * 5, y: 610 }, -2.05 + leaf * 0.12, chance.between(120, 200), 20),
      cycle(['#2F7558', '#5FA864', '#8FC46E'], leaf),
    ),
  ) +
  box([x - 40, 590, 80, 82, 7], chance.pick(['#D9663F', '#2F7FB0', '#E8503F'])) +
  box([x - 40, 614, 80, 30], '#FFF6E3', 0.85) +
  box([x + 18, 590, 22, 82, 7], SHADE, 0.15);

export const banderitas = (top: number, slope: number): string =>
  repeat(16, (flag) =>
    place(
      {
        x: flag * 60,
        y: top + flag * slope + Math.sin((flag / 15) * Math.PI) * 60,
        turn: 12 - flag * 1.6 + slope,
      },
      line('M-31 0H31', SHADE, 2, 0.5),
      shape('M-22 0H22L0 52Z', cycle(FIESTA, flag + top)),
    ),
  );

export const wheel = (x: number, y: number, radius: number): string =>
  oval([x, y, radius], '#33303C') +
  oval([x, y, radius * 0.6], '#DDE3E6') +
  oval([x, y, radius * 0.42], '#A9B4BC') +
  oval([x, y, radius * 0.18], '#E8503F');

export const bulb = (x: number, y: number): string =>
  line(`M${x} 0V${y - 16}`, SHADE, 3, 0.7) +
  glow([x, y, 110], '#FFDF8E', 0.6) +
  oval([x, y, 15, 19], '#FFF9DC');

// Signs are lettered with strokes, so that they look the same whichever fonts are installed.
const LETTERS: Record<string, string> = {
  A: 'M0 10L3 0L6 10M1 7H5',
  D: 'M0 0V10C8 10 8 0 0 0',
  E: 'M5.5 0H0V10H5.5M0 5H4.5',
  I: 'M3 0V10M1 0H5M1 10H5',
  K: 'M0 0V10M6 0L0 6M2 4L6 10',
  L: 'M0 0V10H6',
  N: 'M0 10V0L6 10V0',
  O: 'M3 0C-1.5 0 -1.5 10 3 10C7.5 10 7.5 0 3 0',
  P: 'M0 10V0C8 -1 8 7 0 6',
  R: 'M0 10V0C8 -1 8 6 0 5.5M3 5.5L6 10',
  S: 'M5.5 1C1 -2 -2 3.5 3 5C8 6.5 5 12 0 9',
  T: 'M0 0H6M3 0V10',
  '-': 'M1.5 5.5H4.5',
};

export const lettering = (
  text: string,
  x: number,
  y: number,
  height: number,
  colour: string,
): string =>
  place(
    { x, y, scale: height / 10 },
    ...[...text].map((letter, index) =>
      place({ x: index * 9.5, y: 0 }, line(LETTERS[letter] ?? '', colour, 2)),
    ),
  );
