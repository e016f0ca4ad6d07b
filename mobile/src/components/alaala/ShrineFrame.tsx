import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePageTitle } from '@/components/frame/usePageTitle';
import { IconButton } from '@/components/ui/IconButton';
import { MenuSheet, type MenuChoice } from '@/components/ui/MenuSheet';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/design/theme';
import { brand, size, space } from '@/design/tokens';
import { useGoBack } from '@/hooks/useGoBack';

/** How far the page scrolls before the name under the portrait would meet the buttons. */
const PORTRAIT_HEIGHT = 150;

interface ShrineFrameProps {
  name: string;
  menu: MenuChoice[];
  onShare?: () => void;
  children: (onScroll: ScrollViewProps['onScroll']) => ReactNode;
}

/** The buttons over a memorial, which gather on a bar once its portrait has scrolled away. */
export function ShrineFrame({ name, menu, onShare, children }: ShrineFrameProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const goBack = useGoBack('/alaala');
  const focused = useIsFocused();
  const [scrolled, setScrolled] = useState(false);
  const [menuOpen, setMenuOpen] = useState(false);
  usePageTitle(name);

  return (
    <View style={[styles.night, { paddingTop: top }]}>
      {focused && <StatusBar style="light" />}
      <Row gap="xs" style={[styles.bar, { top }, scrolled && styles.solid]}>
        <IconButton look="onDusk" icon="chevron-back" label={t('common.back')} onPress={goBack} />
        <Text variant="subheading" colour="onPhoto" numberOfLines={1} fill style={styles.name}>
          {scrolled ? name : ''}
        </Text>
        {onShare && (
          <IconButton
            look="onDusk"
            icon="share-social"
            label={t('common.share')}
            onPress={onShare}
          />
        )}
        <IconButton
          look="onDusk"
          icon="ellipsis-horizontal"
          label={t('common.more')}
          onPress={() => setMenuOpen(true)}
        />
      </Row>
      <View style={styles.page}>
        {!scrolled && <View style={styles.aboveTheSky} />}
        {children(({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > PORTRAIT_HEIGHT))}
      </View>
      {menuOpen && <MenuSheet title={name} choices={menu} onClose={() => setMenuOpen(false)} />}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  night: { flex: 1, backgroundColor: brand.dusk },
  page: { flex: 1, backgroundColor: colours.page },
  // What iOS shows when the page is pulled down.
  aboveTheSky: {
    position: 'absolute',
    width: '100%',
    height: 2 * PORTRAIT_HEIGHT,
    backgroundColor: brand.dusk,
  },
  bar: {
    position: 'absolute',
    zIndex: 1,
    width: '100%',
    minHeight: size.topBar,
    paddingHorizontal: space.md,
    pointerEvents: 'box-none',
  },
  solid: { backgroundColor: brand.dusk, pointerEvents: 'auto' },
  name: { paddingLeft: space.xs },
}));
