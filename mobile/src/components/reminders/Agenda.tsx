import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddRow } from '@/components/ui/AddRow';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { space } from '@/design/tokens';
import { STANDINGS, type AgendaItem } from '@/domain/reminders/reminder';
import { useAgenda } from '@/hooks/reminders/useAgenda';

import { AgendaRow } from './AgendaRow';
import { AlertNotices } from './AlertNotices';

const DONE_SHOWN = 3;

interface GroupProps {
  standing: AgendaItem['standing'];
  agenda: AgendaItem[];
}

function Group({ standing, agenda }: GroupProps): ReactElement | null {
  const { t } = useTranslation();
  const [folded, setFolded] = useState(standing === 'done');
  const items = agenda.filter((item) => item.standing === standing);
  if (items.length === 0) return null;
  const shown = folded ? items.slice(0, DONE_SHOWN) : items;
  const label = t(`reminders.standings.${standing}`);

  return (
    <Column role="group" aria-label={label} gap="sm" style={{ marginBottom: space.xs }}>
      <Text variant="overline" colour={standing === 'overdue' ? 'missing' : 'muted'}>
        {label}
      </Text>
      <RowGroup>
        {shown.map((item) => (
          <AgendaRow key={item.reminder.id} item={item} />
        ))}
        {shown.length < items.length && (
          <Button
            small
            look="quiet"
            label={t('reminders.showAll', { amount: items.length })}
            onPress={() => setFolded(false)}
          />
        )}
      </RowGroup>
    </Column>
  );
}

export function Agenda({ petId }: { petId: string }): ReactElement {
  const { t } = useTranslation();
  const agenda = useAgenda(petId);
  return (
    <Section title={t('reminders.title')}>
      {agenda.length === 0 && <Text colour="muted">{t('reminders.emptyBody')}</Text>}
      {STANDINGS.map((standing) => (
        <Group key={standing} standing={standing} agenda={agenda} />
      ))}
      {agenda.some(({ nextAt }) => nextAt) && <AlertNotices />}
      <AddRow
        label={t('reminders.add')}
        onPress={() => router.navigate(`/pets/${petId}/reminder`)}
      />
    </Section>
  );
}
