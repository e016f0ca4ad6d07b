import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { brand, size } from '@/design/tokens';
import { AboveKeyboard } from '@/platform/keyboard';
import { ModalLayer } from '@/platform/ModalLayer';

interface OverlayProps {
  label: string;
  onClose: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The dimmed layer under a sheet or a dialog. It is open for as long as it is mounted. */
export function Overlay({ label, onClose, style, children }: OverlayProps): ReactElement {
  return (
    <ModalLayer label={label} onClose={onClose}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />
      <AboveKeyboard style={styles.column}>
        <View onAccessibilityEscape={onClose} style={[styles.column, style]}>
          {children}
        </View>
      </AboveKeyboard>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: brand.scrim },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
});
