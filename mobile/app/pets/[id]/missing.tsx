import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportMissing } from '@/components/missing/reporting/ReportMissing';
import { WithPet } from '@/components/pets/WithPet';

export default function ReportMissingRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <WithPet title={t('pets.reportMissing')}>
      {(pet) => <ReportMissing key={pet.id} pet={pet} />}
    </WithPet>
  );
}
