import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { NotificationsOffNotice } from '@/components/account/NotificationsOffNotice';
import { Button } from '@/components/ui/Button';
import { Fact } from '@/components/ui/Fact';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { space } from '@/design/tokens';
import {
  needsExactAlarmConsent,
  openExactAlarmSettings,
} from '@/platform/notifications/exactAlarms';
import {
  checkNotificationAccess,
  useNotificationAccess,
} from '@/platform/notifications/permission';
import { useRemindersStore } from '@/stores/private/reminders';

const inBrowser = Platform.OS === 'web';
const remedy = { alignSelf: 'flex-start', marginTop: space.xs } as const;

function MaybeLate({ inEditor }: { inEditor?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const sawSettings = useRemindersStore(({ sawAlarmSettings }) => sawAlarmSettings);
  const title = t('reminders.exactTitle');

  async function openSettings(): Promise<void> {
    await openExactAlarmSettings();
    useRemindersStore.setState({ sawAlarmSettings: true });
  }

  if (sawSettings)
    return inEditor ? (
      <RowGroup>
        <ListRow
          icon="alarm"
          title={title}
          subtitle={t('reminders.exactAgain')}
          onPress={openSettings}
        />
      </RowGroup>
    ) : null;
  return (
    <Notice icon="alarm" title={title} text={t('reminders.exactBody')}>
      <Button small label={t('reminders.openSettings')} onPress={openSettings} style={remedy} />
    </Notice>
  );
}

/** What could keep a reminder from alerting on this device, and how to mend it. */
export function AlertNotices({ inEditor }: { inEditor?: boolean }): ReactElement {
  const { t } = useTranslation();
  const access = useNotificationAccess();
  useEffect(() => void checkNotificationAccess(), []);
  // The editor asks on saving, so there it is too soon to warn.
  const silenced = access === 'blocked' || (access === 'askable' && !inEditor);
  return (
    <>
      {inBrowser && inEditor && <Fact icon="globe-outline" text={t('reminders.browser')} />}
      {silenced && (
        <NotificationsOffNotice
          consequence={t(inBrowser ? 'reminders.silentInBrowser' : 'reminders.silentBody')}
        />
      )}
      {access === 'granted' && needsExactAlarmConsent() && <MaybeLate inEditor={inEditor} />}
    </>
  );
}
