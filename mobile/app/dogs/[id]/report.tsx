import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deferred } from '@/components/deferred/deferred';
import { WithDog } from '@/components/profile/WithDog';

const ReportForm = deferred('ReportForm');

type Params = Partial<Record<'activityId' | 'messageId' | 'photoKey' | 'story' | 'alive', string>>;

export default function ReportRoute(): ReactElement {
  const { t } = useTranslation();
  const { activityId, messageId, photoKey, story, alive } = useLocalSearchParams<Params>();
  const post = { activityId, messageId, photoKey, story: story === 'true' };
  return (
    <WithDog title={t('reports.title')}>
      {(dog) => <ReportForm dog={dog} post={post} alive={alive === 'true'} />}
    </WithDog>
  );
}
