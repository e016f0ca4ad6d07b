import type { Point } from '@kapitaso/contract/geo';
import { isInPhilippines } from '@kapitaso/contract/philippines';
import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

export type NoFix = 'denied' | 'unavailable' | 'abroad';
export type Fix = { status: 'ready'; point: Point } | { status: NoFix };

export const FIX_TIMEOUT_MS = 5000;

// `maximumAge` is for browsers, which would otherwise answer with an old fix.
const FRESH_AND_EXACT = { accuracy: Accuracy.High, maximumAge: 0 };

/** Asks for permission if need be, and reads the position once. */
export async function takeFix(): Promise<Fix> {
  try {
    const { granted } = await requestForegroundPermissionsAsync();
    if (!granted) return { status: 'denied' };
    const position = await Promise.race([
      getCurrentPositionAsync(FRESH_AND_EXACT),
      new Promise<null>((resolve) => setTimeout(() => resolve(null), FIX_TIMEOUT_MS)),
    ]);
    if (!position) return { status: 'unavailable' };
    const point = { lat: position.coords.latitude, lng: position.coords.longitude };
    return isInPhilippines(point) ? { status: 'ready', point } : { status: 'abroad' };
  } catch {
    // Location services are switched off, or the device has none.
    return { status: 'unavailable' };
  }
}
