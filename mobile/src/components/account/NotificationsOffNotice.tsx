import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { space } from '@/design/tokens';
import {
  askForNotifications,
  openNotificationSettings,
  useNotificationAccess,
} from '@/platform/notifications/permission';

export function NotificationsOffNotice(): ReactElement | null {
  const { t } = useTranslation();
  const access = useNotificationAccess();
  if (access === null || access === 'granted') return null;
  const remedy = access === 'askable' ? askForNotifications : openNotificationSettings;
  return (
    <Notice
      tone="accent"
      icon="notifications-off"
      title={t('alerts.access.title')}
      text={t(`alerts.access.${remedy ? access : 'blockedInBrowser'}`)}
    >
      {remedy && (
        <Button
          small
          look="accent"
          label={t(access === 'askable' ? 'alerts.access.turnOn' : 'alerts.access.openSettings')}
          onPress={() => remedy().catch(console.warn)}
          style={{ alignSelf: 'flex-start', marginTop: space.xs, paddingHorizontal: space.lg }}
        />
      )}
    </Notice>
  );
}
