import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** Whether the user has asked their device for less motion. */
export const useReducedMotion: () => boolean = create<boolean>((set) => {
  void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => set(reduced));
  AccessibilityInfo.addEventListener('reduceMotionChanged', (reduced) => set(reduced));
  return false;
});
