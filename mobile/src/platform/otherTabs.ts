import { Platform } from 'react-native';

/** Calls back with the key whenever another browser tab of the app stores something. */
export function onStoredByOtherTab(listener: (key: string) => void): void {
  if (Platform.OS !== 'web') return;
  window.addEventListener('storage', ({ key }) => key && listener(key));
}

/** Runs a task, or rejects if another browser tab of the app is at the same one. */
export async function inOneTabOnly<Result>(
  name: string,
  task: () => Promise<Result>,
): Promise<Result> {
  // Browsers offer locks over HTTPS alone.
  if (Platform.OS !== 'web' || !navigator.locks) return task();
  return navigator.locks.request(name, { ifAvailable: true }, (lock) =>
    lock ? task() : Promise.reject(new Error('Another tab is doing this.')),
  );
}
