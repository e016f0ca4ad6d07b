import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deferred } from '@/components/deferred/deferred';
import { WithDog } from '@/components/profile/WithDog';
import { MoodContext } from '@/design/theme';

const DogFarewell = deferred('DogFarewell');

export default function FarewellRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <MoodContext value="alaala">
      <WithDog title={t('farewell.title')}>
        {(dog) => <DogFarewell key={dog.id} dog={dog} />}
      </WithDog>
    </MoodContext>
  );
}
