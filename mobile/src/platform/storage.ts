import { Platform } from 'react-native';

export { default as deviceStorage } from '@react-native-async-storage/async-storage';

/** Asks a browser not to clear the app's data when the device runs short of space. */
export async function askToKeepStorage(): Promise<void> {
  if (Platform.OS === 'web') await navigator.storage?.persist();
}
