import type { Pin } from '@kapitaso/contract/fields';
import type { Point } from '@kapitaso/contract/geo';
import type { Barangay } from '@kapitaso/contract/places';

/** A pin that the user has confirmed, and its barangay. */
export interface Place extends Point {
  barangay: Barangay;
}

export function pinOf({ lat, lng, barangay }: Place): Pin {
  return { lat, lng, barangayCode: barangay.code };
}

/** A post's body as its form holds it. */
export function withPlace<Body extends Point>(
  body: Body,
  barangay: Barangay,
): Body & { place: Place } {
  return { ...body, place: { lat: body.lat, lng: body.lng, barangay } };
}
