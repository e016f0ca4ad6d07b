import { findBarangay } from '@kapitaso/contract/barangays';
import type { Pin } from '@kapitaso/contract/fields';
import { bboxAround, type Point } from '@kapitaso/contract/geo';
import { isInPhilippines } from '@kapitaso/contract/philippines';
import type { Barangay, BarangaySuggestions } from '@kapitaso/contract/places';

import type { Db } from '../db/database';
import { Refusal } from '../refusal';
import { selectBarangaysOfDogsNear, selectBoundariesAround } from './queries';

/** A pin that lies in the Philippines, with a barangay that exists. */
export interface PlacedPin extends Point {
  barangayCode: string;
}

const SUGGESTION_RADIUS_M = 1000;
const MOST_SUGGESTIONS = 5;

/** Names a stored code. One that the PSGC has since retired reads as the code itself. */
export function barangayOf(code: string): Barangay {
  return findBarangay(code) ?? { code, name: code, city: '' };
}

export function requireBarangay(code: string): Barangay {
  const barangay = findBarangay(code);
  if (!barangay) throw new Refusal('barangayUnknown');
  return barangay;
}

async function barangayAround(db: Db, point: Point): Promise<Barangay | null> {
  const codes = await selectBoundariesAround(db, point);
  return codes.map(findBarangay).find(Boolean) ?? null;
}

/** The user's own choice of barangay wins, since addresses and boundaries sometimes disagree. */
export async function placePin(db: Db, { lat, lng, barangayCode }: Pin): Promise<PlacedPin> {
  if (!isInPhilippines({ lat, lng })) throw new Refusal('outsidePhilippines');
  const barangay = barangayCode
    ? requireBarangay(barangayCode)
    : await barangayAround(db, { lat, lng });
  if (!barangay) throw new Refusal('barangayRequired');
  return { lat, lng, barangayCode: barangay.code };
}

/** The pin of a request in which it is optional. */
export function pinIn({
  lat,
  lng,
  barangayCode,
}: { [Field in keyof Pin]?: Pin[Field] | null }): Pin | null {
  return typeof lat === 'number' && typeof lng === 'number' ? { lat, lng, barangayCode } : null;
}

export async function suggestBarangays(db: Db, point: Point): Promise<BarangaySuggestions> {
  const [match, codes] = await Promise.all([
    barangayAround(db, point),
    selectBarangaysOfDogsNear(db, point, bboxAround(point, SUGGESTION_RADIUS_M)),
  ]);
  return { match, nearby: [...new Set(codes)].slice(0, MOST_SUGGESTIONS).map(barangayOf) };
}
