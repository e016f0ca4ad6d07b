import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';

import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { sql } from '@kapitaso/server/db/database';
import { importBoundaries } from '@kapitaso/server/places/importBoundaries';

import { openTown } from '../support/town';

const { server, nobody, passerBy } = await openTown();
const { db } = server.ctx;
const folder = await mkdtemp(join(tmpdir(), 'kapitaso-boundaries-'));
afterAll(() => rm(folder, { recursive: true }));
beforeEach(async () => void (await db.run(sql`delete from boundaries`)));

const ALICIA = '1381300001';
const AMIHAN = '1381300002';
const ADAMS = '0102801001';

/** Places are hundredths of a degree east and north of a corner in Luzon. */
const at = (x, y) => [Number((121 + x / 100).toFixed(5)), Number((14.6 + y / 100).toFixed(5))];
const square = (x, y, side = 1) => [
  at(x, y),
  at(x + side, y),
  at(x + side, y + side),
  at(x, y + side),
  at(x, y),
];
const feature = (properties, type, coordinates) =>
  JSON.stringify({ type: 'Feature', properties, geometry: { type, coordinates } });
const polygon = (code, ...rings) => feature({ code }, 'Polygon', rings);
const lines = (...each) => each.join('\n');
const manyIslands = lines(
  ...Array.from({ length: 3000 }, (_, n) =>
    polygon(ALICIA, square(10 + (n % 50), Math.floor(n / 50))),
  ),
);

async function save(content) {
  const path = join(folder, randomUUID());
  await writeFile(path, content);
  return path;
}

async function load(content) {
  const said = [];
  await importBoundaries(db, await save(content), (line) => said.push(line));
  return said;
}

async function nameAt(x, y) {
  const [lng, lat] = at(x, y);
  return (await nobody.get(`/barangays/suggest?lat=${lat}&lng=${lng}`)).match?.name ?? null;
}

const outlinesIn = async (from, to) =>
  (await nobody.get(`/barangays/outlines?bbox=${at(...from)},${at(...to)}`)).items;

describe('importing boundaries', () => {
  it('lets the pin name the barangay', async () => {
    const path = await save(
      gzipSync(lines(polygon(ALICIA, square(0, 0)), polygon(AMIHAN, square(1, 0)))),
    );
    const { stdout } = await promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', 'server/src/admin.ts', 'import-boundaries', path],
      { env: { ...process.env, DATABASE_URL: server.databaseUrl } },
    );
    expect(stdout).toBe('Imported 2 barangays.\n');

    const [lng, lat] = at(1.5, 0.5);
    const dog = await (await passerBy()).tag({ lat, lng, barangayCode: undefined });
    expect(dog).toMatchObject({ barangayCode: AMIHAN, barangay: 'Amihan', city: 'Quezon City' });
    expect(await nameAt(2.5, 0.5)).toBeNull();
  }, 60_000);

  it('tells apart barangays the size of a city block', async () => {
    const half = (corner) => [at(0, 0), corner, at(0.08, 0.08), at(0, 0)];
    await load(lines(polygon(ALICIA, half(at(0.08, 0))), polygon(AMIHAN, half(at(0, 0.08)))));
    expect([await nameAt(0.041, 0.04), await nameAt(0.04, 0.041)]).toEqual(['Alicia', 'Amihan']);
  });

  it('keeps islands and holes', async () => {
    const mainland = [square(0, 0, 5), square(1, 1), square(3, 3)];
    await load(
      lines(
        feature({ code: ALICIA }, 'MultiPolygon', [mainland, [square(8, 8)]]),
        polygon(AMIHAN, square(1, 1)),
      ),
    );
    const names = await Promise.all([0.5, 1.5, 3.5, 8.5].map((along) => nameAt(along, along)));
    expect(names).toEqual(['Alicia', 'Amihan', null, 'Alicia']);
  });

  it('replaces the barangays in the file and no others, also when run twice at once', async () => {
    await load(
      lines(
        polygon(ALICIA, square(0, 0)),
        polygon(ALICIA, square(2, 0)),
        polygon(AMIHAN, square(1, 0)),
      ),
    );
    await Promise.all([1, 2].map(() => load(polygon(ALICIA, square(5, 0)))));
    expect(await outlinesIn([0, 0], [9, 9])).toMatchObject([
      { code: ALICIA, rings: [square(5, 0)] },
      { code: AMIHAN, rings: [square(1, 0)] },
    ]);
  });

  it('counts what it skips, and says where and why', async () => {
    const swapped = square(0, 0).map(([lng, lat]) => [lat, lng]);
    const said = await load(
      lines(
        '{"type":',
        '',
        polygon(ALICIA, square(0, 0)),
        polygon(null, square(0, 0)),
        polygon('1381300999', square(0, 0)),
        feature({ code: AMIHAN }, 'Point', at(0, 0)),
        polygon(AMIHAN, [at(0, 0), at(1, 0), ['x', null], at(0, 0)]),
        polygon(AMIHAN, swapped),
      ),
    );
    expect(said).toEqual([
      'Skipped 1 line (1): not one whole GeoJSON feature.',
      expect.stringContaining('Skipped 1 line (4): no barangay code'),
      'Skipped 1 line (5): not the 10-digit PSGC code of a current barangay.',
      'Skipped 2 lines (6, 7): not a valid Polygon or MultiPolygon.',
      expect.stringContaining('Skipped 1 line (8): outside the Philippines'),
      'Imported 1 barangay.',
    ]);
  });

  it('shows progress through a long file', async () => {
    expect((await load(manyIslands))[0]).toMatch(/^\d+0%: 1 barangay$/);
  });

  it.each([
    ['a Windows file', `\uFEFF${polygon(ADAMS, square(0, 0))}\r\n`],
    ['an RFC 8142 sequence', `\x1E${polygon(ADAMS, square(0, 0))}\n`],
    ["a collection's row", `${polygon(ADAMS, square(0, 0))},`],
    ['a code kept as a number', feature({ adm4_psgc: Number(ADAMS) }, 'Polygon', [square(0, 0)])],
    ["OCHA's code", feature({ ADM4_PCODE: `PH${ADAMS}` }, 'Polygon', [square(0, 0)])],
    [
      'heights',
      polygon(
        ADAMS,
        square(0, 0).map((corner) => [...corner, 12]),
      ),
    ],
  ])('reads %s', async (_, content) => {
    expect(await load(content)).toEqual(['Imported 1 barangay.']);
    expect(await nameAt(0.5, 0.5)).toBe('Adams');
  });

  it.each([
    ['a gzip that is cut short', gzipSync(manyIslands).subarray(0, -100), /cut short or damaged/],
    ['an empty file', '', /no usable boundary/],
    [
      'a collection on one line',
      `{"type":"FeatureCollection","features":[${polygon(ALICIA, square(10, 0))}]}`,
      /one GeoJSON feature a line/,
    ],
  ])('refuses %s and changes nothing', async (_, content, why) => {
    await load(polygon(ALICIA, square(0, 0)));
    await expect(load(content)).rejects.toThrow(why);
    expect([await nameAt(0.5, 0.5), await nameAt(10.5, 0.5)]).toEqual(['Alicia', null]);
  });

  it('loses no island to a plain file that is cut short', async () => {
    const whole = lines(
      polygon(AMIHAN, square(1, 0)),
      polygon(ALICIA, square(0, 0)),
      polygon(ALICIA, square(4, 0)),
    );
    await load(whole);
    expect(await load(whole.slice(0, -20))).toContainEqual(
      expect.stringContaining('Kept the earlier boundary of 1 barangay'),
    );
    expect(await outlinesIn([0, 0], [9, 9])).toMatchObject([
      { code: ALICIA, rings: [square(0, 0), square(4, 0)] },
      { code: AMIHAN, rings: [square(1, 0)] },
    ]);
  });

  it.each([
    ['a missing file', join(folder, 'absent')],
    ['a folder', folder],
  ])('names %s', async (_, path) => {
    await expect(importBoundaries(db, path, () => undefined)).rejects.toThrow(
      `Cannot read ${path}`,
    );
  });
});

describe('barangay outlines', () => {
  it('are those in view, with their holes', async () => {
    const rings = [square(0, 0, 3), square(1, 1)];
    await load(lines(polygon(ALICIA, ...rings), polygon(AMIHAN, square(7, 7))));
    expect(await outlinesIn([0.2, 0.2], [0.8, 0.8])).toEqual([
      { code: ALICIA, name: 'Alicia', city: 'Quezon City', rings },
    ]);
  });

  it('lose the detail that a view is too wide to show', async () => {
    const dented = square(0, 0).toSpliced(1, 0, at(0.5, 0.004));
    await load(polygon(ALICIA, dented));
    expect((await outlinesIn([0, 0], [1, 1]))[0].rings).toEqual([dented]);
    expect((await outlinesIn([0, 0], [10, 10]))[0].rings).toEqual([square(0, 0)]);
    expect(await outlinesIn([0, 0], [20, 20])).toEqual([]);
  });

  it('need a view', async () => {
    expect((await nobody.send('GET', '/barangays/outlines?bbox=1,2,x')).status).toBe(422);
  });
});
