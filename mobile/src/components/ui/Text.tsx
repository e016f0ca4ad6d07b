import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { usePalette } from '@/design/theme';
import { textStyles, type ColourName } from '@/design/tokens';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof textStyles;
  colour?: ColourName;
  centred?: boolean;
  /** Takes the room that is left in a row. */
  fill?: boolean;
}

export function Text({
  variant = 'body',
  colour = 'text',
  centred,
  fill,
  style,
  ...rest
}: TextProps): ReactElement {
  const colours = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        textStyles[variant],
        // Without the two widths, a browser lets one long word push its neighbours off screen.
        { color: colours[colour], flexShrink: 1, minWidth: 0, maxWidth: '100%' },
        centred && { textAlign: 'center' },
        fill && { flex: 1 },
        style,
      ]}
      {...rest}
    />
  );
}
