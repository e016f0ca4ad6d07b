import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deferred } from '@/components/deferred/deferred';
import { WithDog } from '@/components/profile/WithDog';
import { MoodContext } from '@/design/theme';

const DogMemorial = deferred('DogMemorial');

export default function MemorialRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <MoodContext value="alaala">
      <WithDog title={t('common.tabs.alaala')}>
        {(dog) =>
          dog.status === 'deceased' ? (
            <DogMemorial key={dog.id} dog={dog} />
          ) : (
            <Redirect href={`/dogs/${dog.id}`} />
          )
        }
      </WithDog>
    </MoodContext>
  );
}
