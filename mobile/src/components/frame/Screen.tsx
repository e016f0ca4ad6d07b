import type { ReactElement, ReactNode, Ref } from 'react';
import { View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PinnedBar } from '@/components/ui/PinnedBar';
import { usePalette } from '@/design/theme';
import { space } from '@/design/tokens';
import { AboveKeyboard, FieldScroller } from '@/platform/keyboard';

import { SignalStrip } from './SignalStrip';
import { TopBar, type TopBarProps } from './TopBar';

interface ScreenProps extends TopBarProps {
  /** The main action, which stays in reach above the keyboard. */
  footer?: ReactNode;
  /** Leaves padding and scrolling to the content, as a list needs. */
  bare?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** A screen that opens over the tabs. */
export function Screen({
  footer,
  bare,
  scrollRef,
  children,
  ...topBar
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <AboveKeyboard style={{ flex: 1, backgroundColor: usePalette().page }}>
      <TopBar {...topBar} />
      <SignalStrip />
      {bare ? (
        <View style={{ flex: 1, overflow: 'hidden' }}>{children}</View>
      ) : (
        <FieldScroller
          ref={scrollRef}
          contentContainerStyle={{ flexGrow: 1, gap: space.lg, padding: space.lg }}
        >
          {children}
        </FieldScroller>
      )}
      {footer ? <PinnedBar>{footer}</PinnedBar> : <View style={{ height: insets.bottom }} />}
    </AboveKeyboard>
  );
}
