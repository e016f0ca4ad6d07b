import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/design/theme';
import { corner, space, tones, type Tone } from '@/design/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** A status: filled, with a dot. */
  solid?: boolean;
}

export function Pill({ label, tone = 'neutral', icon, solid }: PillProps): ReactElement {
  const colours = usePalette();
  const ink = solid ? 'onFill' : tones[tone].ink;
  return (
    <View style={[styles.pill, { backgroundColor: colours[tones[tone][solid ? 'ink' : 'tint']] }]}>
      {icon ? (
        <Icon name={icon} size={13} colour={ink} />
      ) : (
        solid && <View style={[styles.dot, { backgroundColor: colours[ink] }]} />
      )}
      <Text variant="badge" colour={ink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: corner.pill,
    maxWidth: '100%',
  },
  dot: { width: 6, height: 6, borderRadius: corner.pill },
});
