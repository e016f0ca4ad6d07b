import { Platform } from 'react-native';

/** Calls back with the key whenever another browser tab of the app stores something. */
export function onStoredByOtherTab(listener: (key: string) => void): void {
  if (Platform.OS !== 'web') return;
  window.addEventListener('storage', ({ key }) => key && listener(key));
}
