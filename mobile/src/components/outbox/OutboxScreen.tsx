import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/frame/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/Section';
import { useOutboxActions } from '@/hooks/outbox/useOutboxActions';
import { useOutboxStore } from '@/stores/outbox';

import { OutboxCard } from './OutboxCard';

export function OutboxScreen(): ReactElement {
  const { t } = useTranslation();
  const { items, refused } = useOutboxStore();
  const { sending, sendNow } = useOutboxActions();
  return (
    <Screen
      title={t('outbox.title')}
      footer={
        items.length > 0 && (
          <Button
            icon="cloud-upload"
            label={t('outbox.sendNow')}
            busy={sending}
            onPress={sendNow}
          />
        )
      }
    >
      {refused.length > 0 && (
        <Section minor title={t('outbox.refusedSection')}>
          {refused.map((item) => (
            <OutboxCard key={item.id} item={item} refused />
          ))}
        </Section>
      )}
      {items.length > 0 && (
        <Section minor title={t('outbox.waitingSection')}>
          {items.map((item) => (
            <OutboxCard key={item.id} item={item} />
          ))}
        </Section>
      )}
      {items.length + refused.length === 0 && (
        <EmptyState picture="allClear" title={t('outbox.empty')} body={t('outbox.emptyBody')} />
      )}
    </Screen>
  );
}
