import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { usePalette } from '@/design/theme';
import { corner, size, space, type ColourName } from '@/design/tokens';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Look = 'primary' | 'secondary' | 'quiet' | 'accent' | 'good' | 'missing' | 'destructive';

const LOOKS: Record<Look, { ground?: ColourName; ink: ColourName }> = {
  primary: { ground: 'primary', ink: 'onFill' },
  secondary: { ground: 'primarySoft', ink: 'primary' },
  quiet: { ink: 'primary' },
  accent: { ground: 'accent', ink: 'onAccent' },
  good: { ground: 'good', ink: 'onFill' },
  missing: { ground: 'missing', ink: 'onFill' },
  destructive: { ground: 'missingSoft', ink: 'missing' },
};

const UNAVAILABLE = { ground: 'border', ink: 'text' } as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  look?: Look;
  icon?: IconName;
  small?: boolean;
  /** Shares a row with other buttons. */
  fill?: boolean;
  /** The icon over the label, so that three fit in a row in any language. */
  stacked?: boolean;
  busy?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  look = 'primary',
  icon,
  small,
  fill,
  stacked,
  busy,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const colours = usePalette();
  const { ground, ink } = disabled && look !== 'quiet' ? UNAVAILABLE : LOOKS[look];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        small && styles.small,
        fill && styles.fill,
        stacked && styles.stacked,
        ground && { backgroundColor: colours[ground] },
        style,
      ]}
      {...rest}
    >
      {busy ? (
        <Spinner colour={ink} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={small ? 18 : 20} colour={ink} />
      )}
      <Text variant={small || stacked ? 'label' : 'button'} colour={ink} centred>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: corner.button,
  },
  small: { minHeight: size.touch, paddingHorizontal: space.md, gap: 6 },
  fill: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
  stacked: {
    flex: 1,
    flexDirection: 'column',
    justifyContent: 'flex-start',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: 10,
  },
});
