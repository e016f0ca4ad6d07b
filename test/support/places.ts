import { findBarangay } from '@kapitaso/contract/barangays';
import { bboxAround, METRES_PER_DEGREE, roundCoordinate, type Point } from '@kapitaso/contract/geo';

const QUEZON_CITY = '1381300';

const CODES = Array.from(
  { length: 142 },
  (_, index) => QUEZON_CITY + String(index + 1).padStart(3, '0'),
).filter(findBarangay);

let placesGiven = 0;

/**
 * A pin at least 10 km from every other that this gives, with the next of Quezon City's barangays,
 * so that tests which share a server do not meet each other's dogs.
 */
export function freshPlace() {
  const index = placesGiven++;
  return {
    lat: roundCoordinate(15.0123 + Math.floor(index / 15) * 0.1),
    lng: roundCoordinate(120.3123 + (index % 15) * 0.1),
    barangayCode: CODES[index % CODES.length] as string,
  };
}

export function northOf<Place extends Point>(place: Place, metres: number): Place {
  return { ...place, lat: roundCoordinate(place.lat + metres / METRES_PER_DEGREE) };
}

export function streetAround(place: Point) {
  return bboxAround(place, 500);
}

export function barangayName({ barangayCode }: { barangayCode: string }) {
  return findBarangay(barangayCode)?.name;
}
