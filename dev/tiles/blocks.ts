import { ringHolds } from '@kapitaso/contract/geo';

import { CREEK, PARKS, PLAN_RADIUS_M, QUARTERS, ROADS, type Spot } from './townPlan';

export const BLOCK = { length: 180, depth: 70 };

const STREET_NAMES =
  'Mahusay Matahimik Mapagkumbaba Mahinhin Magiting Maalalahanin Mabait Masikap Matimtiman Mayaman Malumanay Marunong Matiyaga Madasalin Mapagbigay Malambing Maamo Masinsinan Mahabagin'.split(
    ' ',
  );

export interface Block {
  /** Its top left corner on its quarter's turned grid. */
  corner: Spot;
  /** Its middle on the plan. */
  middle: Spot;
  isGreen: boolean;
  hasSideStreet: boolean;
  streetName: string | undefined;
}

/** The same number from 0 to 1 for the same input, so that neighbouring tiles agree. */
export function noise(x: number, y: number, salt: number): number {
  return Math.abs(Math.sin(x * 12.9898 + y * 78.233 + salt * 37.719) * 43758.5453) % 1;
}

export function turn([x, y]: Spot, degrees: number): Spot {
  const [sin, cos] = [Math.sin((degrees * Math.PI) / 180), Math.cos((degrees * Math.PI) / 180)];
  return [x * cos - y * sin, x * sin + y * cos];
}

export const stretchesOf = (spots: Spot[]): [Spot, Spot][] =>
  spots.slice(1).map((to, index) => [spots[index] ?? to, to]);

const OBSTACLES = [CREEK, ...ROADS.map(({ spots }) => spots)].flatMap(stretchesOf);

/** Whether no main road or creek comes within `metres`. */
export function isClear([x, y]: Spot, metres: number): boolean {
  return OBSTACLES.every(([[fromX, fromY], [toX, toY]]) => {
    const [dx, dy] = [toX - fromX, toY - fromY];
    const along = ((x - fromX) * dx + (y - fromY) * dy) / (dx * dx + dy * dy);
    const t = Math.min(1, Math.max(0, along));
    return (fromX + t * dx - x) ** 2 + (fromY + t * dy - y) ** 2 > metres ** 2;
  });
}

export const encloses = (edge: Spot[], [lng, lat]: Spot): boolean => ringHolds(edge, { lng, lat });

function layOut({ degrees, edge }: (typeof QUARTERS)[number]): Block[] {
  const blocks: Block[] = [];
  for (let y = -PLAN_RADIUS_M, row = 0; y < PLAN_RADIUS_M; y += BLOCK.depth, row++) {
    for (let x = -PLAN_RADIUS_M, column = 0; x < PLAN_RADIUS_M; x += BLOCK.length, column++) {
      const at = (along: number, down: number): Spot =>
        turn([x + along * BLOCK.length, y + down * BLOCK.depth], degrees);
      if (![at(0, 0), at(1, 0), at(0, 1), at(1, 1)].some((spot) => encloses(edge, spot))) continue;
      const isOpen = (spot: Spot, metres: number): boolean =>
        encloses(edge, spot) &&
        isClear(spot, metres) &&
        !PARKS.some((park) => encloses(park.edge, spot));
      const isNamed = (row + column) % 2 === 0 && isOpen(at(0.5, 0), 55);
      blocks.push({
        corner: [x, y],
        middle: at(0.5, 0.5),
        isGreen: noise(x, y, degrees) < 0.09 && isOpen(at(0.5, 0.5), 60),
        hasSideStreet: noise(x, y, 1) < 0.72,
        streetName: isNamed
          ? STREET_NAMES[(row + Math.abs(degrees)) % STREET_NAMES.length]
          : undefined,
      });
    }
  }
  return blocks;
}

let laidOut: ((typeof QUARTERS)[number] & { blocks: Block[] })[] | undefined;

export function quartersWithBlocks(): NonNullable<typeof laidOut> {
  return (laidOut ??= QUARTERS.map((quarter) => ({ ...quarter, blocks: layOut(quarter) })));
}
