import { box, cycle, line, oval, place, repeat, shape } from '../../../scripts/assets/pen';
import { glow } from '../brush';
import type { Chance } from '../chance';
import {
  banderitas,
  daySky,
  FIESTA,
  foliage,
  greenery,
  lettering,
  pavement,
  type Scene,
  SHADE,
  wash,
  wheel,
} from './props';

const treeline = (chance: Chance): string =>
  greenery([60, 380, 190, 170], chance) + greenery([850, 360, 180, 190], chance);

const rooftops = (wall: string, window: string, rise: number, chance: Chance): string =>
  repeat(6, (house) => {
    const [x, top] = [house * 165 - chance.between(10, 50), 640 - rise - chance.between(0, 90)];
    return (
      shape(`M${x} 640V${top}h-14l94 -56l94 56h-14V640Z`, wall) +
      box([x + 32, top + 26, 36, 44, 3], window) +
      box([x + 92, top + 26, 36, 44, 3], window, chance.pick([0.25, 1]))
    );
  });

export const jeepney: Scene = (chance) => {
  const paint = chance.pick(['#DE4638', '#2384BD', '#1F9A78']);
  return [
    daySky(chance),
    greenery([70, 250, 170, 150], chance),
    box([0, 400, 900, 240], '#8FB59C'),
    pavement(chance, '#A3A3AB', '#CFCBC6'),
    oval([480, 668, 470, 24], SHADE, 0.3),
    shape('M20 600V450Q20 416 60 412L206 400L240 226H900V600Z', '#E3EAEC'),
    shape('M232 396L258 262H350V396Z', '#7FB4C2'),
    repeat(
      4,
      (pane) =>
        box([376 + pane * 134, 262, 116, 116, 16], '#7FB4C2') +
        shape(`M${376 + pane * 134} 262h116v22q-58 30 -116 0Z`, '#FFC233'),
    ),
    box([196, 196, 720, 44, 20], paint),
    line(`M420 196V166H900${repeat(6, (post) => `M${490 + post * 80} 166v30`)}`, '#E3EAEC', 7),
    box([20, 440, 880, 92], paint),
    repeat(3, (stripe) => box([20, 540 + stripe * 17, 880, 11], cycle(FIESTA, stripe))),
    shape('M240 486Q420 420 640 470Q440 460 240 486Z', '#FFC233'),
    lettering('IKOT', 706, 464, 44, '#FFF6E3'),
    oval([26, 470, 18, 26], '#FFF1B8'),
    shape('M72 412l6 -26l-14 -8l10 -20l18 18h30l12 -8l-4 16l4 26h-8l-8 -16h-24l-12 18Z', '#F8FBFC'),
    ...[140, 770].map(
      (x) => shape(`M${x - 96} 616a96 88 0 0 1 192 0Z`, '#FFC233') + wheel(x, 612, 68),
    ),
  ].join('');
};

export const tricycleStand: Scene = (chance) => {
  const tricycle = (x: number, paint: string, flip: boolean): string =>
    place(
      { x, y: 660, flip },
      oval([30, 4, 200, 18], SHADE, 0.25),
      wheel(170, -52, 54),
      line('M170 -52L128 -200L96 -210M-110 -290V-180M70 -290L92 -180', '#56606C', 10),
      oval([150, -180, 17], '#FFF1B8'),
      box([-108, -290, 184, 110], '#3E6673', 0.75),
      shape('M-124 -190H84Q134 -150 122 -56H-124Z', paint),
      box([-124, -146, 240, 18], '#FFF6E3'),
      box([-124, -122, 246, 9], '#FFC233'),
      shape('M-140 -286Q-136 -322 -90 -322H90Q140 -318 152 -286Z', paint),
      wheel(-30, -50, 52),
    );
  return [
    daySky(chance),
    treeline(chance),
    box([0, 420, 900, 220], '#F3DDB5'),
    box([0, 410, 900, 18], '#D9B98C'),
    pavement(chance, '#ADA8A8', '#D9D2C6'),
    line('M770 640V200', '#56606C', 10),
    box([672, 140, 196, 90, 12], '#FFC233'),
    lettering('TODA', 696, 164, 42, '#0B5369'),
    tricycle(110, '#DE4638', false),
    tricycle(810, '#2384BD', true),
  ].join('');
};

export const court: Scene = (chance) =>
  [
    daySky(chance),
    treeline(chance),
    repeat(
      3,
      (step) =>
        box([0, 505 + step * 45, 900, 45], cycle(['#F4CD76', '#FFF1D4', '#6FB3D2'], step)) +
        box([0, 505 + step * 45, 900, 8], SHADE, 0.12),
    ),
    line('M770 640V260', '#E9EEF0', 18),
    box([668, 150, 204, 140, 10], '#FFFDF6'),
    line('M682 164H858V276H682ZM738 214H802V268H738Z', '#2F7FB0', 6),
    line('M732 276L752 346L770 276L788 346L808 276M750 276L770 346L790 276', '#FFFFFF', 4),
    line('M728 274H812', '#F0662F', 10),
    banderitas(40, 2),
    wash(640, 900, '#66B79B', '#3E9482'),
    shape('M470 660H900V810H330Z', '#DD7A5C'),
    line('M0 660H900M470 660L330 810H900M230 660Q-60 800 220 900', '#FFF6E3', 7, 0.9),
    oval([112, 712, 50, 10], SHADE, 0.25),
    oval([104, 670, 44], '#EE7F32'),
    line('M60 670H148M104 626V714M74 638Q98 670 74 702M134 638Q110 670 134 702', '#7A3517', 3),
  ].join('');

export const rain: Scene = (chance) =>
  [
    wash(0, 640, '#6C93AD', '#C4DADD'),
    rooftops('#8FB0C0', '#B9D0D6', 230, chance),
    rooftops('#668CA1', '#FFE3A0', 110, chance),
    foliage([20, 560, 130, 100], ['#2F6660', '#4A8A74'], 38, chance),
    pavement(chance, '#6F8FA3', '#A9C2CB'),
    repeat(7, (puddle) =>
      place(
        { x: puddle * 140 + 30, y: chance.between(690, 880) },
        oval([0, 0, 96, 15], '#DCEEF2', 0.5),
        oval([10, 0, 36, 6], '#6F8FA3', 0.4),
      ),
    ),
    line(
      repeat(130, () => `M${chance.between(0, 930)} ${chance.between(-20, 820)}l-10 44`),
      '#FFFFFF',
      3,
      0.45,
    ),
    // Somebody has left their umbrella over the dog.
    place(
      { x: 470, y: 230, turn: -13 },
      line('M0 -190V470', '#4A4756', 9),
      oval([0, 20, 380, 62], '#C98516'),
      shape(
        'M-380 20Q-330 -170 0 -180Q330 -170 380 20Q300 -36 200 -14Q100 -62 0 -28Q-100 -62 -200 -14Q-300 -36 -380 20Z',
        '#FFC233',
      ),
      shape(
        'M0 -180Q-160 -150 -200 -14Q-100 -62 0 -28ZM0 -180Q330 -170 380 20Q300 -36 200 -14Q160 -150 0 -180Z',
        '#FFDD7E',
      ),
    ),
  ].join('');

export const dusk: Scene = (chance) =>
  [
    wash(0, 640, '#5E5A9C', '#D98A9E', '#FFBE86', '#FFE2A0'),
    glow([450, 430, 430, 330], '#FFF0BE', 0.8),
    repeat(20, () => oval([chance.between(0, 900), chance.between(0, 170), 2.5], '#FFF6E3', 0.8)),
    rooftops('#C4849A', '#E5A9A0', 150, chance),
    rooftops('#875D86', '#FFD987', 60, chance),
    line('M800 640V130M750 170H850M800 260Q760 216 716 240', '#4F3760', 12),
    line('M0 150Q380 280 760 168M0 110Q420 240 840 168L900 180', '#4F3760', 3),
    glow([712, 256, 100], '#FFF0BE', 0.9),
    oval([712, 252, 22, 14], '#FFFBE6'),
    pavement(chance, '#8F6C8C', '#E3A998'),
  ].join('');
