import type { ReactElement } from 'react';
import { View, type FlexAlignType, type ViewProps } from 'react-native';

import { space } from '@/design/tokens';

export interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  pad?: keyof typeof space;
  align?: FlexAlignType;
  /** Takes the room that is left in its parent. */
  fill?: boolean;
}

export function Column({ gap, pad, align, fill, style, ...rest }: StackProps): ReactElement {
  return (
    <View
      style={[
        { gap: gap && space[gap], padding: pad && space[pad], alignItems: align },
        fill && { flex: 1 },
        style,
      ]}
      {...rest}
    />
  );
}

export function Row({ wrap, style, ...rest }: StackProps & { wrap?: boolean }): ReactElement {
  return (
    <Column
      gap="sm"
      align="center"
      style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]}
      {...rest}
    />
  );
}
