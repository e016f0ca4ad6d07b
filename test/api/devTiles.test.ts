import sharp from 'sharp';
import { expect, it } from 'vitest';

import { openTown } from '../support/town';

const { nobody } = await openTown();

const statsOf = async (tile) => sharp(await nobody.get(`/dev/tiles/${tile}`)).stats();

it('draws streets around the demo barangays', async () => {
  const { isOpaque, channels } = await statsOf('16/54806/30072');
  expect(isOpaque).toBe(true);
  expect(channels[0].stdev).toBeGreaterThan(5);
});

it.each([
  ['Cebu', '16/55320/30880'],
  ['the whole country', '5/26/14'],
])('leaves the tile of %s transparent', async (_, tile) => {
  expect((await statsOf(tile)).channels[3].max).toBe(0);
});
