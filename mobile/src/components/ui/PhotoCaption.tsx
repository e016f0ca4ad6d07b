import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { brand, space } from '@/design/tokens';

/** A shade over the foot of a photo, deep enough for white words on any picture. */
export function PhotoCaption({ children }: { children: ReactNode }): ReactElement {
  return (
    <LinearGradient
      colors={[brand.clear, brand.scrim, brand.photoShade]}
      locations={[0, 0.45, 1]}
      style={styles.caption}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  caption: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: 6,
    paddingHorizontal: space.lg,
    paddingTop: space.xxl,
    paddingBottom: space.md,
    pointerEvents: 'none',
  },
});
