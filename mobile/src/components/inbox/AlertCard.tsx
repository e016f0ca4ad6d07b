import type { Alert } from '@kapitaso/contract/notifications';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Pill } from '@/components/ui/Pill';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles } from '@/design/theme';
import { space, type Tone } from '@/design/tokens';
import { routeForSubject } from '@/domain/alerts';
import { useTimeWords } from '@/hooks/useTimeWords';

const LOOKS: Record<Alert['kind'], { icon: IconName; tone: Tone }> = {
  sighting: { icon: 'eye', tone: 'missing' },
  safeWithFinder: { icon: 'shield-checkmark', tone: 'good' },
  lookAlike: { icon: 'search', tone: 'accent' },
  checkIn: { icon: 'paw', tone: 'primary' },
  named: { icon: 'ribbon', tone: 'accent' },
  found: { icon: 'home', tone: 'good' },
  deceased: { icon: 'flame', tone: 'neutral' },
  hidden: { icon: 'eye-off', tone: 'neutral' },
};

export function AlertCard({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { ago } = useTimeWords();
  const opens = alert.dogId !== null && alert.kind !== 'hidden';
  const content = (
    <Row pad="md">
      <Row fill gap="md" align="flex-start">
        <IconTile {...LOOKS[alert.kind]} />
        <Column fill gap="xs">
          <Text variant="strong">{alert.title}</Text>
          <Text colour={alert.read ? 'muted' : 'text'}>{alert.body}</Text>
          <Row>
            {!alert.read && <Pill solid tone="primary" label={t('alerts.new')} />}
            <Text variant="caption" colour="muted">
              {ago(alert.at)}
            </Text>
          </Row>
        </Column>
      </Row>
      {opens && <Icon name="chevron-forward" size={18} colour="muted" />}
    </Row>
  );
  return (
    <Card role="article" style={[styles.card, !alert.read && styles.unread]}>
      {opens ? (
        <Touchable onPress={() => router.push(routeForSubject(alert))}>{content}</Touchable>
      ) : (
        content
      )}
    </Card>
  );
}

const useStyles = themedStyles((colours) => ({
  card: { marginHorizontal: space.lg, marginTop: space.md },
  unread: { borderColor: colours.primary },
}));
