import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/frame/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import type { PrivatePet } from '@/domain/pets';
import { useOwnPet } from '@/stores/private/pets';

interface WithPetProps {
  /** Shown when the pet is not there. */
  title: string;
  children: (pet: PrivatePet) => ReactElement;
}

/** Finds the pet of a `/pets/[id]` route, or says why it cannot. */
export function WithPet({ title, children }: WithPetProps): ReactElement {
  const { t } = useTranslation();
  const stored = useOwnPet(useLocalSearchParams<{ id: string }>().id);
  // A deleted pet lingers for a render, so that its screen closes without a flash of the notice.
  const lingering = useDeferredValue(stored);
  const pet = stored ?? lingering;
  if (pet) return children(pet);
  return (
    <Screen bare title={title} backTo="/pets">
      <EmptyState
        picture="pets"
        title={t('pets.absentTitle')}
        body={t('pets.absentBody')}
        action={{ label: t('pets.toList'), onPress: () => router.dismissTo('/pets') }}
      />
    </Screen>
  );
}
