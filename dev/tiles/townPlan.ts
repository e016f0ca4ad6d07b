// An invented street plan, loosely after the neighbourhood around Maginhawa in Quezon City.
import type { Point } from '@kapitaso/contract/geo';

/** Metres east and south of `ORIGIN`. */
export type Spot = [x: number, y: number];

export const ORIGIN: Point = { lat: 14.643, lng: 121.0585 };
export const PLAN_RADIUS_M = 2600;

const line = (spots: string): Spot[] =>
  spots.split(' ').map((spot) => {
    const [x = 0, y = 0] = spot.split(',').map(Number);
    return [x, y];
  });

/** Rounds a line's corners by cutting them again and again. */
function curve(spots: Spot[], passes = 3): Spot[] {
  if (passes === 0) return spots;
  const cut = spots.slice(1).flatMap(([x, y], index) => {
    const [fromX, fromY] = spots[index] ?? [x, y];
    return [0.25, 0.75].map((t): Spot => [fromX + t * (x - fromX), fromY + t * (y - fromY)]);
  });
  return curve([...spots.slice(0, 1), ...cut, ...spots.slice(-1)], passes - 1);
}

const oval = ([x, y]: Spot, across: number, down: number): Spot[] =>
  Array.from({ length: 49 }, (_, step) => {
    const angle = (step * Math.PI) / 24;
    return [x + across * Math.cos(angle), y + down * Math.sin(angle)];
  });

interface Road {
  name: string;
  isAvenue: boolean;
  spots: Spot[];
}

const avenue = (name: string, spots: string): Road => ({
  name,
  isAvenue: true,
  spots: line(spots),
});
const street = (name: string, spots: string): Road => ({
  name,
  isAvenue: false,
  spots: line(spots),
});

const CIRCLE = oval([-990, -935], 300, 300);

export const ROADS: Road[] = [
  street('Maginhawa', '-745,-455 -40,-560 170,-380 290,100 330,700'),
  street('Malingap', '-600,-50 215,-200'),
  street('V. Luna', '-1315,900 -480,560 -50,480 330,700'),
  street('Anonas', '330,700 640,1600 700,2600'),
  street('Matalino', '-1197,50 -640,-250'),
  street('Xavierville', '468,1100 1710,500'),
  street('University Avenue', '-300,-1300 500,-1300'),
  { name: '', isAvenue: false, spots: oval([950, -1300], 450, 150) },
  avenue('Kalayaan Avenue', '-853,-668 -640,-250 -480,560 -330,1250 -250,2600'),
  avenue('East Avenue', '-1052,-641 -1250,300 -1500,2600'),
  avenue('Quezon Avenue', '-1228,-752 -2600,300'),
  avenue('North Avenue', '-1283,-1001 -2600,-1300'),
  avenue('Commonwealth Avenue', '-725,-1075 -300,-1300 900,-2600'),
  avenue('C. P. Garcia Avenue', '-300,-1300 330,-560 900,-500 1700,-350'),
  avenue('Katipunan Avenue', '1500,-2600 1700,-350 1720,1300 1700,2600'),
  avenue('Aurora Boulevard', '-2600,2200 640,1600 1720,1300 2600,1100'),
  { name: '', isAvenue: true, spots: CIRCLE },
];

/** The land between the main roads. Each part has its own grid, turned by `degrees`. */
export const QUARTERS = [
  {
    degrees: -10,
    edge: line('-745,-455 -40,-560 170,-380 290,100 330,700 -50,480 -480,560 -640,-250'),
  },
  { degrees: 50, edge: line('-990,-935 -300,-1300 330,-560 170,-380 -40,-560 -745,-455') },
  {
    degrees: 84,
    edge: line('170,-380 330,-560 900,-500 1700,-350 1710,500 468,1100 330,700 290,100'),
  },
  { degrees: 76, edge: line('-480,560 -50,480 330,700 640,1600 700,2600 -250,2600 -330,1250') },
  { degrees: -24, edge: line('468,1100 1710,500 1720,1300 1700,2600 700,2600 640,1600') },
  {
    degrees: -24,
    edge: line('-990,-935 -640,-250 -480,560 -330,1250 -250,2600 -1500,2600 -1250,300'),
  },
  { degrees: -38, edge: line('-990,-935 -1250,300 -1500,2600 -2600,2600 -2600,-1300') },
  { degrees: 13, edge: line('-990,-935 -2600,-1300 -2600,-2600 900,-2600 -300,-1300') },
  { degrees: 0, edge: line('1500,-2600 2600,-2600 2600,2600 1700,2600 1720,1300 1700,-350') },
];

export const PARKS: { name: string; nameAt: Spot; edge: Spot[] }[] = [
  { name: 'Memorial Circle', nameAt: [-990, -935], edge: CIRCLE },
  {
    name: 'University grounds',
    nameAt: [800, -880],
    edge: line('-300,-1300 900,-2600 1500,-2600 1700,-350 900,-500 330,-560'),
  },
];

export const CREEK = curve(
  line(
    '1350,-2300 1500,-1500 1250,-900 820,-640 860,-200 640,120 760,480 420,860 60,800 -200,1120 -700,1040 -1000,1400 -1600,1300 -2300,1700',
  ),
);
