import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OwnPetScreen } from '@/components/pets/OwnPetScreen';
import { WithPet } from '@/components/pets/WithPet';

export default function OwnPetRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <WithPet title={t('pets.profileTitle')}>
      {(pet) =>
        pet.farewell ? <Redirect href={`/pets/${pet.id}/memorial`} /> : <OwnPetScreen pet={pet} />
      }
    </WithPet>
  );
}
