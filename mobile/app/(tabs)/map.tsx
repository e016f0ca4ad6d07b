import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/frame/TabScreen';
import { deferred } from '@/components/deferred/deferred';

const CommunityMap = deferred('CommunityMap');

export default function MapTab(): ReactElement {
  const { t } = useTranslation();
  const { dog } = useLocalSearchParams();
  return (
    <TabScreen title={t('common.tabs.map')} withTagButton>
      <CommunityMap
        link={{
          dogId: dog ? String(dog).toLowerCase() : null,
          // Taken off the address, so that the same link works a second time.
          onFollowed: () => router.setParams({ dog: undefined }),
        }}
      />
    </TabScreen>
  );
}
