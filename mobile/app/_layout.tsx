import '@/i18n/setup';

import { QueryClientProvider } from '@tanstack/react-query';
import { SplashScreen } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { AccountUpkeep } from '@/components/account/AccountUpkeep';
import { AppColumn } from '@/components/frame/AppColumn';
import { AppStack } from '@/components/frame/AppStack';
import { Toasts } from '@/components/ui/Toasts';
import { useLaunch } from '@/hooks/launch/useLaunch';
import { crashReporter } from '@/platform/crashReports';

export { CrashScreen as ErrorBoundary } from '@/components/frame/CrashScreen';

void crashReporter?.start();
void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement | null {
  const replies = useLaunch();
  useEffect(() => void (replies && SplashScreen.hideAsync()), [replies]);
  if (!replies) return null;
  return (
    <QueryClientProvider client={replies}>
      <AppColumn>
        <AppStack />
        <AccountUpkeep />
        <Toasts />
      </AppColumn>
    </QueryClientProvider>
  );
}
