import data from '../data/barangays.json' with { type: 'json' };
import type { Barangay } from './places';

/** A city, a municipality or a district of Manila: the first 7 digits of a barangay's code. */
interface Town {
  code: string;
  city: string;
  province: string;
  /** Blank outside Manila. */
  district: string;
  /** By the last 3 digits of the code, from 001. A number that is not in use is blank. */
  names: string[];
}

const TOWN_DIGITS = 7;

/** A town stays one line of text until it is asked for, so the list costs little to load or hold. */
export const townLines: readonly string[] = data.towns;

const linesByCode = new Map(townLines.map((line) => [line.slice(0, TOWN_DIGITS), line]));
const townsRead = new Map<string, Town>();

export function readTown(line: string): Town {
  const known = townsRead.get(line);
  if (known) return known;
  const [code = '', city = '', province = '', district = '', ...names] = line.split('|');
  const town = { code, city, province, district, names };
  townsRead.set(line, town);
  return town;
}

/** Looks up a 10-digit PSGC code. */
export function findBarangay(code: string): Barangay | null {
  const line = /^\d{10}$/.test(code) && linesByCode.get(code.slice(0, TOWN_DIGITS));
  if (!line) return null;
  const { city, names } = readTown(line);
  const name = names[Number(code.slice(TOWN_DIGITS)) - 1];
  return name ? { code, name, city } : null;
}
