import { useEffect } from 'react';

import { useServerInfo } from '@/hooks/useServerInfo';
import { useNotificationAccess } from '@/platform/notifications/permission';
import { pushService } from '@/platform/notifications/push';
import { registerPushToken } from '@/services/account';
import { useIsOnline } from '@/stores/connection';
import { useSessionStore } from '@/stores/session';

/** Apple and Google hear of this device only if the operator runs a push server. */
export function usePushRegistration(): void {
  const pushEnabled = useServerInfo()?.pushEnabled;
  const allowed = useNotificationAccess() === 'granted';
  const session = useSessionStore((state) => state.session?.token);
  const online = useIsOnline();

  useEffect(() => {
    if (!pushEnabled || !allowed || !session || !online) return;
    let registered: string | undefined;
    return pushService?.onToken((device) => {
      if (device.token !== registered) registerPushToken(device).catch(console.warn);
      registered = device.token;
    });
  }, [pushEnabled, allowed, session, online]);
}
