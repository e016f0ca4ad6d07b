import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/design/theme';
import { corner, size, type ColourName } from '@/design/tokens';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

type IconButtonLook = 'plain' | 'tinted' | 'solid' | 'overPhoto' | 'onDusk';

const LOOKS: Record<IconButtonLook, { ground?: ColourName; ink: ColourName }> = {
  plain: { ink: 'muted' },
  tinted: { ground: 'primarySoft', ink: 'primary' },
  solid: { ground: 'primary', ink: 'onFill' },
  overPhoto: { ground: 'scrim', ink: 'onPhoto' },
  onDusk: { ground: 'veil', ink: 'onPhoto' },
};

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  look?: IconButtonLook;
  busy?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  look = 'plain',
  busy,
}: IconButtonProps): ReactElement {
  const colours = usePalette();
  const { ground, ink } = LOOKS[look];
  return (
    <Touchable aria-label={label} aria-busy={busy} onPress={() => onPress()} style={styles.target}>
      <View style={[styles.circle, ground && { backgroundColor: colours[ground] }]}>
        {busy ? <Spinner colour={ink} aria-hidden /> : <Icon name={icon} colour={ink} />}
      </View>
    </Touchable>
  );
}

const centred = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: corner.pill,
} as const;

const styles = StyleSheet.create({
  target: { ...centred, width: size.touch, height: size.touch },
  circle: { ...centred, width: size.circle, height: size.circle },
});
