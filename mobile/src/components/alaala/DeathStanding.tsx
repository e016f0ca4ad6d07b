import type { Profile } from '@kapitaso/contract/dogs';
import { DEATH_CONFIRMATIONS as needed } from '@kapitaso/contract/limits';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { MoodContext } from '@/design/theme';
import { brand, corner, space } from '@/design/tokens';

import { Candle } from './Candle';

interface DeathStandingProps {
  confirmations: number;
  title?: string;
  children?: ReactNode;
}

/** One lit candle for each person who has reported the death, of the three that it takes. */
export function DeathStanding({
  confirmations,
  title,
  children,
}: DeathStandingProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card gap="md" pad="md">
      {title ? (
        <Text role="heading" variant="subheading" colour="primary">
          {title}
        </Text>
      ) : null}
      <Row gap="md">
        <Row style={styles.candles}>
          {Array.from({ length: needed }, (_, index) => (
            <View key={index} style={styles.candle}>
              <Candle lit={index < confirmations} scale={0.48} />
            </View>
          ))}
        </Row>
        <Column fill style={{ gap: 2 }}>
          <Text variant="strong" aria-live="polite">
            {t('farewell.standing', { confirmations, needed })}
          </Text>
          <Text variant="caption" colour="muted">
            {t('farewell.rule', { needed })}
          </Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}

/** For a stray's profile. Shows nothing until somebody has reported a death. */
export function ReportedDeath({ dog }: { dog: Profile }): ReactElement | null {
  const { t } = useTranslation();
  const { confirmations, mine } = dog.deathReports;
  if (confirmations === 0) return null;
  return (
    <MoodContext value="alaala">
      <DeathStanding confirmations={confirmations} title={t('farewell.reported')}>
        {mine ? (
          <Fact icon="checkmark-circle" colour="primary" text={t('farewell.youConfirmed')} />
        ) : (
          <Button
            small
            look="secondary"
            label={t('farewell.addMine')}
            onPress={() => router.push(`/dogs/${dog.id}/farewell`)}
          />
        )}
      </DeathStanding>
    </MoodContext>
  );
}

const styles = StyleSheet.create({
  candles: {
    gap: 0,
    paddingHorizontal: space.sm,
    paddingBottom: space.sm,
    borderRadius: corner.tile,
    backgroundColor: brand.plum,
  },
  candle: { marginHorizontal: -7 },
});
