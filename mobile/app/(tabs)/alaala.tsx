import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MemorialWall } from '@/components/alaala/MemorialWall';
import { TabScreen } from '@/components/frame/TabScreen';
import { MoodContext } from '@/design/theme';

export default function AlaalaTab(): ReactElement {
  const { t } = useTranslation();
  return (
    <MoodContext value="alaala">
      <TabScreen title={t('common.tabs.alaala')}>
        <MemorialWall />
      </TabScreen>
    </MoodContext>
  );
}
