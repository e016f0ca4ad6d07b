import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CommunityFeed } from '@/components/feed/CommunityFeed';
import { TabScreen } from '@/components/frame/TabScreen';

export default function FeedTab(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.appName')} withTagButton>
      <CommunityFeed />
    </TabScreen>
  );
}
