import { Platform } from 'react-native';

/** Lets a browser open the app with no signal. Only a build, served under a base, has the worker. */
export async function keepAppForOffline(): Promise<void> {
  const base = process.env.EXPO_BASE_URL;
  if (Platform.OS === 'web' && base) await navigator.serviceWorker?.register(`${base}/offline.js`);
}
