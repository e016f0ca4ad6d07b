import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deferred } from '@/components/deferred/deferred';
import { WithPet } from '@/components/pets/WithPet';
import { useGoBack } from '@/hooks/useGoBack';
import { updatePet } from '@/stores/private/pets';

const PetEditor = deferred('PetEditor');

export default function EditOwnPetRoute(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack(`/pets/${useLocalSearchParams<{ id: string }>().id}`);
  return (
    <WithPet title={t('pets.editTitle')}>
      {(pet) => (
        <PetEditor
          pet={pet}
          onSave={(details) => {
            updatePet(pet.id, details);
            goBack();
          }}
        />
      )}
    </WithPet>
  );
}
