import { Redirect, useGlobalSearchParams, usePathname } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabDock } from '@/components/frame/TabDock';
import { isTabLink } from '@/domain/links';
import { useSessionStore } from '@/stores/session';

function ToStart(): ReactElement {
  const { dog } = useGlobalSearchParams<{ dog?: string }>();
  const link = usePathname() + (dog ? `?dog=${dog}` : '');
  return <Redirect href={{ pathname: '/start', params: isTabLink(link) ? { next: link } : {} }} />;
}

export default function TabsLayout(): ReactElement {
  const started = useSessionStore(({ stage }) => stage === 'started');
  if (!started) return <ToStart />;
  return <Tabs tabBar={(props) => <TabDock {...props} />} screenOptions={{ headerShown: false }} />;
}
