import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { deferred } from '@/components/deferred/deferred';

const TagForm = deferred('TagForm');

export default function TagRoute(): ReactElement {
  return <TagForm onDone={(dogId) => router.replace(`/dogs/${dogId}`)} />;
}
