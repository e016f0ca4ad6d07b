import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Fact } from '@/components/ui/Fact';
import { IconTile } from '@/components/ui/IconTile';
import { Pill } from '@/components/ui/Pill';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/design/theme';
import { mostPressing } from '@/domain/reminders/reminder';
import { useAgenda } from '@/hooks/reminders/useAgenda';
import { useTimeWords } from '@/hooks/useTimeWords';

import { REMINDER_LOOKS } from './looks';

/** The foot of a pet's card. */
export function NextReminder({ petId }: { petId: string }): ReactElement {
  const { t } = useTranslation();
  const { dayAndClock } = useTimeWords();
  const agenda = useAgenda(petId);
  const item = mostPressing(agenda);
  const amount = agenda.filter(({ standing }) => standing === 'overdue').length;

  return (
    <Row gap="md" pad="md" style={{ borderTopWidth: 1, borderTopColor: usePalette().border }}>
      {item ? (
        <>
          <IconTile {...REMINDER_LOOKS[item.reminder.type]} />
          <Column fill>
            <Text variant="strong" numberOfLines={1}>
              {item.reminder.title}
            </Text>
            <Text variant="caption" colour="muted">
              {dayAndClock(item.dueAt)}
            </Text>
          </Column>
          {amount > 0 && <Pill tone="missing" label={t('reminders.overdueCount', { amount })} />}
        </>
      ) : (
        <Fact icon="alarm-outline" text={t('reminders.none')} />
      )}
    </Row>
  );
}
