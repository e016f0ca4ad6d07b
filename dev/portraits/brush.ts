import { randomUUID } from 'node:crypto';

import { cubics, cycle, type Knot, type Oval, oval, xy } from '../../scripts/assets/pen';
import type { Chance } from './chance';

const STEP = 7;

/** Points a step apart along the curve. */
function trace(through: Knot[], closed: boolean): Knot[] {
  return cubics(through, closed).flatMap(([a, b, c, d]) => {
    const steps = Math.ceil(Math.hypot(d.x - a.x, d.y - a.y) / STEP);
    return Array.from({ length: steps }, (_, step) => {
      const t = step / steps;
      const u = 1 - t;
      const along = (axis: 'x' | 'y'): number =>
        u ** 3 * a[axis] + 3 * u * t * (u * b[axis] + t * c[axis]) + t ** 3 * d[axis];
      return { x: along('x'), y: along('y') };
    });
  });
}

/** A closed outline broken by tufts that hang downwards. It stays smooth below `sleekBelow`. */
export function furry(through: Knot[], chance: Chance, fluff = 6, sleekBelow = Infinity): string {
  const edge = trace(through, true);
  const area = edge.reduce(
    (sum, { x, y }, i) => sum + x * cycle(edge, i + 1).y - y * cycle(edge, i + 1).x,
    0,
  );
  if (area < 0) edge.reverse();
  let path = `M${xy(cycle(edge, 0))}`;
  for (let index = 0; index < edge.length - 1;) {
    const span = Math.round(chance.between(2, 5));
    const from = cycle(edge, index);
    const tufted = index + span < edge.length && from.y < sleekBelow && chance.happens(fluff / 22);
    index += tufted ? span : 1;
    const to = cycle(edge, index);
    if (!tufted) {
      path += `L${xy(to)}`;
      continue;
    }
    const lift = (chance.between(0.5, 1.2) * fluff) / (span * STEP);
    const [dx, dy] = [to.x - from.x, to.y - from.y];
    const [root, lean] = dy > 0 ? [to, 0.2] : [from, -0.2];
    const tip = xy({ x: root.x + dy * lift + dx * lean, y: root.y - dx * lift + dy * lean });
    const middle = xy({ x: from.x + dx / 2, y: from.y + dy / 2 });
    path += dy > 0 ? `Q${middle} ${tip}L${xy(to)}` : `L${tip}Q${middle} ${xy(to)}`;
  }
  return `${path}Z`;
}

/** A brush stroke that swells in the middle and lifts off at both ends. */
export function stroke(through: Knot[], width: number): string {
  const spine = [...trace(through, false), cycle(through, -1)];
  const last = spine.length - 1;
  const bank = (side: number): string[] =>
    spine.map(({ x, y }, index) => {
      const behind = cycle(spine, Math.max(index - 1, 0));
      const ahead = cycle(spine, Math.min(index + 1, last));
      const angle = Math.atan2(ahead.y - behind.y, ahead.x - behind.x);
      const reach = (side * width * Math.abs(Math.sin((Math.PI * index) / last)) ** 0.6) / 2;
      return xy({ x: x - Math.sin(angle) * reach, y: y + Math.cos(angle) * reach });
    });
  return `M${[...bank(1), ...bank(-1).reverse()].join('L')}Z`;
}

/** One flick of the brush: a lock of fur, a leaf or a petal. */
export function flick(from: Knot, angle: number, length: number, width: number, bend = 0): string {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const at = (along: number, across: number): string =>
    xy({ x: from.x + cos * along - sin * across, y: from.y + sin * along + cos * across });
  return `M${xy(from)}Q${at(length / 2, bend + width)} ${at(length, 0)}Q${at(length / 2, bend - width)} ${xy(from)}Z`;
}

/** An airbrushed spot. A gradient costs a fraction of what a blur filter does. */
export function glow(where: Oval, colour: string, opacity: number): string {
  const id = randomUUID();
  const stop = (offset: number, share: number): string =>
    `<stop offset="${offset}" stop-color="${colour}" stop-opacity="${opacity * share}"/>`;
  return `<radialGradient id="${id}">${stop(0, 1)}${stop(0.4, 0.82)}${stop(0.75, 0.25)}${stop(1, 0)}</radialGradient>${oval(where, `url(#${id})`)}`;
}

export function within(paths: string[], ...parts: string[]): string {
  const id = randomUUID();
  const edges = paths.map((path) => `<path d="${path}"/>`).join('');
  return `<clipPath id="${id}">${edges}</clipPath><g clip-path="url(#${id})">${parts.join('')}</g>`;
}

/** Everything outside a shifted copy of a shape. Clipped to the shape, that is a lit or shaded rim. */
export const rim = (path: string, shift: Knot, colour: string, opacity: number): string =>
  `<path transform="translate(${xy(shift)})" d="M-999 -999H1999V1999H-999Z${path}" fill-rule="evenodd" fill="${colour}" fill-opacity="${opacity}"/>`;
