import type { Point } from '@kapitaso/contract/geo';
import { canOpenURL } from 'expo-linking';
import { Platform } from 'react-native';

export interface MapApp {
  /** `system` is Android's own chooser of the installed apps. */
  name: 'apple' | 'google' | 'waze' | 'openStreetMap' | 'system';
  url: string;
}

export async function mapAppsFor({ lat, lng }: Point, label: string): Promise<MapApp[]> {
  const spot = `${lat},${lng}`;
  // Brackets would end a geo: label early.
  const caption = encodeURIComponent(label.replace(/[()]/g, ''));
  if (Platform.OS === 'android')
    return [{ name: 'system', url: `geo:${spot}?q=${spot}(${caption})` }];

  const others: MapApp[] = [
    { name: 'google', url: `comgooglemaps://?q=${spot}` },
    { name: 'waze', url: `waze://?ll=${spot}` },
  ];
  // Expo Go does not declare our schemes, so there the question itself is rejected.
  const installed = await Promise.all(others.map(({ url }) => canOpenURL(url).catch(() => false)));
  return [
    { name: 'apple', url: `maps://?ll=${spot}&q=${caption}` },
    ...others.filter((_, index) => installed[index]),
  ];
}
