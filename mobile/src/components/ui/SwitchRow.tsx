import type { ReactElement } from 'react';
import { Pressable, Switch, View } from 'react-native';

import { usePalette } from '@/design/theme';
import { brand } from '@/design/tokens';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Omit<ListRowProps, 'onPress' | 'trailing'> {
  on: boolean;
  onChange: (on: boolean) => void;
}

// `activeThumbColor` is the browser's, where the thumb would otherwise turn green.
const THUMB = { thumbColor: brand.white, activeThumbColor: brand.white };

/** The whole row takes the press; a keyboard or a screen reader finds only the switch. */
export function SwitchRow({ on, onChange, ...row }: SwitchRowProps): ReactElement {
  const colours = usePalette();
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!on)}>
      <ListRow
        {...row}
        trailing={
          <View style={{ pointerEvents: 'none' }}>
            <Switch
              aria-label={row.title}
              value={on}

              onValueChange={onChange}
              trackColor={{ true: colours.good, false: colours.outline }}
              {...THUMB}
            />
          </View>
        }
      />
    </Pressable>
  );
}
