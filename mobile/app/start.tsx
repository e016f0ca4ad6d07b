import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { Welcome } from '@/components/start/Welcome';
import { useStart } from '@/hooks/useStart';
import { useSessionStore } from '@/stores/session';

export default function StartRoute(): ReactElement {
  const stage = useSessionStore((state) => state.stage);
  const start = useStart();
  return stage === 'started' ? (
    <Redirect href="/" />
  ) : (
    <Welcome expired={stage === 'expired'} onStart={start} />
  );
}
