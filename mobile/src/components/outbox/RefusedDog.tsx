import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import type { Objection } from '@/domain/outbox/items';
import { useMendingRoute } from '@/hooks/outbox/useMendingRoute';
import { refusalText } from '@/i18n/errorText';

interface RefusedDogProps {
  dogId: string;
  objection: Objection;
}

/** Stands in for the profile of a dog that the server would not take. */
export function RefusedDog({ dogId, objection }: RefusedDogProps): ReactElement {
  const { t } = useTranslation();
  const mendAt = useMendingRoute(dogId);
  return (
    <EmptyState
      picture="street"
      title={t('outbox.refusedTitle')}
      body={refusalText(objection)}
      action={
        mendAt
          ? {
              icon: 'create-outline',
              label: t('outbox.editAgain'),
              onPress: () => router.replace(mendAt),
            }
          : undefined
      }
    />
  );
}
