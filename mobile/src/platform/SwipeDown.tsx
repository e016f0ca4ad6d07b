import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

export interface SwipeDownProps {
  onMove: (distance: number) => void;
  onRelease: (distance: number) => void;
  children: ReactNode;
}

export function SwipeDown({ onMove, onRelease, children }: SwipeDownProps): ReactElement {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => onMove(translationY))
    .onEnd(({ translationY }) => onRelease(translationY));
  // A modal is a window of its own on Android, and needs its own gesture root.
  return (
    <GestureHandlerRootView style={{ flexGrow: 0 }}>
      <GestureDetector gesture={pan}>
        <View collapsable={false}>{children}</View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
