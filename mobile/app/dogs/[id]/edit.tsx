import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deferred } from '@/components/deferred/deferred';
import { WithDog } from '@/components/profile/WithDog';
import { canCorrectTag } from '@/domain/naming';

const TagCorrectionForm = deferred('TagCorrectionForm');

export default function EditRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <WithDog title={t('tagCorrection.details')}>
      {(dog) =>
        canCorrectTag(dog) ? (
          <TagCorrectionForm key={dog.id} dog={dog} />
        ) : (
          <Redirect href={`/dogs/${dog.id}`} />
        )
      }
    </WithDog>
  );
}
