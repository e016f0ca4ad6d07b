import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { prefer } from '@/stores/preferences';

export function EmptyFeed({ followed }: { followed?: boolean }): ReactElement {
  const { t } = useTranslation();
  return followed ? (
    <EmptyState
      picture="inbox"
      title={t('feed.emptyFollowed')}
      body={t('feed.emptyFollowedBody')}
      action={{
        look: 'secondary',
        label: t('feed.seeAll'),
        onPress: () => prefer({ feedFilter: 'all' }),
      }}
    />
  ) : (
    <EmptyState
      picture="street"
      title={t('feed.empty')}
      body={t('feed.emptyBody')}
      action={{ label: t('feed.tagFirst'), onPress: () => router.navigate('/tag') }}
    />
  );
}
