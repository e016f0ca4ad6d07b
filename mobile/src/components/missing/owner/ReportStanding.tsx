import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/dog/StatusPill';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/design/theme';
import { corner, space } from '@/design/tokens';
import type { PrivatePet } from '@/domain/pets';
import { useOpenReport } from '@/hooks/missing/useOwnReports';
import { useTimeWords } from '@/hooks/useTimeWords';
import { reportNews } from '@/i18n/reportWords';

/** A band on the card and the screen of a pet that has an open report. */
export function ReportStanding({
  pet,
  rounded,
}: {
  pet: PrivatePet;
  rounded?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const timeWords = useTimeWords();
  const report = useOpenReport(pet);
  if (!report) return null;
  return (
    <Row style={[styles.band, rounded && { borderRadius: corner.tile }]}>
      <StatusPill status={report.status} />
      <Text variant="badge" colour="missing" fill>
        {reportNews(t, timeWords, report)}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles((colours) => ({
  band: {
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    backgroundColor: colours.missingSoft,
  },
}));
