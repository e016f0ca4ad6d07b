import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/**
 * Closes a finished form, back to the profile under it, which then gives way to its memorial.
 * A redirect would leave that profile behind, and Back would open the memorial a second time.
 */
export function ReturnTo({ href }: { href: string }): null {
  useFocusEffect(useCallback(() => router.dismissTo(href), [href]));
  return null;
}
