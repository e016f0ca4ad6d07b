import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Unreachable } from '@/domain/failures';
import { errorText } from '@/i18n/errorText';

import { EmptyState } from './EmptyState';
import { Placeholder } from './Placeholder';

interface AwaitingReplyProps {
  query: { error: Error | null; refetch: () => unknown };
  withPhoto?: boolean;
}

/** Stands in for a reply that has not come: loading, offline or failed. */
export function AwaitingReply({
  query: { error, refetch },
  withPhoto,
}: AwaitingReplyProps): ReactElement {
  const { t } = useTranslation();
  if (!error) return <Placeholder withPhoto={withPhoto} />;
  const action = {
    label: t('common.retry'),
    look: 'secondary',
    icon: 'refresh',
    onPress: refetch,
  } as const;
  return error instanceof Unreachable ? (
    <EmptyState
      picture="offline"
      title={t('common.offlineTitle')}
      body={t('common.offlineBody')}
      action={action}
    />
  ) : (
    <EmptyState
      picture="lost"
      title={t('common.failedTitle')}
      body={errorText(error)}
      action={action}
    />
  );
}
