// The entry point of the process that draws. It lives only while its channel to the server is open.

import type { Poster } from './poster';
import type { Preview } from './preview';

export type Order = Preview | Poster;
export type Commission = { order: Order; photo: Buffer };
export type Outcome = { picture: Buffer } | { error: unknown };

async function draw({ order, photo }: Commission): Promise<Buffer> {
  return order.look === 'poster'
    ? (await import('./drawPoster')).drawPoster(order, photo)
    : (await import('./drawPreview')).drawPreview(order, photo);
}

process.on('message', async (commission: Commission) => {
  const outcome: Outcome = await draw(commission).then(
    (picture) => ({ picture }),
    (error: unknown) => ({ error }),
  );
  if (process.connected) process.send?.(outcome);
});

// A stop signal may reach the whole group, while the server still has requests to finish.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
