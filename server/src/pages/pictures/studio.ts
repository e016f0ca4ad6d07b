import { hash } from 'node:crypto';

import { LruMap } from 'toad-cache';

import { SECOND_MS } from '@kapitaso/contract/limits';

import type { PhotoStore } from '../../media/photoStore';
import { Refusal } from '../../refusal';
import { PUBLIC_ASSETS } from '../assets';
import type { Poster } from './poster';
import type { Preview } from './preview';

export interface Studio {
  preview(preview: Preview): Promise<Buffer>;
  poster(poster: Poster): Promise<Buffer>;
}

const MOST_KEPT = 48;

export function fingerprint(order: Preview | Poster): string {
  return hash('sha256', JSON.stringify(order)).slice(0, 20);
}

/**
 * Draws one picture at a time and keeps the latest, so that a link which goes viral costs one
 * drawing. The libraries that draw are loaded with the first order.
 */
export function createStudio(photos: PhotoStore, mostWaiting: number): Studio {
  const finished = new LruMap<Buffer>(MOST_KEPT);
  const waiting = new Map<string, Promise<Buffer>>();
  let lastInLine: Promise<unknown> = Promise.resolve();

  async function make(
    order: Preview | Poster,
    draw: (photo: Buffer) => Promise<Buffer>,
  ): Promise<Buffer> {
    const key = fingerprint(order);
    const known = finished.get(key) ?? waiting.get(key);
    if (known) return known;
    if (waiting.size >= mostWaiting) throw new Refusal('tooManyRequests').retryAfter(5 * SECOND_MS);

    const drawing = lastInLine
      .then(async () => {
        const photo = order.photoKey && (await photos.read(order.photoKey, 'full'));
        const picture = await draw(photo || PUBLIC_ASSETS.mark.bytes);
        finished.set(key, picture);
        return picture;
      })
      .finally(() => waiting.delete(key));
    waiting.set(key, drawing);
    lastInLine = Promise.allSettled([drawing]);
    return drawing;
  }

  return {
    preview: (order) =>
      make(order, async (photo) => (await import('./drawPreview')).drawPreview(order, photo)),
    poster: (order) =>
      make(order, async (photo) => (await import('./drawPoster')).drawPoster(order, photo)),
  };
}
