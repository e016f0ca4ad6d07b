import { HOUR_MS } from '@kapitaso/contract/limits';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { planAlarms, type PlannedAlarm } from '@/domain/reminders/alarms';
import { agendaOf, type Reminder } from '@/domain/reminders/reminder';
import { i18n } from '@/i18n/setup';
import { onForegroundChange } from '@/platform/foreground';
import { alarmClock, type Alarm } from '@/platform/notifications/alarms';
import { useNotificationAccess } from '@/platform/notifications/permission';
import { showToast } from '@/platform/toast';
import { useOwnPetsStore } from '@/stores/private/pets';
import { useRemindersStore } from '@/stores/private/reminders';

const livingPetName = ({ petId }: Reminder): string =>
  useOwnPetsStore.getState().pets.find(({ id, farewell }) => id === petId && !farewell)?.name ?? '';

const activeReminders = (): Reminder[] =>
  useRemindersStore.getState().reminders.filter(livingPetName);

function worded({ reminder, slot, at, repeat, isLast }: PlannedAlarm): Alarm {
  const body = i18n.t(`reminders.alert.${reminder.type}`, { name: livingPetName(reminder) });
  return {
    id: `${reminder.id}.${slot}`,
    at,
    repeat,
    title: reminder.title,
    body: isLast ? `${body} ${i18n.t('reminders.alert.topUp')}` : body,
    subject: { petId: reminder.petId },
  };
}

let setting = Promise.resolve();
let waiting = false;

/** Derives every alarm from the stores. One run at a time, and a burst of changes shares one. */
function reconcile(): void {
  if (waiting) return;
  waiting = true;
  setting = setting
    .then(() => {
      waiting = false;
      return alarmClock.set(planAlarms(activeReminders(), new Date()).map(worded));
    })
    .catch((error: unknown) => {
      console.warn(error);
      showToast({ tone: 'missing', message: i18n.t('reminders.notSet') });
    });
}

function announceDue(since: Date, now: Date): void {
  const due = agendaOf(activeReminders(), now)
    .filter(({ standing, dueAt }) => standing === 'overdue' && dueAt > since)
    .map(({ reminder }) => reminder);
  const [first] = due;
  if (!first) return;
  const route = due.every(({ petId }) => petId === first.petId) ? `/pets/${first.petId}` : '/pets';
  showToast({
    tone: 'primary',
    message:
      due.length > 1
        ? i18n.t('reminders.severalDue', { amount: due.length })
        : i18n.t('reminders.due', { name: livingPetName(first), title: first.title }),
    action: { label: i18n.t('reminders.view'), onPress: () => router.navigate(route) },
  });
}

/** Keeps the device's alarms in step with the reminders for as long as the app runs. */
export function useReminderAlarms(): void {
  useEffect(() => {
    // Android may still be holding an alarm from the last hour, which setting it again drops.
    let announcedThrough = new Date(Date.now() - HOUR_MS);

    function catchUp(): void {
      reconcile();
      if (AppState.currentState === 'background') return;
      const now = new Date();
      announceDue(announcedThrough, now);
      announcedThrough = now;
    }

    catchUp();
    i18n.on('languageChanged', reconcile);
    const stops = [
      () => i18n.off('languageChanged', reconcile),
      useRemindersStore.subscribe(reconcile),
      useOwnPetsStore.subscribe(reconcile),
      useNotificationAccess.subscribe(reconcile),
      onForegroundChange((inForeground) => inForeground && catchUp()),
      alarmClock.onRing?.(catchUp),
    ];
    return () => stops.forEach((stop) => stop?.());
  }, []);
}
