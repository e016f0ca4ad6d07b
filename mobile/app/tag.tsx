import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { TagForm } from '@/components/tagging/TagForm';

export default function TagRoute(): ReactElement {
  return <TagForm onDone={(dogId) => router.replace(`/dogs/${dogId}`)} />;
}
