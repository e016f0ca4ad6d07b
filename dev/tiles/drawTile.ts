import { METRES_PER_DEGREE } from '@kapitaso/contract/geo';

import {
  BLOCK,
  noise,
  encloses,
  isClear,
  quartersWithBlocks,
  stretchesOf,
  turn,
  type Block,
} from './blocks';
import { CREEK, ORIGIN, PARKS, PLAN_RADIUS_M, ROADS, type Spot } from './townPlan';

const INK = {
  ground: '#E4EEEF',
  house: '#D8E4E7',
  park: '#D0E8D3',
  tree: '#BFDFC4',
  creek: '#AFD6E3',
  street: '#FFFFFF',
  streetEdge: '#CFDDE1',
  avenue: '#FFF3D6',
  avenueEdge: '#E9D5A6',
  name: '#566D79',
  parkName: '#3D6B4F',
};

const FROM_ZOOM = { anything: 13, roadNames: 15, trees: 16, houses: 17, streetNames: 17 };

/** A tile's square on the plan. */
interface Frame {
  zoom: number;
  left: number;
  top: number;
  side: number;
  /** One pixel, in metres. */
  pixel: number;
  reaches: (spot: Spot, metres: number) => boolean;
}

function frameOf(zoom: number, x: number, y: number): Frame {
  const latitude = (ORIGIN.lat * Math.PI) / 180;
  const world = 360 * METRES_PER_DEGREE * Math.cos(latitude);
  const side = world / 2 ** zoom;
  const left = x * side - world * (0.5 + ORIGIN.lng / 360);
  const top = y * side - world * (0.5 - Math.asinh(Math.tan(latitude)) / (2 * Math.PI));
  const reaches = ([spotX, spotY]: Spot, metres: number): boolean =>
    Math.max(Math.abs(spotX - left - side / 2), Math.abs(spotY - top - side / 2)) <
    side / 2 + metres;
  return { zoom, left, top, side, pixel: side / 256, reaches };
}

const pathOf = (spots: Spot[]): string =>
  `M${spots
    .flat()
    .map((n) => n.toFixed(1))
    .join(' ')}`;
const fill = (path: string, colour: string): string => `<path d="${path}" fill="${colour}"/>`;
const stroke = (path: string, colour: string, width: number): string =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}"/>`;
const box = (x: number, y: number, width: number, height: number): string =>
  `M${x} ${y}h${width}v${height}h${-width}z`;

function lettering(
  text: string,
  [x, y]: Spot,
  degrees: number,
  colour: string,
  { pixel }: Frame,
): string {
  return `<text transform="translate(${x} ${y}) rotate(${degrees}) scale(${pixel})" y="3.5" fill="${colour}">${text}</text>`;
}

function houses({ corner: [left, top] }: Block, degrees: number): string {
  let path = '';
  for (let x = left + 10; x < left + BLOCK.length - 20; x += 18) {
    for (const facing of [1, -1]) {
      const y = top + BLOCK.depth / 2 - facing * 26;
      const width = 11 + Math.round(noise(x, y, 2) * 5);
      const depth = facing * (13 + Math.round(noise(x, y, 3) * 10));
      const isBuilt =
        noise(x, y, 4) < 0.9 && isClear(turn([x + width / 2, y + depth / 2], degrees), 24);
      if (isBuilt) path += box(x, y, width, depth);
    }
  }
  return path;
}

function quarters(frame: Frame): string[] {
  return quartersWithBlocks().map(({ degrees, edge, blocks: all }, index) => {
    const blocks = all.filter(({ middle }) => frame.reaches(middle, BLOCK.length * 0.6));
    if (blocks.length === 0) return '';
    const each = (draw: (block: Block) => string | false | undefined): string =>
      blocks.map((block) => draw(block) || '').join('');
    const greens = each(
      ({ isGreen, corner }) => isGreen && box(...corner, BLOCK.length, BLOCK.depth),
    );
    const built = each(
      (block) => frame.zoom >= FROM_ZOOM.houses && !block.isGreen && houses(block, degrees),
    );
    const streets = each(
      ({ corner: [x, y], hasSideStreet }) =>
        `M${x + BLOCK.length} ${y}H${x}${hasSideStreet ? `v${BLOCK.depth}` : ''}`,
    );
    const names = each(
      ({ corner: [x, y], streetName }) =>
        frame.zoom >= FROM_ZOOM.streetNames &&
        streetName &&
        lettering(streetName, [x + BLOCK.length / 2, y], 0, INK.name, frame),
    );
    return `<clipPath id="q${index}"><path d="${pathOf(edge)}"/></clipPath><g clip-path="url(#q${index})"><g transform="rotate(${degrees})">${fill(greens, INK.park)}${fill(built, INK.house)}${stroke(streets, INK.street, Math.max(10, 0.7 * frame.pixel))}${names}</g></g>`;
  });
}

function trees({ zoom, left, top, side }: Frame): string[] {
  if (zoom < FROM_ZOOM.trees) return [];
  const spacing = 36;
  const before = (metres: number): number => (Math.floor(metres / spacing) - 2) * spacing;
  const crowns: string[] = [];
  for (let x = before(left); x < left + side + spacing; x += spacing) {
    for (let y = before(top); y < top + side + spacing; y += spacing) {
      const spot: Spot = [
        x + Math.round(noise(x, y, 5) * spacing),
        y + Math.round(noise(x, y, 6) * spacing),
      ];
      const grows =
        noise(x, y, 7) < 0.5 && PARKS.some(({ edge }) => encloses(edge, spot)) && isClear(spot, 26);
      if (grows)
        crowns.push(
          `<circle cx="${spot[0]}" cy="${spot[1]}" r="${6 + Math.round(noise(x, y, 8) * 7)}" fill="${INK.tree}"/>`,
        );
    }
  }
  return crowns;
}

function roads({ pixel }: Frame): string[] {
  return [false, true].map((avenues) => {
    const path = ROADS.filter(({ isAvenue }) => isAvenue === avenues)
      .map(({ spots }) => pathOf(spots))
      .join('');
    const width = avenues ? Math.max(24, 2.5 * pixel) : Math.max(16, 1.5 * pixel);
    const [edge, surface] = avenues ? [INK.avenueEdge, INK.avenue] : [INK.streetEdge, INK.street];
    return stroke(path, edge, width + 2 * pixel) + stroke(path, surface, width);
  });
}

function names(frame: Frame): string[] {
  if (frame.zoom < FROM_ZOOM.roadNames) return [];
  const roadNames = ROADS.filter(
    ({ name, isAvenue }) => name && (isAvenue || frame.zoom > FROM_ZOOM.roadNames),
  ).flatMap(({ name, spots }) =>
    stretchesOf(spots)
      .filter(([[x1, y1], [x2, y2]]) => Math.hypot(x2 - x1, y2 - y1) > 170 * frame.pixel)
      .map(([[x1, y1], [x2, y2]]) => {
        const degrees = (Math.atan((y2 - y1) / (x2 - x1)) * 180) / Math.PI;
        return lettering(name, [(x1 + x2) / 2, (y1 + y2) / 2], degrees, INK.name, frame);
      }),
  );
  return [
    ...roadNames,
    ...PARKS.map(({ name, nameAt }) => lettering(name, nameAt, 0, INK.parkName, frame)),
  ];
}

/** A map tile as SVG. The plan fades out at its rim, and tiles beyond it are empty. */
export function drawTile(zoom: number, x: number, y: number): string {
  const frame = frameOf(zoom, x, y);
  const { left, top, side } = frame;
  const svg = (content: string): string =>
    `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256" viewBox="${left} ${top} ${side} ${side}">${content}</svg>`;
  if (zoom < FROM_ZOOM.anything || !frame.reaches([0, 0], PLAN_RADIUS_M)) return svg('');

  const square = box(left - side, top - side, 3 * side, 3 * side);
  const layers = [
    fill(square, INK.ground),
    ...quarters(frame),
    ...PARKS.map(({ edge }) => fill(pathOf(edge), INK.park)),
    ...trees(frame),
    stroke(pathOf(CREEK), INK.creek, Math.max(13, 1.5 * frame.pixel)),
    ...roads(frame),
    ...names(frame),
  ];
  return svg(
    `<radialGradient id="fade" gradientUnits="userSpaceOnUse" cx="0" cy="0" r="${PLAN_RADIUS_M}"><stop offset=".75" stop-color="#FFF"/><stop offset="1" stop-color="#FFF" stop-opacity="0"/></radialGradient><mask id="rim">${fill(square, 'url(#fade)')}</mask><g mask="url(#rim)" stroke-linecap="round" stroke-linejoin="round" font-family="Inter, Roboto, Helvetica, Arial, sans-serif" font-size="10" text-anchor="middle">${layers.join('')}</g>`,
  );
}
