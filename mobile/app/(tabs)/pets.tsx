import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deferred } from '@/components/deferred/deferred';
import { TabScreen } from '@/components/frame/TabScreen';

const OwnPetList = deferred('OwnPetList');

export default function MyAspinsTab(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.tabs.pets')}>
      <OwnPetList />
    </TabScreen>
  );
}
