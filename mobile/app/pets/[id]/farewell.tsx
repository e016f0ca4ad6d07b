import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deferred } from '@/components/deferred/deferred';
import { WithPet } from '@/components/pets/WithPet';
import { MoodContext } from '@/design/theme';

const PetFarewell = deferred('PetFarewell');

export default function PetFarewellRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <MoodContext value="alaala">
      <WithPet title={t('farewell.title')}>
        {(pet) => <PetFarewell key={pet.id} pet={pet} />}
      </WithPet>
    </MoodContext>
  );
}
