import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { brand, corner, size, space } from '@/design/tokens';
import type { Epitaph } from '@/i18n/lifeWords';

import { Candle } from './Candle';
import { DuskSky } from './DuskSky';
import { Niche } from './Niche';
import { Ornament } from './Ornament';

const PORTRAIT_WIDTH = 176;

interface ShrineProps {
  epitaph: Epitaph;
  /** Why the dog is remembered today. */
  occasion?: string | null;
  lit: boolean;
  /** Stands beside the candle. */
  children: ReactNode;
}

/** The head of a memorial: a portrait in the evening sky, and a candle on the street below it. */
export function Shrine({ epitaph, occasion, lit, children }: ShrineProps): ReactElement {
  const { t } = useTranslation();
  const focused = useIsFocused();
  // On a short phone, the start of the story still shows under the candle.
  const scale = useWindowDimensions().height < size.shortScreen ? 0.8 : 1;
  const { name, photo, dates, place } = epitaph;
  return (
    <View style={styles.ground}>
      <DuskSky withRooftops>
        <Ornament name="stars" style={styles.stars} />
        <Column align="center" style={styles.portrait}>
          <Niche
            photo={photo}
            width={Math.round(PORTRAIT_WIDTH * scale)}
            label={t('dog.photoOf', { name })}
          />
          <Ornament name="garland" scale={scale} style={{ marginTop: -30 * scale }} />
        </Column>
        <Column gap="xs" style={styles.words}>
          <Text variant="overline" colour="accent" centred>
            {[t('alaala.inMemory'), occasion].filter(Boolean).join(' · ')}
          </Text>
          <Text role="heading" variant="title" colour="onPhoto" centred>
            {name}
          </Text>
          {place ? (
            <Text colour="onPhoto" centred>
              {place}
            </Text>
          ) : null}
          <Text variant="caption" colour="onPhoto" centred style={styles.dates}>
            {dates.join('\n')}
          </Text>
        </Column>
      </DuskSky>
      <Row style={styles.street}>
        <Candle lit={lit} flickers={focused} />
        <Column fill gap="sm" style={styles.beside}>
          {children}
        </Column>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: {
    backgroundColor: brand.dusk,
    borderBottomLeftRadius: corner.sheet,
    borderBottomRightRadius: corner.sheet,
  },
  stars: { position: 'absolute', top: 0 },
  portrait: { paddingTop: space.xxl },
  words: { paddingHorizontal: space.xl, paddingTop: space.xs },
  dates: { lineHeight: 18 },
  street: { paddingLeft: space.lg, paddingRight: space.xl, paddingBottom: space.lg },
  beside: { paddingTop: space.lg },
});
