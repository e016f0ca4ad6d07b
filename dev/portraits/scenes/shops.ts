import { box, cycle, line, oval, place, repeat, shape } from '../../../scripts/assets/pen';
import { flick, glow } from '../brush';
import {
  bulb,
  FIESTA,
  HOUSE_PAINTS,
  lettering,
  pavement,
  type Scene,
  SHADE,
  tinPlant,
  wash,
} from './props';

const awning = (top: number, colour: string): string =>
  box([0, top, 900, 125], SHADE, 0.18) +
  repeat(12, (stripe) =>
    shape(`M${stripe * 75} ${top}h75v62a37.5 30 0 0 1 -75 0Z`, stripe % 2 ? '#FFF6E3' : colour),
  );

export const sariSari: Scene = (chance) => {
  const sachets = (x: number): string => {
    const colour = chance.pick(FIESTA);
    return repeat(
      chance.pick([3, 4, 5]),
      (row) =>
        box([x, 215 + row * 40, 38, 37, 3], colour) +
        oval([x + 19, 233 + row * 40, 11, 8], '#FFFFFF', 0.75),
    );
  };
  const jar = (x: number): string =>
    box([x, 432, 58, 68, 14], '#D9EEF0', 0.7) +
    repeat(9, (sweet) =>
      oval([x + 14 + (sweet % 3) * 15, 458 + Math.floor(sweet / 3) * 15, 7], chance.pick(FIESTA)),
    ) +
    box([x + 7, 420, 44, 16, 4], '#E8503F');
  return [
    box([0, 0, 900, 640], chance.pick(HOUSE_PAINTS)),
    line(
      repeat(15, (plank) => `M${plank * 64} 0V640`),
      SHADE,
      3,
      0.1,
    ),
    box([50, 205, 800, 300], '#4F7C80'),
    glow([450, 340, 380, 220], '#CFE6C8', 0.75),
    ...[66, 112, 158, 204, 658, 704, 750, 796].map(sachets),
    line(
      repeat(13, (bar) => `M${60 + bar * 65} 205V500`),
      '#FFF6E3',
      4,
      0.5,
    ),
    ...[70, 138, 206, 636, 704, 772].map(jar),
    box([30, 500, 840, 44], SHADE, 0.18),
    box([30, 498, 840, 26, 6], '#B9743F'),
    awning(128, chance.pick(['#E8503F', '#1F8A8A', '#2F7FB0'])),
    box([170, 20, 560, 100, 10], '#FFF1C9'),
    lettering('SARI-SARI', 220, 42, 56, '#D2402F'),
    pavement(chance),
    tinPlant(chance.pick([80, 826]), chance),
  ].join('');
};

export const bakery: Scene = (chance) =>
  [
    box([0, 0, 900, 640], '#F8E3C0'),
    box([30, 220, 840, 310, 10], '#FFFAEE'),
    box([44, 234, 812, 282], '#8FC4C0'),
    repeat(3, (shelf) => {
      const y = 316 + shelf * 94;
      const buns = [86, 152, 218, 682, 748, 814].map(
        (x) =>
          oval([x, y - 21, 32, 24], '#C97C35') +
          oval([x - 4, y - 28, 23, 14], '#F0B866') +
          line(`M${x - 12} ${y - 30}q10 -7 22 -2`, '#FFEBC0', 4),
      );
      return buns.join('') + box([44, y, 812, 10], '#FFFAEE');
    }),
    shape('M120 234h70L70 516H44V410ZM720 234h40L640 516h-40Z', '#FFFFFF', 0.22),
    repeat(30, (tile) =>
      box(
        [(tile % 15) * 60, 530 + Math.floor(tile / 15) * 55, 60, 55],
        tile % 2 ? '#FFF6E3' : '#3E8F9B',
      ),
    ),
    awning(124, '#E2725B'),
    box([0, 0, 900, 124], '#7A3F2A'),
    lettering('PANDESAL', 226, 34, 62, '#FFE2A3'),
    pavement(chance, '#C58F75', '#E7BDA0'),
  ].join('');

export const market: Scene = (chance) => {
  const heap = (x: number, colour: string): string =>
    repeat(4, (row) =>
      repeat(5 - row, (fruit) =>
        place(
          { x: x - 76 + row * 19 + fruit * 38, y: 470 - row * 29 },
          oval([0, 0, 21], colour),
          oval([4, 8, 16, 12], SHADE, 0.14),
          oval([-6, -8, 7, 5], '#FFFFFF', 0.45),
        ),
      ),
    ) +
    shape(`M${x - 108} 476h216l-20 54h-176Z`, '#CE9A58') +
    line(`M${x - 98} 494h196M${x - 92} 512h184`, '#94622F', 4);
  const bananas = (x: number): string =>
    line(`M${x} 100V250`, '#6B4A2B', 5) +
    repeat(14, (finger) =>
      shape(
        flick({ x, y: 255 - Math.floor(finger / 7) * 45 }, 0.6 + (finger % 7) * 0.32, 90, 17, 14),
        cycle(['#FFD34D', '#E9B52F'], finger),
      ),
    );
  return [
    wash(0, 640, '#2E6670', '#7DB3A5'),
    glow([450, 360, 380], '#E9F0C8', 0.6),
    bulb(240, 230),
    bulb(680, 210),
    bananas(100),
    bananas(810),
    awning(70, '#F08A3C'),
    box([0, 0, 900, 72], '#D96F2A'),
    box([0, 528, 900, 112], '#2F7FB0'),
    box([0, 524, 900, 20], '#9A6238'),
    heap(110, '#FFC233'),
    heap(335, '#7DB84F'),
    heap(565, '#8C5AA6'),
    heap(790, '#E8503F'),
    pavement(chance, '#A9A6A0', '#D5CFC0'),
  ].join('');
};
