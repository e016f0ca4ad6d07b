import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { brand } from '@/design/tokens';

const FLAGS = 13;
const FLAG = { width: 26, height: 32 };
const SAG = 30;
const STEEPEST_DEGREES = 18;

/** A string of fiesta flags, sagging across the top of the screen. */
export function Banderitas({ colours }: { colours: string[] }): ReactElement {
  return (
    <View aria-hidden style={styles.string}>
      {Array.from({ length: FLAGS }, (_, index) => {
        const fromMiddle = (2 * index) / (FLAGS - 1) - 1;
        const transform = [
          { translateY: SAG * (1 - fromMiddle ** 2) },
          { rotate: `${-fromMiddle * STEEPEST_DEGREES}deg` },
        ];
        return (
          <View
            key={index}
            style={[styles.flag, { borderTopColor: colours[index % colours.length], transform }]}
          />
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
