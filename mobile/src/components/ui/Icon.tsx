import glyphs from '@assets/fonts/Ionicons.json';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { usePalette } from '@/design/theme';
import { fonts, size as sizes, type ColourName } from '@/design/tokens';

import { Bowl } from './Bowl';

/** To use another of the Ionicons, write its name in the source and run `npm run assets`. */
export type IconName = keyof typeof glyphs | 'bowl';

interface IconProps {
  name: IconName;
  size?: number;
  colour?: ColourName;
}

export function Icon({ name, size = sizes.icon, colour = 'text' }: IconProps): ReactElement {
  const color = usePalette()[colour];
  if (name === 'bowl') return <Bowl size={size} colour={color} />;
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={{
        color,
        width: size,
        height: size,
        fontSize: size,
        lineHeight: size,
        fontFamily: fonts.icons,
        includeFontPadding: false,
        flexShrink: 0,
        userSelect: 'none',
      }}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}
