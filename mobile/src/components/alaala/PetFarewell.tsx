import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReportFate } from '@/components/missing/owner/useReportFate';
import { Notice } from '@/components/ui/Notice';
import type { PrivatePet } from '@/domain/pets';
import { markPassedAway } from '@/stores/private/pets';

import { FarewellForm } from './FarewellForm';
import { ReturnTo } from './ReturnTo';

export function PetFarewell({ pet }: { pet: PrivatePet }): ReactElement {
  const { t } = useTranslation();
  const { id, name } = pet;
  const { settle, question } = useReportFate(pet);
  if (pet.farewell) return <ReturnTo href={`/pets/${id}`} />;
  return (
    <FarewellForm
      departed={pet}
      backTo={`/pets/${id}`}
      submitLabel={t('farewell.create')}
      beforeSaving={settle}
      save={(story) => markPassedAway(id, story)}
    >
      <Notice icon="lock-closed" text={t('farewell.pet', { name })} />
      {question}
    </FarewellForm>
  );
}
