import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DogProfile } from '@/components/profile/DogProfile';
import { WithDog } from '@/components/profile/WithDog';

export default function ProfileRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <WithDog title={t('profile.title')}>{(dog) => <DogProfile key={dog.id} dog={dog} />}</WithDog>
  );
}
