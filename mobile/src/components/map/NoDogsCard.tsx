import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Unreachable } from '@/domain/failures';
import { errorText } from '@/i18n/errorText';

interface NoDogsCardProps {
  error: Error | null;
  onRetry: () => void;
}

/** Why the view has no pins, small enough to leave the map in use. */
export function NoDogsCard({ error, onRetry }: NoDogsCardProps): ReactElement {
  const { t } = useTranslation();
  const offline = error instanceof Unreachable;
  return (
    <Card role="status">
      {error ? (
        <ListRow
          icon={offline ? 'cloud-offline' : 'alert-circle'}
          tone="accent"
          title={t(offline ? 'map.nothingSaved' : 'common.failedTitle')}
          subtitle={offline ? t('common.offlineBody') : errorText(error)}
          trailing={
            <IconButton look="tinted" icon="refresh" label={t('common.retry')} onPress={onRetry} />
          }
        />
      ) : (
        <ListRow icon="paw" title={t('map.empty')} subtitle={t('map.emptyBody')} />
      )}
    </Card>
  );
}
