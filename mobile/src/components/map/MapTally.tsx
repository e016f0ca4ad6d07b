import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/design/tokens';

import { Legend } from './Legend';

interface MapTallyProps {
  /** Or why there is none. */
  count: number | 'looking' | 'unknown';
  onList: () => void;
}

/** How many dogs are in view, over the legend. With any to show, it opens them as a list. */
export function MapTally({ count, onList }: MapTallyProps): ReactElement {
  const { t } = useTranslation();
  const tally = typeof count === 'number' ? t('map.inView', { count }) : t(`map.${count}`);
  const canList = typeof count === 'number' && count > 0;
  const content = (
    <Row gap="md" style={styles.content}>
      <Column style={styles.words}>
        <Text variant="label">{tally}</Text>
        <Legend />
      </Column>
      {canList && <Icon name="list" colour="primary" />}
    </Row>
  );
  return (
    <Card style={styles.words}>
      {canList ? (
        <Touchable aria-label={t('map.listThem', { tally })} onPress={onList}>
          {content}
        </Touchable>
      ) : (
        content
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingVertical: space.sm },
  words: { flexShrink: 1, gap: 2 },
});
