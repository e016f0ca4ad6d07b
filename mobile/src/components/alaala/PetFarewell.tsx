import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { PrivatePet } from '@/domain/pets';
import { updatePet } from '@/stores/private/pets';

import { FarewellForm } from './FarewellForm';
import { ReturnTo } from './ReturnTo';

export function PetFarewell({ pet }: { pet: PrivatePet }): ReactElement {
  const { t } = useTranslation();
  const { id, name, publicDogId } = pet;
  if (pet.farewell) return <ReturnTo href={`/pets/${id}`} />;
  return (
    <FarewellForm
      departed={pet}
      backTo={`/pets/${id}`}
      submitLabel={t('farewell.create')}
      save={(story) => updatePet(id, { farewell: { ...story, at: new Date().toISOString() } })}
    >
      <Notice icon="lock-closed" text={t('farewell.pet', { name })} />
      {publicDogId ? (
        <Notice tone="accent" text={t('farewell.petReport', { name })}>
          <Button
            small
            look="quiet"
            label={t('farewell.openReport')}
            onPress={() => router.push(`/dogs/${publicDogId}`)}
          />
        </Notice>
      ) : null}
    </FarewellForm>
  );
}
