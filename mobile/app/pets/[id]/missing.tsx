import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deferred } from '@/components/deferred/deferred';
import { WithPet } from '@/components/pets/WithPet';

const ReportMissing = deferred('ReportMissing');

export default function ReportMissingRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <WithPet title={t('pets.reportMissing')}>
      {(pet) => <ReportMissing key={pet.id} pet={pet} />}
    </WithPet>
  );
}
