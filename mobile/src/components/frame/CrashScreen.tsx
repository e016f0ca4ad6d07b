import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

import { AppColumn } from './AppColumn';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <AppColumn>
      <EmptyState
        picture="lost"
        title={t('common.crashTitle')}
        body={t('common.crashBody')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: retry }}
      />
    </AppColumn>
  );
}
