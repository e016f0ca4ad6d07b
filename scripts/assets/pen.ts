// Shapes as SVG text, in the plain subset that every phone's SVG decoder reads.

/** A point that a curve passes through. `z` is its depth towards the viewer. */
export interface Knot {
  x: number;
  y: number;
  z?: number;
  sharp?: boolean;
}

type Cubic = [from: Knot, leaving: Knot, arriving: Knot, to: Knot];

/** Reads "x,y x,y,z x,y!", where "!" makes a corner. */
export function knots(text: string): Knot[] {
  return text.split(' ').map((knot) => {
    const [x = 0, y = 0, z = 0] = knot.split(',').map((part) => parseFloat(part));
    return { x, y, z, sharp: knot.endsWith('!') };
  });
}

/** The item at an index that wraps round at both ends. */
export function cycle<Item>(items: readonly Item[], index: number): Item {
  const item = items.at(index % items.length);
  if (item === undefined) throw new Error('There is nothing to choose from.');
  return item;
}

/** The Catmull-Rom curve through the knots. */
export function cubics(through: Knot[], closed: boolean): Cubic[] {
  const last = through.length - 1;
  const at = (index: number): Knot =>
    cycle(through, closed ? index : Math.min(Math.max(index, 0), last));
  const handle = (knot: Knot, behind: Knot, ahead: Knot): Knot => {
    if (knot.sharp) return knot;
    const span = (other: Knot): number => Math.hypot(other.x - knot.x, other.y - knot.y);
    const pull = span(ahead) / (span(ahead) + span(behind)) / 2.7;
    return { x: knot.x + (ahead.x - behind.x) * pull, y: knot.y + (ahead.y - behind.y) * pull };
  };
  return through.slice(0, closed ? undefined : last).map((from, index) => {
    const to = at(index + 1);
    return [from, handle(from, at(index - 1), to), handle(to, at(index + 2), from), to];
  });
}

const round = (value: number): number => Math.round(value * 10) / 10;
export const xy = ({ x, y }: Knot): string => `${round(x)} ${round(y)}`;

export function curve(through: Knot[], closed = true): string {
  const spans = cubics(through, closed).map(([, ...rest]) => `C${rest.map(xy).join(' ')}`);
  return `M${xy(cycle(through, 0))}${spans.join('')}${closed ? 'Z' : ''}`;
}

const paint = (kind: 'fill' | 'stroke', colour: string, opacity: number): string =>
  `${kind}="${colour}"${opacity === 1 ? '' : ` ${kind}-opacity="${opacity}"`}`;

export const shape = (path: string, colour: string, opacity = 1): string =>
  `<path d="${path}" ${paint('fill', colour, opacity)}/>`;

export const line = (path: string, colour: string, width: number, opacity = 1): string =>
  `<path d="${path}" fill="none" ${paint('stroke', colour, opacity)} stroke-width="${width}"/>`;

type Frame = [x: number, y: number, width: number, height: number, corner?: number];
export const box = ([x, y, width, height, corner]: Frame, colour: string, opacity = 1): string =>
  `<rect x="${round(x)}" y="${round(y)}" width="${round(width)}" height="${round(height)}"${corner ? ` rx="${corner}"` : ''} ${paint('fill', colour, opacity)}/>`;

export type Oval = [x: number, y: number, radius: number, upright?: number];
export const oval = ([x, y, radius, upright = radius]: Oval, colour: string, opacity = 1): string =>
  `<ellipse cx="${round(x)}" cy="${round(y)}" rx="${round(radius)}" ry="${round(upright)}" ${paint('fill', colour, opacity)}/>`;

export interface Placement {
  x: number;
  y: number;
  scale?: number;
  turn?: number;
  flip?: boolean;
}

export function place({ x, y, scale = 1, turn, flip }: Placement, ...parts: string[]): string {
  const rotation = turn ? ` rotate(${round(turn)})` : '';
  const size = scale === 1 && !flip ? '' : ` scale(${flip ? -scale : scale} ${scale})`;
  return `<g transform="translate(${xy({ x, y })})${rotation}${size}">${parts.join('')}</g>`;
}

export const repeat = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

export const sheet = (width: number, height: number, ...parts: string[]): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"><g stroke-linecap="round" stroke-linejoin="round">${parts.join('')}</g></svg>\n`;
