import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deferred } from '@/components/deferred/deferred';
import { WithPet } from '@/components/pets/WithPet';
import { MoodContext } from '@/design/theme';

const PetMemorial = deferred('PetMemorial');

export default function PetMemorialRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <MoodContext value="alaala">
      <WithPet title={t('common.tabs.alaala')}>
        {(pet) =>
          pet.farewell ? (
            <PetMemorial pet={pet} farewell={pet.farewell} />
          ) : (
            <Redirect href={`/pets/${pet.id}`} />
          )
        }
      </WithPet>
    </MoodContext>
  );
}
