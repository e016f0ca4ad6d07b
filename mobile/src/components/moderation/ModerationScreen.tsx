import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/frame/Screen';
import { AwaitingReply } from '@/components/ui/AwaitingReply';
import { EmptyState } from '@/components/ui/EmptyState';
import { FilterChips } from '@/components/ui/FilterChips';
import { space } from '@/design/tokens';
import { useAccount } from '@/hooks/account/useAccount';

import { MODERATION_VIEWS, type ModerationView } from './ModerationList';
import { ReportQueue } from './ReportQueue';
import { RulingLog } from './RulingLog';

export function ModerationScreen(): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<ModerationView>('open');
  const account = useAccount();

  if (account.data?.role !== 'moderator') {
    return (
      <Screen bare title={t('moderation.title')}>
        {account.data || !account.isEnabled ? (
          <EmptyState
            picture="lost"
            title={t('moderation.closedTitle')}
            body={t('moderation.closedBody')}
          />
        ) : (
          <AwaitingReply query={account} />
        )}
      </Screen>
    );
  }
  return (
    <Screen bare title={t('moderation.title')} backTo="/account">
      <View style={{ paddingHorizontal: space.lg, paddingVertical: space.sm }}>
        <FilterChips
          label={t('moderation.view')}
          choices={MODERATION_VIEWS}
          chosen={view}
          labelOf={(choice) => t(`moderation.views.${choice}`)}
          onChoose={setView}
        />
      </View>
      {view === 'log' ? <RulingLog /> : <ReportQueue key={view} view={view} />}
    </Screen>
  );
}
