import type { Account } from '@kapitaso/contract/accounts';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useUnmuting } from '@/hooks/account/useAccountActions';
import { useOutboxStore } from '@/stores/outbox';

function UnmuteDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useUnmuting();
  const onPress = (): void => mutate(undefined, { onSuccess: onClose });
  return (
    <Dialog
      title={t('account.hidden.question')}
      body={t('account.hidden.body')}
      actions={[{ label: t('account.hidden.confirm'), busy: isPending, onPress }]}
      error={error}
      onClose={onClose}
    />
  );
}

export function CommunitySection({ account }: { account?: Account }): ReactElement {
  const { t } = useTranslation();
  const unsent = useOutboxStore(({ items, refused }) => items.length + refused.length);
  const [unmuting, setUnmuting] = useState(false);
  const muted = account?.mutedPeople ?? 0;
  return (
    <Section minor title={t('account.sections.community')}>
      <RowGroup>
        {account?.role === 'moderator' && (
          <ListRow
            icon="shield-checkmark"
            tone="good"
            title={t('account.moderation.title')}
            subtitle={t('account.moderation.subtitle')}
            onPress={() => router.navigate('/moderation')}
          />
        )}
        <ListRow
          icon="cloud-upload"
          title={t('outbox.title')}
          subtitle={unsent > 0 ? t('outbox.waiting', { count: unsent }) : t('outbox.empty')}
          onPress={() => router.navigate('/outbox')}
        />
        <ListRow
          icon="eye-off"
          tone="neutral"
          title={t('account.hidden.title')}
          subtitle={
            muted > 0 ? t('account.hidden.some', { count: muted }) : t('account.hidden.none')
          }
          onPress={muted > 0 ? () => setUnmuting(true) : undefined}
        />
      </RowGroup>
      {unmuting && <UnmuteDialog onClose={() => setUnmuting(false)} />}
    </Section>
  );
}
