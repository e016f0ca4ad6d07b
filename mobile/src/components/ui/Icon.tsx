import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/design/theme';
import { size as sizes, type ColourName } from '@/design/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: ColourName;
}

export function Icon({ name, size = sizes.icon, colour = 'text' }: IconProps): ReactElement {
  const colours = usePalette();
  // The box holds the icon's place while its font loads.
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}
    >
      <Ionicons name={name} size={size} color={colours[colour]} />
    </View>
  );
}
