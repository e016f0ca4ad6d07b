import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/design/theme';
import { corner, size, space } from '@/design/tokens';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'radio' | 'checkbox' | 'button';
  selected?: boolean;
  leading?: ReactNode;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  selected,
  leading,
}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {leading}
        <Text variant="label" colour={selected ? 'onFill' : 'text'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  target: { minHeight: size.touch, justifyContent: 'center', borderRadius: corner.pill },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md + 2,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  selected: { borderColor: colours.primary, backgroundColor: colours.primary },
}));
