import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import { isCurrentReport } from '@/domain/missingReports';
import { useOwnReports } from '@/hooks/missing/useOwnReports';
import { useServerNow } from '@/hooks/useTimeWords';
import { useOwnPets } from '@/stores/private/pets';

import { OwnReportRow } from './OwnReportRow';

/** Reports whose pet is not in this phone's list: made on another phone, or outliving the pet. */
export function OtherReports(): ReactElement | null {
  const { t } = useTranslation();
  const now = useServerNow();
  const pets = useOwnPets();
  const reports = useOwnReports().filter(
    (report) =>
      isCurrentReport(report, now) &&
      !pets.some(({ id, farewell }) => id === report.ownerPetId && !farewell),
  );
  if (reports.length === 0) return null;
  return (
    <Section minor title={t('missing.own.elsewhere')}>
      {reports.map((report) => (
        <OwnReportRow key={report.id} report={report} />
      ))}
    </Section>
  );
}
