import { useEffect, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, Platform, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themedStyles } from '@/design/theme';
import { corner, space } from '@/design/tokens';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { FieldScroller } from '@/platform/keyboard';
import { SwipeDown } from '@/platform/SwipeDown';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { PinnedBar } from './PinnedBar';
import { Row } from './Stack';
import { Text } from './Text';

const RISE = 160;
const CLOSING_SWIPE = 90;

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays in reach above the keyboard. */
  footer?: ReactNode;
  /** Fills the screen, and leaves padding and scrolling to its content. */
  tall?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

function settle(drop: Animated.Value): void {
  Animated.timing(drop, {
    toValue: 0,
    duration: 180,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: Platform.OS !== 'web',
  }).start();
}

export function Sheet({
  title,
  onClose,
  footer,
  tall,
  scrollRef,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const still = useReducedMotion();
  const [drop] = useState(() => new Animated.Value(still ? 0 : RISE));
  useEffect(() => settle(drop), [drop]);

  return (
    <Overlay
      label={title}
      onClose={onClose}
      style={{ justifyContent: 'flex-end', paddingTop: insets.top + space.md }}
    >
      <Animated.View
        style={[styles.sheet, tall && { flexGrow: 1 }, { transform: [{ translateY: drop }] }]}
      >
        <SwipeDown
          onMove={(distance) => drop.setValue(Math.max(0, distance))}
          onRelease={(distance) => (distance > CLOSING_SWIPE ? onClose() : settle(drop))}
        >
          <View style={styles.handle} />
          <Row style={styles.heading}>
            <Text role="heading" variant="heading" numberOfLines={2} fill>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
        </SwipeDown>
        {tall ? (
          <View style={{ flex: 1 }}>{children}</View>
        ) : (
          <FieldScroller ref={scrollRef} contentContainerStyle={styles.content}>
            {children}
          </FieldScroller>
        )}
        {footer ? <PinnedBar>{footer}</PinnedBar> : <View style={{ height: insets.bottom }} />}
      </Animated.View>
    </Overlay>
  );
}

const useStyles = themedStyles((colours) => ({
  sheet: {
    flexShrink: 1,
    backgroundColor: colours.page,
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
    overflow: 'hidden',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: space.sm,
    borderRadius: corner.pill,
    backgroundColor: colours.border,
  },
  heading: { paddingLeft: space.lg, paddingRight: space.sm, paddingBottom: space.xs },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.xs },
}));
