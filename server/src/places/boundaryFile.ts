import { open } from 'node:fs/promises';
import { PassThrough } from 'node:stream';
import { createGunzip } from 'node:zlib';

import { z } from 'zod';

import { findBarangay } from '@kapitaso/contract/barangays';
import { isInPhilippines } from '@kapitaso/contract/philippines';

import { SetupError } from '../settings';

export type Ring = [lng: number, lat: number][];

export interface Boundary {
  code: string;
  /** Each is its outline, then its holes. */
  polygons: Ring[][];
}

const CODE_PROPERTIES = ['code', 'psgc', 'psgc_code', 'adm4_psgc', 'adm4_pcode'];

export const SKIP_REASONS = {
  notFeature: 'not one whole GeoJSON feature',
  noCode: `no barangay code in any of the properties ${CODE_PROPERTIES.join(', ')}`,
  unknownCode: 'not the 10-digit PSGC code of a current barangay',
  notPolygon: 'not a valid Polygon or MultiPolygon',
  abroad: 'outside the Philippines (coordinates must be WGS 84 degrees, longitude first)',
};
export type SkipReason = keyof typeof SKIP_REASONS;

const GZIP_MAGIC = 0x1f8b;

const featureSchema = z.object({
  type: z.literal('Feature'),
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: z.unknown().optional(),
});

// One check a ring, since a schema for each of some 4,000,000 corners would take most of the time.
const ringSchema = z.custom<Ring>(
  (ring) =>
    Array.isArray(ring) &&
    ring.length >= 4 &&
    ring.every((at) => Array.isArray(at) && Number.isFinite(at[0]) && Number.isFinite(at[1])),
);
const polygonSchema = z.array(ringSchema).min(1);
const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: polygonSchema.transform((only) => [only]) }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygonSchema).min(1) }),
]);

export function parseBoundary(line: string): Boundary | SkipReason {
  let json: unknown;
  try {
    // Leaves out a byte order mark, RFC 8142's separator, and the comma after a collection's row.
    json = JSON.parse(line.slice(line.indexOf('{'), line.lastIndexOf('}') + 1));
  } catch {
    return 'notFeature';
  }
  const { data: feature } = featureSchema.safeParse(json);
  if (!feature) return 'notFeature';

  const given = Object.entries(feature.properties ?? {})
    .filter(([name, value]) => value && CODE_PROPERTIES.includes(name.toLowerCase()))
    // OCHA writes "PH" first, and a code kept as a number has lost its leading zero.
    .map(([, value]) =>
      JSON.stringify(value)
        .replace(/["\s]|PH/gi, '')
        .padStart(10, '0'),
    );
  if (given.length === 0) return 'noCode';
  const code = given.find(findBarangay);
  if (!code) return 'unknownCode';

  const polygons = geometrySchema.safeParse(feature.geometry).data?.coordinates;
  if (!polygons) return 'notPolygon';
  const isHome = polygons
    .flat()
    .some((ring) => ring.some(([lng, lat]) => isInPhilippines({ lat, lng })));
  return isHome ? { code, polygons } : 'abroad';
}

/** The lines of a plain or gzipped file, each with the share of the file that has been read. */
export async function* readLines(path: string): AsyncGenerator<{ line: string; share: number }> {
  try {
    const file = await open(path);
    try {
      const { size } = await file.stat();
      const { buffer: opening } = await file.read(Buffer.alloc(2), 0, 2, 0);
      const bytes = file.createReadStream({ start: 0, autoClose: false });
      const input = opening.readUInt16BE() === GZIP_MAGIC ? createGunzip() : new PassThrough();
      bytes.on('error', (error) => input.destroy(error)).pipe(input);
      // Through readline, a gzip that is cut short hangs instead of failing.
      let unfinished = '';
      for await (const text of input.setEncoding('utf8')) {
        const [first, ...rest] = (text as string).split('\n');
        const lines = [unfinished + first, ...rest];
        unfinished = lines.pop() ?? '';
        for (const line of lines) yield { line, share: bytes.bytesRead / size };
      }
      yield { line: unfinished, share: 1 };
    } finally {
      await file.close();
    }
  } catch (cause) {
    const { code, message } = cause as NodeJS.ErrnoException;
    const why = code?.startsWith('Z_') ? `it is cut short or damaged (${message})` : message;
    throw new SetupError(`Cannot read ${path}: ${why}. Nothing was changed.`, { cause });
  }
}
