import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

export default function UnknownLink(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      picture="lost"
      title={t('common.lostTitle')}
      body={t('common.lostBody')}
      action={{ label: t('common.toFeed'), onPress: () => router.replace('/') }}
    />
  );
}
