import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deferred } from '@/components/deferred/deferred';
import { WithDog } from '@/components/profile/WithDog';

const CorrectReport = deferred('CorrectReport');

export default function CorrectReportRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <WithDog title={t('missing.correct.title')}>
      {(dog) =>
        dog.mine && dog.kind === 'missingPet' && !dog.pending ? (
          <CorrectReport key={dog.id} dog={dog} />
        ) : (
          <Redirect href={`/dogs/${dog.id}`} />
        )
      }
    </WithDog>
  );
}
