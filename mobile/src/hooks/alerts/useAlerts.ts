import { router } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import {
  createEchoFilter,
  routeForSubject,
  type AlertCarrier,
  type Banner,
  type Subject,
} from '@/domain/alerts';
import { i18n } from '@/i18n/setup';
import { onForegroundChange } from '@/platform/foreground';
import { onBannerTap, showBanner } from '@/platform/notifications/banners';
import { checkNotificationAccess } from '@/platform/notifications/permission';
import { pushService } from '@/platform/notifications/push';
import { showToast } from '@/platform/toast';
import { refreshDog } from '@/services/cache/dogs';
import { watchLive } from '@/services/live';

import { refreshInbox } from './useInbox';

const open = (subject: Subject): void => router.navigate(routeForSubject(subject));

async function showIfAllowed(banner: Banner): Promise<boolean> {
  const allowed = (await checkNotificationAccess()) === 'granted';
  if (allowed) await showBanner(banner);
  return allowed;
}

/** A system notification where that is allowed, and a toast unless a phone has shown one. */
async function announce(banner: Banner): Promise<void> {
  const shown = await showIfAllowed(banner).catch(console.warn);
  if (shown && Platform.OS !== 'web') return;
  showToast({
    title: banner.title,
    message: banner.body,
    tone: 'primary',
    action: { label: i18n.t('alerts.open'), onPress: () => open(banner.subject) },
  });
}

/** Shows each alert once while the app is open, and opens what a tapped notification is about. */
export function useAlerts(): void {
  useEffect(() => {
    const isNews = createEchoFilter();
    function receive(banner: Banner, carrier: AlertCarrier): void {
      if (!isNews(banner, carrier)) return;
      void announce(banner);
      void refreshInbox();
    }
    const checkAccess = (): unknown => checkNotificationAccess().catch(console.warn);
    checkAccess();

    const stops = [
      onForegroundChange((inForeground) => inForeground && checkAccess()),
      onBannerTap(open),
      pushService?.onArrival((banner) => receive(banner, 'push')),
      watchLive({}, (event) => {
        if (event.type === 'reconnected') void refreshInbox();
        if (event.type !== 'notification.created') return;
        const { title, body, dogId } = event;
        receive({ title, body, subject: { dogId } }, 'socket');
        // My Aspins shows where a report stands, and watches no dog itself.
        if (dogId && (event.kind === 'sighting' || event.kind === 'hidden')) void refreshDog(dogId);
      }),
    ];
    return () => stops.forEach((stop) => stop?.());
  }, []);
}
