import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deferred } from '@/components/deferred/deferred';
import { TabScreen } from '@/components/frame/TabScreen';
import { MoodContext } from '@/design/theme';

const MemorialWall = deferred('MemorialWall');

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
