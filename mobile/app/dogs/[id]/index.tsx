import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReceiptSheet } from '@/components/missing/sighting/ReceiptSheet';
import { DogProfile } from '@/components/profile/DogProfile';
import { WithDog } from '@/components/profile/WithDog';
import { usePetOfRefusedReport } from '@/hooks/useOwnReports';

export default function ProfileRoute(): ReactElement {
  const { t } = useTranslation();
  const dogId = useLocalSearchParams<{ id: string }>().id.toLowerCase();
  const unreported = usePetOfRefusedReport(dogId);
  if (unreported) return <Redirect href={`/pets/${unreported.id}/missing`} />;
  return (
    <>
      <WithDog title={t('profile.title')}>
        {(dog) =>
          dog.status === 'deceased' ? (
            <Redirect href={`/dogs/${dog.id}/memorial`} />
          ) : (
            <DogProfile key={dog.id} dog={dog} />
          )
        }
      </WithDog>
      <ReceiptSheet dogId={dogId} />
    </>
  );
}
