import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Cannon from 'react-native-confetti-cannon';

import { brand } from '@/design/tokens';
import { useReducedMotion } from '@/hooks/useReducedMotion';

const COLOURS = [brand.mango, brand.teal, brand.green, brand.candle, brand.white];
const PIECES = 70;

/** One burst over the screen, unless the user has asked for less motion. */
export const Confetti = memo(function Confetti(): ReactElement | null {
  const { width } = useWindowDimensions();
  const [fallen, setFallen] = useState(false);
  if (useReducedMotion() || fallen) return null;
  return (
    <View aria-hidden style={styles.sky}>
      {/* The cannon aims across the whole window, which may be wider than the app's column. */}
      <View style={{ flex: 1, width }}>
        <Cannon
          fadeOut
          count={PIECES}
          colors={COLOURS}
          origin={{ x: width / 2, y: -20 }}
          onAnimationEnd={() => setFallen(true)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  sky: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
