import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { crashReporter } from '@/platform/crashReports';

import { AppColumn } from './AppColumn';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  useEffect(() => void crashReporter?.record(error), [error]);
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
