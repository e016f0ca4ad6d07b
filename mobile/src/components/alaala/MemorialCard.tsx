import { cleanLine } from '@kapitaso/contract/text';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles } from '@/design/theme';
import { space } from '@/design/tokens';
import type { Epitaph } from '@/i18n/lifeWords';

import { Niche } from './Niche';

interface MemorialCardProps {
  epitaph: Epitaph;
  story: string | null;
  onPress: () => void;
  /** Small facts along the foot. */
  foot?: ReactNode;
}

export function MemorialCard({ epitaph, story, onPress, foot }: MemorialCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, photo, dates, place } = epitaph;
  return (
    <Card role="article" style={styles.card}>
      <Touchable onPress={onPress}>
        <Column gap="md" pad="lg">
          <Row gap="lg">
            <Niche photo={photo} width={96} />
            <Column fill gap="xs">
              <Text variant="heading" colour="primary" numberOfLines={2}>
                {name}
              </Text>
              <Text variant="caption" colour="muted" style={styles.dates}>
                {dates.join('\n')}
              </Text>
              {place ? (
                <Fact icon="location-outline" text={place} />
              ) : (
                <Fact icon="lock-closed" text={t('alaala.onDevice')} />
              )}
            </Column>
          </Row>
          {story ? <Text numberOfLines={3}>{cleanLine(story)}</Text> : null}
        </Column>
        {foot ? (
          <Row wrap style={styles.foot}>
            {foot}
          </Row>
        ) : null}
      </Touchable>
    </Card>
  );
}

const useStyles = themedStyles((colours) => ({
  card: { marginHorizontal: space.lg, marginBottom: space.md },
  dates: { lineHeight: 18 },
  foot: {
    justifyContent: 'space-between',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colours.well,
  },
}));
