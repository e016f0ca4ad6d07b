import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { duskSky } from '@/design/tokens';

import { Ornament } from './Ornament';

interface DuskSkyProps {
  /** Ends in the last light over a barangay's roofs. */
  withRooftops?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The same in light and dark. Text on it is `onPhoto` or `accent`. */
export function DuskSky({ withRooftops, style, children }: DuskSkyProps): ReactElement {
  return (
    <LinearGradient colors={duskSky.heights} style={[styles.sky, style]}>
      {children}
      {withRooftops && (
        <LinearGradient colors={duskSky.afterglow}>
          <Ornament name="rooftops" style={styles.rooftops} />
        </LinearGradient>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  sky: { overflow: 'hidden' },
  // Rounding would otherwise leave a line of sky under the ground.
  rooftops: { marginBottom: -2 },
});
