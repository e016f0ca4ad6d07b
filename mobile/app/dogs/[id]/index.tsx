import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StrayProfile } from '@/components/profile/StrayProfile';
import { WithDog } from '@/components/profile/WithDog';

export default function ProfileRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <WithDog title={t('profile.title')}>{(dog) => <StrayProfile key={dog.id} dog={dog} />}</WithDog>
  );
}
