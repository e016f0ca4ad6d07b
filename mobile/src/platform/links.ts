import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

export async function openOutside(url: string): Promise<void> {
  // In a browser expo-linking would replace the app's own page.
  if (Platform.OS === 'web') window.open(url, '_blank', 'noopener,noreferrer');
  else await openURL(url);
}
