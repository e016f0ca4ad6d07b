import type { Profile } from '@kapitaso/contract/dogs';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/frame/Screen';
import { RefusedDog } from '@/components/outbox/RefusedDog';
import { AwaitingReply } from '@/components/ui/AwaitingReply';
import { EmptyState } from '@/components/ui/EmptyState';
import type { MaybePending } from '@/domain/outbox/pending';
import { useProfile } from '@/hooks/dogs/useProfile';

interface WithDogProps {
  /** Shown until the dog is there. */
  title: string;
  children: (dog: MaybePending<Profile>) => ReactElement;
}

/** Loads the dog of a `/dogs/[id]` route and keeps it live, or says why it cannot. */
export function WithDog({ title, children }: WithDogProps): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { dog, refused, gone, query } = useProfile(id.toLowerCase());
  if (dog) return children(dog);
  if (refused?.objection)
    return (
      <Screen bare title={title}>
        <RefusedDog dogId={refused.id} objection={refused.objection} />
      </Screen>
    );
  return (
    <Screen bare title={title}>
      {gone ? (
        <EmptyState
          picture="lost"
          title={t('profile.goneTitle')}
          body={t('profile.goneBody')}
          action={{ label: t('common.toFeed'), onPress: () => router.dismissTo('/') }}
        />
      ) : (
        <AwaitingReply query={query} withPhoto />
      )}
    </Screen>
  );
}
