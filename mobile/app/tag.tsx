import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { deferred } from '@/components/deferred/deferred';

const TagForm = deferred('TagForm');

export default function TagRoute(): ReactElement {
  const { mend } = useLocalSearchParams<{ mend?: string }>();
  return <TagForm key={mend} mend={mend} onDone={(dogId) => router.replace(`/dogs/${dogId}`)} />;
}
