import { townsAround, type TownNearness } from './barangayNearness';
import { parseBarangayQuery } from './barangayQuery';
import { readTown, townLines } from './barangays';
import { METRO_MANILA, type Point } from './geo';
import type { Barangay } from './places';
import { spellOut } from './placeSpelling';

type BarangayMatch = Barangay & { province: string };

interface SpeltTown {
  text: string;
  squashed: string;
}

/** With no point to go by, nearness to Metro Manila counts for a little. */
const WEIGHT_WITHOUT_POINT = 0.2;

/** Names that usually mean the town proper. */
const TOWN_CENTRE = /poblacion|^(?:barangay|zone|district) \d|^centro\b/;

/** Manila's Barangays 587 to 636 are Santa Mesa to everyone, but Sampaloc to the PSGC. */
const SANTA_MESA = { town: '1380606', names: /^barangay (?:58[7-9]|59\d|6[0-2]\d|63[0-6])\b/ };

// A town is spelt out when a search first reaches it; most searches end within a province.
const speltTowns: SpeltTown[] = [];

function speltTown(index: number): SpeltTown {
  const known = speltTowns[index];
  if (known) return known;
  const text = spellOut(townLines[index] ?? '');
  const squashed = text.replace(/ /g, '') + (text.startsWith(SANTA_MESA.town) ? '|santamesa' : '');
  return (speltTowns[index] = { text, squashed });
}

// Every keystroke of one search asks about the same point.
let lastAround: (Point & { towns: TownNearness[] }) | undefined;

function likeliestTowns({ lat, lng }: Point): TownNearness[] {
  if (lastAround?.lat !== lat || lastAround.lng !== lng) {
    lastAround = { lat, lng, towns: townsAround({ lat, lng }) };
  }
  return lastAround.towns;
}

function describe(townIndex: number, number: number): BarangayMatch {
  const { code, city, province, names } = readTown(townLines[townIndex] ?? '');
  const name = names[number - 1] ?? '';
  return { code: code + String(number).padStart(3, '0'), name, city, province };
}

/**
 * The best matches for a barangay's name, its town or both, by how well they match and how near
 * they are. Blank text gives the likeliest barangays for the point.
 */
export function searchBarangays(typed: string, near: Point | null, limit: number): BarangayMatch[] {
  const query = parseBarangayQuery(typed);
  if (!query && !near) return [];
  const weight = near ? 1 : WEIGHT_WITHOUT_POINT;
  const best: { cost: number; townIndex: number; number: number }[] = [];
  const costToBeat = (): number => best[limit - 1]?.cost ?? Infinity;

  for (const town of likeliestTowns(near ?? METRO_MANILA)) {
    if (town.least * weight >= costToBeat()) break;
    const { text, squashed } = speltTown(town.index);
    if (query && !query.mayMatch(squashed)) continue;

    const [code, city, province, district, ...names] = text.split('|');
    const townAddress = `${district}|${city}|${province}`;
    names.forEach((untrimmed, index) => {
      const name = untrimmed.trim();
      if (name === '') return;
      const inSantaMesa = code === SANTA_MESA.town && SANTA_MESA.names.test(name);
      const match = query?.costOf(name, inSantaMesa ? `santa mesa|${townAddress}` : townAddress);
      if (match === Infinity) return;
      const number = index + 1;
      const cost = (match ?? 0) + weight * town.costOf(number, TOWN_CENTRE.test(name));
      if (cost >= costToBeat()) return;
      const worse = best.findIndex((other) => other.cost > cost);
      best.splice(worse < 0 ? best.length : worse, 0, { cost, townIndex: town.index, number });
      best.splice(limit);
    });
  }
  return best.map(({ townIndex, number }) => describe(townIndex, number));
}
