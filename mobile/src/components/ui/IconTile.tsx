import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/design/theme';
import { corner, tones, type Tone } from '@/design/tokens';

import { Icon, type IconName } from './Icon';

const SIDE = 36;

export function IconTile({
  icon,
  tone = 'primary',
}: {
  icon: IconName;
  tone?: Tone;
}): ReactElement {
  const { ink, tint } = tones[tone];
  return (
    <View
      style={{
        width: SIDE,
        height: SIDE,
        borderRadius: corner.tile,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: usePalette()[tint],
      }}
    >
      <Icon name={icon} size={18} colour={ink} />
    </View>
  );
}
