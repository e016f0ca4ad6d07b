import data from '../data/townPoints.json' with { type: 'json' };
import { METRES_PER_DEGREE, type Point } from './geo';

/** How unlikely each barangay of a town is to hold a point. Lower is likelier. */
export interface TownNearness {
  /** The town's place in the list of towns. */
  index: number;
  /** No barangay of the town costs less. */
  least: number;
  costOf: (barangayNumber: number, isTownCentre: boolean) => number;
}

/** How far a barangay typically reaches from its own point, and from its town's points. */
const OWN_REACH_KM = 1;
const TOWN_REACH_KM = 4;
const PROVINCE_REACH_KM = 25;

const KM_PER_STEP = METRES_PER_DEGREE / 1e6;

/** A negative log-likelihood with a long tail, since the points are sparse and some are far off. */
function costAt(km: number, reachKm: number): number {
  return 2 * Math.log(reachKm) + 1.5 * Math.log(1 + (km / reachKm) ** 2);
}

/** Every town, the likeliest first. */
export function townsAround({ lat, lng }: Point): TownNearness[] {
  const eastward = Math.cos((lat * Math.PI) / 180);
  // Each place is thousandths of latitude and longitude, then the barangay that it names, or 0.
  // A pair alone is the middle of the province, for a town with no known place.
  const measure = (places: number[], index: number): TownNearness => {
    const kmTo = (at: number): number =>
      KM_PER_STEP *
      Math.hypot((places[at] ?? 0) - lat * 1000, ((places[at + 1] ?? 0) - lng * 1000) * eastward);
    let nearestKm = Infinity;
    for (let at = 0; at < places.length; at += 3) nearestKm = Math.min(nearestKm, kmTo(at));
    if (places.length === 2) {
      const least = costAt(nearestKm, PROVINCE_REACH_KM);
      return { index, least, costOf: () => least };
    }
    const anywhere = costAt((nearestKm + kmTo(0)) / 2, TOWN_REACH_KM);
    const central = Math.min(costAt(kmTo(0), OWN_REACH_KM), anywhere + 0.5);
    return {
      index,
      least: Math.min(costAt(nearestKm, OWN_REACH_KM), anywhere),
      costOf(barangayNumber, isTownCentre) {
        for (let at = 0; at < places.length; at += 3) {
          if (places[at + 2] === barangayNumber) return costAt(kmTo(at), OWN_REACH_KM);
        }
        return isTownCentre ? central : anywhere;
      },
    };
  };
  return data.towns.map(measure).sort((a, b) => a.least - b.least);
}
