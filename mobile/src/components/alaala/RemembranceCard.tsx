import type { Remembrance } from '@kapitaso/contract/memorials';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PendingPill } from '@/components/dog/StatusPill';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { size, space } from '@/design/tokens';
import type { MaybePending } from '@/domain/outbox/pending';
import { useTimeWords } from '@/hooks/useTimeWords';

interface RemembranceCardProps {
  remembrance: MaybePending<Remembrance>;
  onOptions: () => void;
}

export function RemembranceCard({ remembrance, onOptions }: RemembranceCardProps): ReactElement {
  const { t } = useTranslation();
  const { ago } = useTimeWords();
  const { text, at, by, mine, pending } = remembrance;
  const author = mine ? t('common.you') : (by ?? t('common.communityMember'));
  return (
    <Card role="article" style={styles.card}>
      <Text variant="prose" selectable style={styles.text}>
        {text}
      </Text>
      <Row style={styles.signature}>
        <Icon name="heart" size={14} colour="accent" />
        <Text variant="caption" colour="muted" fill>{`${author} · ${ago(at)}`}</Text>
        {pending ? (
          <PendingPill />
        ) : (
          <IconButton
            icon={mine ? 'trash-outline' : 'ellipsis-horizontal'}
            label={t(mine ? 'alaala.remembrances.delete' : 'alaala.remembrances.options')}
            onPress={onOptions}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.lg, marginBottom: space.sm },
  text: { padding: space.lg, paddingBottom: 0 },
  signature: { minHeight: size.touch, paddingLeft: space.lg, paddingRight: space.sm },
});
