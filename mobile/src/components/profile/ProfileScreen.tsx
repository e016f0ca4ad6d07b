import type { Profile } from '@kapitaso/contract/dogs';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingProfile } from '@/components/missing/MissingProfile';
import { SightingSheets } from '@/components/missing/sighting/SightingSheets';
import { usePetOfRefusedReport } from '@/hooks/missing/useOwnReports';

import { StrayProfile } from './StrayProfile';
import { WithDog } from './WithDog';

function profileOf(dog: Profile): ReactElement {
  if (dog.status === 'deceased') return <Redirect href={`/dogs/${dog.id}/memorial`} />;
  if (dog.kind === 'missingPet') return <MissingProfile key={dog.id} dog={dog} />;
  return <StrayProfile key={dog.id} dog={dog} />;
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const dogId = useLocalSearchParams<{ id: string }>().id.toLowerCase();
  const unreported = usePetOfRefusedReport(dogId);
  if (unreported) return <Redirect href={`/pets/${unreported.id}/missing`} />;
  return (
    <>
      <WithDog title={t('profile.title')}>{profileOf}</WithDog>
      <SightingSheets dogId={dogId} />
    </>
  );
}
