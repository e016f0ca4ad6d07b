import { box, cycle, line, oval, place, repeat, shape } from '../../../scripts/assets/pen';
import { flick, glow } from '../brush';
import {
  banderitas,
  daySky,
  foliage,
  greenery,
  HOUSE_PAINTS,
  pavement,
  type Scene,
  SHADE,
  tinPlant,
  wash,
} from './props';

export const bougainvillea: Scene = (chance) => {
  const petals = chance.pick([
    ['#B81F6B', '#E2408C', '#FF8DBB'],
    ['#8E2C8F', '#C24DB5', '#EE9BDD'],
  ]);
  const sprays = [
    [30, 330],
    [70, 170],
    [210, 80],
    [400, 20],
    [600, 40],
    [760, 130],
    [870, 270],
    [880, 60],
  ] as const;
  return [
    box([0, 0, 900, 640], chance.pick(['#BFE0DA', '#A9D0E0', '#D3E2BC'])),
    line(
      repeat(
        8,
        (row) =>
          `M0 ${row * 80}H900${repeat(6, (block) => `M${block * 170 + (row % 2) * 85} ${row * 80}v80`)}`,
      ),
      SHADE,
      3,
      0.07,
    ),
    glow([420, 400, 380], '#FFFBE6', 0.6),
    ...sprays.map(([x, y]) => glow([x + 30, y + 80, 170, 140], SHADE, 0.2)),
    ...sprays.map(([x, y]) => greenery([x, y, 115, 90], chance)),
    ...sprays.map(([x, y]) =>
      repeat(3, () =>
        foliage(
          [x + chance.between(-85, 85), y + chance.between(-60, 85), 50, 38],
          petals,
          21,
          chance,
        ),
      ),
    ),
    pavement(chance),
    repeat(40, (petal) =>
      shape(
        flick(
          { x: chance.between(0, 900), y: chance.between(655, 880) },
          chance.between(-0.6, 0.6),
          22,
          11,
        ),
        cycle(petals, petal),
      ),
    ),
  ].join('');
};

export const gate: Scene = (chance) => {
  const iron = chance.pick(['#1F7F72', '#B8473A', '#2F6FA3']);
  const pillar = (x: number): string =>
    box([x, 170, 130, 470], '#FFF1D8') +
    box([x + 100, 170, 30, 470], SHADE, 0.1) +
    box([x - 12, 148, 154, 32, 6], '#CE7A55') +
    box([x, 540, 130, 100], '#CE7A55');
  return [
    box([0, 0, 900, 640], chance.pick(HOUSE_PAINTS)),
    glow([450, 300, 420], '#FFFBE6', 0.8),
    greenery([110, 70, 220, 130], chance),
    greenery([820, 60, 190, 130], chance),
    ...[190, 262, 690].map(
      (x) => line(`M${x} 90v50`, '#2F7558', 3) + oval([x, 160, 17, 25], '#FFC233'),
    ),
    line(
      `M130 270Q450 150 770 270M130 330H770${repeat(13, (bar) => `M${156 + bar * 49} ${232 - Math.sin((bar / 12) * Math.PI) * 56}V500`)}`,
      iron,
      8,
    ),
    line(
      repeat(12, (ring) => `M${161 + ring * 49} 356a19.5 19.5 0 1 0 39 0a19.5 19.5 0 1 0 -39 0`),
      iron,
      5,
    ),
    box([130, 480, 640, 152], iron),
    repeat(4, (panel) => box([148 + panel * 155, 500, 138, 112, 6], '#FFFFFF', 0.2)),
    pillar(0),
    pillar(770),
    pavement(chance),
    tinPlant(70, chance),
    tinPlant(842, chance),
  ].join('');
};

export const bananaGrove: Scene = (chance) => {
  const leaf = (x: number, y: number, turn: number, colour: string): string =>
    place(
      { x, y, turn: turn + chance.between(-6, 6), scale: chance.between(0.9, 1.15) },
      shape(
        'M0 -60Q-70 -90 -78 -190L-30 -186L-80 -212Q-84 -270 -70 -320L-26 -306L-64 -340Q-44 -410 10 -440Q66 -390 76 -300L30 -268L80 -276Q84 -200 70 -150L30 -134L64 -130Q46 -80 0 -60Z',
        colour,
      ),
      shape(
        'M0 -60Q-6 -260 10 -440Q66 -390 76 -300L30 -268L80 -276Q84 -200 70 -150L30 -134L64 -130Q46 -80 0 -60Z',
        '#12483F',
        0.16,
      ),
      line(
        repeat(10, (vein) => `M-52 ${-132 - vein * 24}L0 ${-108 - vein * 24}l54 -26`),
        '#F2FAC8',
        2,
        0.25,
      ),
      line('M0 60Q-6 -220 9 -428', '#DDEFA8', 7, 0.9),
    );
  return [
    wash(0, 640, '#BFE3CF', '#F5F3C4'),
    repeat(7, (index) => leaf(index * 150, 640, (index - 3) * 9, '#A5D2A0')),
    glow([450, 380, 330], '#FFFBDC', 0.75),
    pavement(chance, '#B4966C', '#D8C48F'),
    ...[1, -1].map((side) => {
      const x = 450 - side * 420;
      return (
        box([x - 30, 400, 60, 270, 14], '#93B463') +
        repeat(4, (index) =>
          leaf(
            x,
            410 + index * 30,
            side * cycle([52, -12, 28, 6], index),
            cycle(['#3C8E62', '#2F7558', '#6DB565', '#4FA066'], index),
          ),
        )
      );
    }),
    repeat(110, (blade) =>
      shape(
        flick(
          { x: blade * 8.4, y: chance.between(660, 684) },
          chance.between(-2, -1.1),
          chance.between(40, 85),
          8,
        ),
        cycle(['#5FA864', '#8FC46E', '#3C8E62'], blade),
      ),
    ),
  ].join('');
};

export const chapel: Scene = (chance) => {
  const arch = (x: number, top: number, half: number, bottom: number): string =>
    `M${x - half} ${bottom}V${top + half}a${half} ${half} 0 0 1 ${half * 2} 0V${bottom}Z`;
  const window = (x: number): string =>
    line(arch(x, 340, 42, 520), '#E2C592', 20) +
    shape(arch(x, 340, 42, 520), '#F4B942') +
    repeat(6, (pane) =>
      box(
        [x - 40 + (pane % 2) * 42, 386 + Math.floor(pane / 2) * 45, 38, 41],
        cycle(['#2F9BD0', '#E8503F', '#35A877'], pane),
      ),
    );
  return [
    daySky(chance),
    greenery([10, 330, 130, 190], chance),
    greenery([900, 330, 120, 190], chance),
    box([690, 130, 130, 200], '#F6E4C4'),
    shape('M674 136L755 62L836 136Z', '#C8604A'),
    shape(arch(755, 156, 32, 240), '#6B5566'),
    shape('M733 224Q740 182 755 182Q770 182 777 224Z', '#FFC233'),
    shape('M70 640V300L450 104L830 300V640Z', '#FFF5E0'),
    line('M50 308L450 102L850 308', '#C8604A', 26),
    line('M450 90V18M426 42H474', '#FFF5E0', 12),
    line(arch(450, 240, 170, 640), '#E2C592', 30),
    shape(arch(450, 240, 170, 640), '#6FA5AE'),
    line('M450 240V640M365 266V640M535 266V640', SHADE, 4, 0.15),
    window(166),
    window(734),
    banderitas(110, -3),
    pavement(chance, '#C79C84', '#E9CDB0'),
    tinPlant(60, chance),
    tinPlant(846, chance),
  ].join('');
};
