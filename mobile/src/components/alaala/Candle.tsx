import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, Platform, StyleSheet, View } from 'react-native';

import { useReducedMotion } from '@/hooks/useReducedMotion';

import { Ornament } from './Ornament';

const KINDLING_MS = 700;
const BREATH_MS = 4200;
const MOTION = { useNativeDriver: Platform.OS !== 'web', isInteraction: false };
// Uneven steps, so that the loop does not read as a metronome.
const BEATS = [0, 0.18, 0.4, 0.55, 0.8, 1];

interface CandleProps {
  lit: boolean;
  scale?: number;
  /** The flame moves a little, unless the user has asked for less motion. */
  flickers?: boolean;
}

export function Candle({ lit, scale = 1, flickers }: CandleProps): ReactElement {
  const still = useReducedMotion();
  const [light] = useState(() => new Animated.Value(Number(lit)));
  const [breath] = useState(() => new Animated.Value(0));
  const moving = lit && flickers && !still;

  useEffect(() => {
    if (!moving) return light.setValue(Number(lit));
    breath.setValue(0);
    const burning = Animated.parallel([
      Animated.timing(light, { ...MOTION, toValue: 1, duration: KINDLING_MS }),
      Animated.loop(
        Animated.timing(breath, {
          ...MOTION,
          toValue: 1,
          duration: BREATH_MS,
          easing: Easing.linear,
        }),
      ),
    ]);
    burning.start();
    return () => burning.stop();
  }, [lit, moving, light, breath]);

  const sway = (outputRange: number[] | string[]): Animated.AnimatedInterpolation<number> =>
    breath.interpolate({ inputRange: BEATS, outputRange });
  const glow = [{ scale: sway([1, 0.95, 1.02, 0.97, 1.03, 1]) }];
  const flame = [
    { rotate: sway(['0deg', '3deg', '-2deg', '1deg', '-3deg', '0deg']) },
    { scaleY: sway([1, 0.94, 1.06, 0.98, 1.08, 1]) },
  ];

  return (
    <View>
      <Animated.View style={[StyleSheet.absoluteFill, { opacity: light, transform: glow }]}>
        <Ornament name="glow" scale={scale} />
      </Animated.View>
      <Ornament name="candle" scale={scale} />
      <Animated.View style={[StyleSheet.absoluteFill, { opacity: light, transform: flame }]}>
        <Ornament name="flame" scale={scale} />
      </Animated.View>
    </View>
  );
}
