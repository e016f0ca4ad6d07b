import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deferred } from '@/components/deferred/deferred';
import { WithPet } from '@/components/pets/WithPet';

const OwnPetScreen = deferred('OwnPetScreen');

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
