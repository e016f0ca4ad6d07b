import { hash } from 'node:crypto';

import { LruMap } from 'toad-cache';

import { SECOND_MS } from '@kapitaso/contract/limits';

import type { Context } from '../../context';
import { Refusal } from '../../refusal';
import { PUBLIC_ASSETS } from '../assets';
import type { Order } from './painter';
import { hirePainter } from './painterProcess';

interface Studio {
  make(order: Order): Promise<Buffer>;
  close(): Promise<void>;
}

const MOST_KEPT = 48;

export function fingerprint(order: Order): string {
  return hash('sha256', JSON.stringify(order)).slice(0, 20);
}

/** Draws one picture at a time and keeps the latest, so a link that goes viral costs one drawing. */
export function openStudio({ photos, limits, painterArguments }: Context): Studio {
  const painter = hirePainter(painterArguments);
  const finished = new LruMap<Buffer>(MOST_KEPT);
  const waiting = new Map<string, Promise<Buffer>>();
  let lastInLine: Promise<unknown> = Promise.resolve();

  async function draw(order: Order, key: string): Promise<Buffer> {
    const photo = order.photoKey && (await photos.read(order.photoKey, 'full'));
    const picture = await painter.draw({ order, photo: photo || PUBLIC_ASSETS.mark.bytes });
    finished.set(key, picture);
    return picture;
  }

  return {
    async make(order) {
      const key = fingerprint(order);
      const known = finished.get(key) ?? waiting.get(key);
      if (known) return known;
      if (waiting.size >= limits.picturesWaiting) {
        throw new Refusal('tooManyRequests').retryAfter(5 * SECOND_MS);
      }

      const drawing = lastInLine.then(() => draw(order, key)).finally(() => waiting.delete(key));
      waiting.set(key, drawing);
      lastInLine = Promise.allSettled([drawing]);
      return drawing;
    },
    close: () => lastInLine.then(painter.dismiss),
  };
}
