import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deferred } from '@/components/deferred/deferred';
import { TabScreen } from '@/components/frame/TabScreen';
import { isRecordId } from '@/domain/links';

const CommunityMap = deferred('CommunityMap');

export default function MapTab(): ReactElement {
  const { t } = useTranslation();
  const dogId = String(useLocalSearchParams().dog).toLowerCase();
  return (
    <TabScreen title={t('common.tabs.map')} withTagButton>
      <CommunityMap
        link={{
          dogId: isRecordId(dogId) ? dogId : null,
          // Taken off the address, so that the same link works a second time.
          onFollowed: () => router.setParams({ dog: undefined }),
        }}
      />
    </TabScreen>
  );
}
