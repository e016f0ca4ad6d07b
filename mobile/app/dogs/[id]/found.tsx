import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deferred } from '@/components/deferred/deferred';
import { WithDog } from '@/components/profile/WithDog';

const Celebration = deferred('Celebration');

export default function FoundRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <WithDog title={t('profile.title')}>
      {(dog) =>
        dog.status === 'found' && dog.foundAt ? (
          <Celebration dog={dog} foundAt={dog.foundAt} />
        ) : (
          <Redirect href={`/dogs/${dog.id}`} />
        )
      }
    </WithDog>
  );
}
