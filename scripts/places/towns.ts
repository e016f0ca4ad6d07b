import { distanceM, METRO_MANILA } from '@kapitaso/contract/geo';
import { spellOut } from '@kapitaso/contract/placeSpelling';

import type { GeoName, Psgc, PsgcEntry, Sources } from './sources';

/** A city, a municipality or a district of Manila: the first 7 digits of a barangay's code. */
export interface Town {
  code: string;
  name: string;
  city: string;
  province: string;
  barangays: PsgcEntry[];
  /** Its known places, the town centre first. */
  places: (GeoName & { barangay?: PsgcEntry })[];
  /** Stands in for the places of a town that has none. */
  somewhereNear?: GeoName;
}

const MANILA = '13806';

/** Code prefixes that belong to no province, and where people would say that they are. */
const OUTSIDE_PROVINCES = { '13': 'Metro Manila', '09901': 'Basilan', '19999': 'Cotabato' };

const MANILA_OLD_DIGITS = '39';

const NAMESAKE_WITHIN_M = 12_000;

const bare = (name: string): string =>
  spellOut(name.replace(/\(.*\)/, '')).replace(/\bcity( of)?\b| poblacion$| /g, '');

function listTowns(psgc: Psgc): Town[] {
  // Independent cities hang under province codes that are not listed, so try every code.
  const provinceCodes = psgc
    .getAllRegions()
    .flatMap(({ psgcCode }) =>
      Array.from({ length: 1000 }, (_, n) => String(Number(psgcCode) + n * 1e5).padStart(10, '0')),
    );
  return provinceCodes
    .flatMap((code) => psgc.getMunicipalitiesByProvince(code))
    .map(({ psgcCode, name: listedName }) => {
      const name = listedName
        .replace(' De ', ' de ')
        .replace(' Del ', ' del ')
        .replace(' I/II', '');
      return {
        code: psgcCode.slice(0, 7),
        name,
        city: psgcCode.startsWith(MANILA) ? 'Manila' : name,
        province: '',
        barangays: psgc.getBarangaysByMunicipality(psgcCode),
        places: [],
      };
    })
    .filter((town) => town.barangays.length > 0)
    .sort((a, b) => a.code.localeCompare(b.code));
}

/** Independent cities, Pateros, and the towns of Maguindanao and of no province. */
const RENUMBERED = /00$|^13817|^1908[78]|^\d\d9/;

/** Most towns kept their digits. The rest are recognised by their own and their barangays' names. */
function byOldCode(towns: Town[], geoNames: GeoName[]): Map<string, Town> {
  const known = new Map<string, Town>();
  for (const town of towns.filter(({ code }) => !RENUMBERED.test(code))) {
    const province = town.code.startsWith(MANILA) ? MANILA_OLD_DIGITS : town.code.slice(3, 5);
    known.set(province + town.code.slice(5), town);
  }
  const unclaimed = geoNames
    .flatMap(({ name, oldTownCode: code, population }) =>
      code && !known.has(code) ? [{ name: bare(name), code, population }] : [],
    )
    .sort((a, b) => b.population - a.population);
  const claims = towns
    .filter(({ code }) => RENUMBERED.test(code))
    .flatMap((town) => {
      const weights = new Map(town.barangays.map(({ name }) => [bare(name), 1]));
      weights.set(bare(town.name), 3);
      const scores = new Map<string, number>();
      for (const { name, code } of unclaimed.filter((place) => weights.has(place.name))) {
        scores.set(code, (scores.get(code) ?? 0) + (weights.get(name) ?? 0));
      }
      return [...scores].map(([code, score]) => ({ town, code, score }));
    })
    .sort((a, b) => b.score - a.score);
  const placed = new Set<Town>();
  for (const { town, code } of claims) {
    if (known.has(code) || placed.has(town)) continue;
    known.set(code, town);
    placed.add(town);
  }
  return known;
}

function nameProvinces(psgc: Psgc, towns: Town[], oldCodes: Map<string, Town>): void {
  const provinces = new Map(psgc.getAllProvinces().map((p) => [p.psgcCode.slice(2, 5), p.name]));
  const oldProvinces = new Map([...oldCodes].map(([code, town]) => [town, `0${code.slice(0, 2)}`]));
  for (const town of towns) {
    const province =
      Object.entries(OUTSIDE_PROVINCES).find(([prefix]) => town.code.startsWith(prefix))?.[1] ??
      provinces.get(town.code.slice(2, 5)) ??
      provinces.get(oldProvinces.get(town) ?? '');
    if (!province) throw new Error(`No province is known for ${town.name} (${town.code})`);
    town.province = province;
  }
}

const nearestM = (places: GeoName[], to: GeoName): number =>
  Math.min(...places.map((place) => distanceM(place, to)));

export function deriveTowns({ psgc, geoNames }: Sources): Town[] {
  const towns = listTowns(psgc);
  const oldCodes = byOldCode(towns, geoNames);
  nameProvinces(psgc, towns, oldCodes);

  const namesIn = new Map(
    towns.map((town) => [town, new Map(town.barangays.map((each) => [bare(each.name), each]))]),
  );
  const unplaced = new Map(geoNames.map((place) => [place, bare(place.name)]));
  const add = (town: Town | undefined, place: GeoName): void => {
    if (!town) return;
    town.places.push({ ...place, barangay: namesIn.get(town)?.get(bare(place.name)) });
    unplaced.delete(place);
  };
  const neighbouringCentres = ({ city, province }: Town): GeoName[] =>
    towns
      .filter((town) => (city === 'Manila' ? town.city === city : town.province === province))
      .flatMap(({ places }) => places.slice(0, 1));

  for (const place of geoNames) {
    // GeoNames files several of Manila's districts under the one next door.
    const district = towns.find(({ name, city }) => city === 'Manila' && name === place.name);
    const inManila = district && distanceM(METRO_MANILA, place) < NAMESAKE_WITHIN_M;
    add(inManila ? district : oldCodes.get(place.oldTownCode ?? ''), place);
  }
  // A place with no code goes to the town, or else the barangay, of its name close by.
  for (const town of towns) {
    const townName = bare(town.name);
    for (const [place, name] of unplaced) {
      if (name !== townName || town.places.some((known) => bare(known.name) === name)) continue;
      const around = town.places.length > 0 ? town.places : neighbouringCentres(town);
      if (nearestM(around, place) < 2 * NAMESAKE_WITHIN_M) add(town, place);
    }
  }
  for (const [place, name] of unplaced) {
    const away = (town: Town): number => nearestM(town.places, place);
    const [nearest] = towns
      .filter((town) => namesIn.get(town)?.has(name) && away(town) < NAMESAKE_WITHIN_M)
      .sort((a, b) => away(a) - away(b));
    add(nearest, place);
  }

  for (const town of towns) {
    const centrality = (place: GeoName): number =>
      2 * Number(bare(place.name) === bare(town.name)) + Number(place.isSeat);
    town.places.sort((a, b) => centrality(b) - centrality(a) || b.population - a.population);
  }
  for (const town of towns.filter(({ places }) => places.length === 0)) {
    const around = neighbouringCentres(town);
    const spread = (from: GeoName): number => around.reduce((m, to) => m + distanceM(from, to), 0);
    [town.somewhereNear] = around.toSorted((a, b) => spread(a) - spread(b));
  }
  return towns;
}
