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

export function NotificationsOffNotice({
  consequence,
}: {
  consequence: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const access = useNotificationAccess();
  if (access === null || access === 'granted') return null;
  const remedy = access === 'askable' ? askForNotifications : openNotificationSettings;
  return (
    <Notice
      tone="accent"
      icon="notifications-off"
      title={t('alerts.access.title')}
      text={remedy ? consequence : `${consequence} ${t('alerts.access.allowInBrowser')}`}
    >
      {remedy && (
        <Button
          small
          label={t(access === 'askable' ? 'alerts.access.allow' : 'alerts.access.openSettings')}
          onPress={() => remedy().catch(console.warn)}
          style={{ alignSelf: 'flex-start', marginTop: space.xs, paddingHorizontal: space.lg }}
        />
      )}
    </Notice>
  );
}
