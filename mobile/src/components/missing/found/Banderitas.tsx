import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/design/theme';
import { brand } from '@/design/tokens';

const COLOURS = ['accent', 'primary', 'missing', 'good'] as const;
const FLAGS = [...COLOURS, ...COLOURS, ...COLOURS, COLOURS[0]];
const FLAG = { width: 26, height: 32 };
const SAG = 30;
const STEEPEST_DEGREES = 18;

/** A string of fiesta flags, sagging across the top of the screen. */
export function Banderitas(): ReactElement {
  const colours = usePalette();
  return (
    <View aria-hidden style={styles.string}>
      {FLAGS.map((colour, index) => {
        const fromMiddle = (2 * index) / (FLAGS.length - 1) - 1;
        const transform = [
          { translateY: SAG * (1 - fromMiddle ** 2) },
          { rotate: `${-fromMiddle * STEEPEST_DEGREES}deg` },
        ];
        return (
          <View key={index} style={[styles.flag, { borderTopColor: colours[colour], transform }]} />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  string: {
    height: SAG + FLAG.height + 12,
    paddingTop: 4,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    overflow: 'hidden',
  },
  flag: {
    borderTopWidth: FLAG.height,
    borderLeftWidth: FLAG.width / 2,
    borderRightWidth: FLAG.width / 2,
    borderLeftColor: brand.clear,
    borderRightColor: brand.clear,
  },
});
