import type { Dog } from '@kapitaso/contract/dogs';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DogRow } from '@/components/dog/DogRow';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { MaybePending } from '@/domain/outbox/pending';
import { useTimeWords } from '@/hooks/useTimeWords';
import { reportNews } from '@/i18n/reportWords';

import { WithdrawDialog } from './WithdrawDialog';

/** The way from My Aspins to a report. A hidden one has no profile, and can only be withdrawn. */
export function OwnReportRow({ report }: { report: MaybePending<Dog> }): ReactElement {
  const { t } = useTranslation();
  const timeWords = useTimeWords();
  const [withdrawing, setWithdrawing] = useState(false);
  const { id, name } = report;

  if (report.status === 'hidden') {
    return (
      <Notice
        tone="accent"
        icon="eye-off-outline"
        title={t('missing.own.hiddenTitle', { name: name ?? '' })}
        text={t('missing.own.hiddenBody')}
      >
        <Button
          small
          look="quiet"
          label={t('missing.withdraw.action')}
          onPress={() => setWithdrawing(true)}
        />
        {withdrawing && <WithdrawDialog dog={report} onClose={() => setWithdrawing(false)} />}
      </Notice>
    );
  }
  return (
    <DogRow dog={report} photo={report.photoKeys[0]} onPress={() => router.navigate(`/dogs/${id}`)}>
      <Text variant="caption" colour="muted">
        {reportNews(t, timeWords, report)}
      </Text>
    </DogRow>
  );
}
