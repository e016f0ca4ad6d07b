import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themedStyles } from '@/design/theme';
import { space } from '@/design/tokens';

import { Column } from './Stack';
import { useToastsAbove } from './toastFloor';

/** Holds a screen's main action at its foot, clear of the home bar. */
export function PinnedBar({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Column
      gap="sm"
      onLayout={useToastsAbove()}
      style={[useStyles().bar, { paddingBottom: Math.max(bottom + space.xs, space.md) }]}
    >
      {children}
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    backgroundColor: colours.card,
    borderTopWidth: 1,
    borderTopColor: colours.border,
  },
}));
