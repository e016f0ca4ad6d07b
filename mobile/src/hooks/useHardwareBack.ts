import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's back button to a step within the screen, while that screen is in front. */
export function useHardwareBack(onBack: () => void): void {
  const focused = useIsFocused();
  const stepBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!focused || Platform.OS !== 'android') return;
    const listening = BackHandler.addEventListener('hardwareBackPress', () => {
      stepBack();
      return true;
    });
    return () => listening.remove();
  }, [focused]);
}
