import { AppState } from 'react-native';

export function onForegroundChange(listener: (inForeground: boolean) => void): () => void {
  // iOS is "inactive" under a permission prompt or the app switcher, and has not left.
  const subscription = AppState.addEventListener(
    'change',
    (state) => state !== 'inactive' && listener(state === 'active'),
  );
  return () => subscription.remove();
}
