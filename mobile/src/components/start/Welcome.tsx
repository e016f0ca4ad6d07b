import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePageTitle } from '@/components/frame/usePageTitle';
import { Banderitas } from '@/components/ui/Banderitas';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Logo } from '@/components/ui/Logo';
import { Notice } from '@/components/ui/Notice';
import { Pager } from '@/components/ui/Pager';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useToastsAbove } from '@/components/ui/toastFloor';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles } from '@/design/theme';
import { brand, corner, size, space } from '@/design/tokens';
import { useLanguage } from '@/hooks/useLanguage';
import { usePublicPage } from '@/hooks/usePublicPage';
import { prefer } from '@/stores/preferences';

import { SLIDES, WelcomeSlide } from './WelcomeSlide';

export function Welcome({
  expired,
  onStart,
}: {
  expired: boolean;
  onStart: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const openPage = usePublicPage();
  const language = useLanguage();
  const [shown, setShown] = useState(0);
  const otherLanguage = language === 'en' ? 'fil' : 'en';
  const focused = useIsFocused();
  const tall = useWindowDimensions().height >= size.shortScreen;
  const keepToastsAbove = useToastsAbove();
  usePageTitle(t('common.appName'));

  return (
    <Column fill style={{ paddingTop: insets.top + space.sm, backgroundColor: brand.teal }}>
      {focused && <StatusBar style="light" />}
      <Row style={styles.inset}>
        <Logo />
        <Text variant="heading" colour="onPhoto" fill>
          {t('common.appName')}
        </Text>
        <Chip
          label={t(`common.languages.${otherLanguage}`)}
          leading={<Icon name="globe-outline" size={size.smallIcon} colour="primary" />}
          onPress={() => prefer({ language: otherLanguage })}
        />
      </Row>
      <Row role="tablist" style={styles.inset}>
        {SLIDES.map((slide, index) => (
          <Touchable
            key={slide}
            role="tab"
            aria-selected={index === shown}
            aria-label={t('start.slide', { number: index + 1, total: SLIDES.length })}
            onPress={() => setShown(index)}
            style={[styles.target, { flex: 1 }]}
          >
            <View style={[styles.bar, index <= shown && styles.reached]} />
          </Touchable>
        ))}
      </Row>
      {tall && <Banderitas colours={[brand.mango, brand.white, brand.missing]} />}
      <Pager
        index={shown}
        onChange={setShown}
        pages={SLIDES.map((slide) => (
          <WelcomeSlide key={slide} slide={slide} />
        ))}
      />
      <Column
        onLayout={keepToastsAbove}
        style={[styles.inset, styles.foot, { paddingBottom: insets.bottom + space.xs }]}
      >
        <Column gap="sm">
          {expired ? (
            <Notice role="alert" text={t('start.expired')} />
          ) : (
            <Text variant="caption" colour="muted" centred>
              {t('start.free')}
            </Text>
          )}
          <Button label={t('start.start')} onPress={onStart} />
        </Column>
        <Touchable onPress={() => openPage('rules')} style={styles.target}>
          <Text
            variant="caption"
            colour="primary"
            centred
            style={{ textDecorationLine: 'underline' }}
          >
            {t('start.rules')}
          </Text>
        </Touchable>
      </Column>
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  inset: { paddingHorizontal: space.xl },
  target: { minHeight: size.touch, justifyContent: 'center' },
  bar: { height: 4, borderRadius: corner.pill, backgroundColor: brand.veil },
  reached: { backgroundColor: brand.mango },
  foot: { gap: space.xs, backgroundColor: colours.page },
}));
