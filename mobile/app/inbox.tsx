import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/frame/Screen';
import { AlertCard } from '@/components/inbox/AlertCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { useInbox } from '@/hooks/alerts/useInbox';
import { useIsSignedIn } from '@/stores/session';

export default function InboxRoute(): ReactElement {
  const { t } = useTranslation();
  const { alerts, query } = useInbox();
  const isEmpty = query.data ? alerts.length === 0 : !query.isEnabled;
  const empty = useIsSignedIn() ? (
    <EmptyState picture="inbox" title={t('alerts.empty')} body={t('alerts.emptyBody')} />
  ) : (
    <EmptyState
      picture="inbox"
      title={t('alerts.anonymous')}
      body={t('alerts.anonymousBody')}
      action={{ label: t('signIn.title'), onPress: () => router.navigate('/sign-in') }}
    />
  );
  return (
    <Screen bare={!isEmpty} title={t('alerts.title')}>
      {isEmpty ? (
        empty
      ) : (
        <PagedList
          query={query}
          data={alerts}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <AlertCard alert={item} />}
          empty={empty}
        />
      )}
    </Screen>
  );
}
