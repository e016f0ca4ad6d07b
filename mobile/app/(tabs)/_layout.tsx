import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabDock } from '@/components/frame/TabDock';
import { useSessionStore } from '@/stores/session';

export default function TabsLayout(): ReactElement {
  const started = useSessionStore(({ stage }) => stage === 'started');
  if (!started) return <Redirect href="/start" />;
  return <Tabs tabBar={(props) => <TabDock {...props} />} screenOptions={{ headerShown: false }} />;
}
