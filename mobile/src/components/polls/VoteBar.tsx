import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, Platform, StyleSheet, View } from 'react-native';

import { usePalette } from '@/design/theme';
import { corner, type ColourName } from '@/design/tokens';
import { useReducedMotion } from '@/hooks/useReducedMotion';

const GROW_MS = 400;

interface VoteBarProps {
  /** From 0 to 1. */
  share: number;
  colour?: ColourName;
  track?: ColourName;
}

/** Glides to each new share, so that a neighbour's vote is seen arriving. */
export function VoteBar({ share, colour = 'accent', track = 'well' }: VoteBarProps): ReactElement {
  const colours = usePalette();
  const still = useReducedMotion();
  const [scaleX] = useState(() => new Animated.Value(share));
  useEffect(() => {
    const growth = Animated.timing(scaleX, {
      toValue: share,
      duration: still ? 0 : GROW_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    growth.start();
    return () => growth.stop();
  }, [scaleX, share, still]);

  return (
    <View style={[styles.track, { backgroundColor: colours[track] }]}>
      <Animated.View
        style={[styles.bar, { backgroundColor: colours[colour], transform: [{ scaleX }] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: corner.pill, overflow: 'hidden' },
  bar: { flex: 1, borderRadius: corner.pill, transformOrigin: 'left' },
});
