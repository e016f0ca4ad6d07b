import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Welcome } from '@/components/start/Welcome';
import { isTabLink } from '@/domain/links';
import { useStart } from '@/hooks/launch/useStart';
import { useSessionStore } from '@/stores/session';

export default function StartRoute(): ReactElement {
  const stage = useSessionStore((state) => state.stage);
  const start = useStart();
  const { next } = useLocalSearchParams();
  return stage === 'started' ? (
    <Redirect href={isTabLink(next) ? next : '/'} />
  ) : (
    <Welcome expired={stage === 'expired'} onStart={start} />
  );
}
