import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DogProfile } from '@/components/profile/DogProfile';
import { WithDog } from '@/components/profile/WithDog';

export default function ProfileRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <WithDog title={t('profile.title')}>
      {(dog) =>
        dog.status === 'deceased' ? (
          <Redirect href={`/dogs/${dog.id}/memorial`} />
        ) : (
          <DogProfile key={dog.id} dog={dog} />
        )
      }
    </WithDog>
  );
}
