import {
  cancelScheduledNotificationAsync,
  getAllScheduledNotificationsAsync,
  SchedulableTriggerInputTypes as Trigger,
  scheduleNotificationAsync,
  type SchedulableNotificationTriggerInput,
} from 'expo-notifications';

import type { Banner } from '@/domain/alerts';
import type { Repeat } from '@/domain/reminders/calendar';

import { prepareChannels, type Channel } from './channels';
import { checkNotificationAccess } from './permission';

export interface Alarm extends Banner {
  /** Setting the same id again replaces the alarm. */
  id: string;
  at: Date;
  repeat: Repeat;
}

export interface AlarmClock {
  /** Makes these the only alarms that are set. */
  set: (alarms: Alarm[]) => Promise<void>;
  /** Only in a browser, where the app itself must show each alarm and set the next. */
  onRing?: (listener: () => void) => () => void;
}

function triggerOf({ at, repeat }: Alarm): SchedulableNotificationTriggerInput {
  const time = { hour: at.getHours(), minute: at.getMinutes() };
  const triggers: Record<Repeat, SchedulableNotificationTriggerInput> = {
    none: { type: Trigger.DATE, date: at },
    daily: { type: Trigger.DAILY, ...time },
    weekly: { type: Trigger.WEEKLY, weekday: at.getDay() + 1, ...time },
    monthly: { type: Trigger.MONTHLY, day: at.getDate(), ...time },
    yearly: { type: Trigger.YEARLY, month: at.getMonth(), day: at.getDate(), ...time },
  };
  return { ...triggers[repeat], channelId: 'reminders' satisfies Channel };
}

async function schedule(alarm: Alarm): Promise<void> {
  const { id, title, body, subject, at } = alarm;
  // Its time came while others were being set, and iOS throws on a date in the past.
  if (alarm.repeat === 'none' && at <= new Date()) return;
  await scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { ...subject }, sound: true },
    trigger: triggerOf(alarm),
  });
}

export const alarmClock: AlarmClock = {
  async set(alarms) {
    const wanted = new Set(alarms.map(({ id }) => id));
    const stale = (await getAllScheduledNotificationsAsync()).filter(
      ({ identifier }) => !wanted.has(identifier),
    );
    await Promise.all(stale.map(({ identifier }) => cancelScheduledNotificationAsync(identifier)));
    if (alarms.length === 0 || (await checkNotificationAccess()) !== 'granted') return;
    await prepareChannels();
    // All are set again: a force stop clears Android's alarms yet leaves them listed, and an alarm
    // becomes exact only if it is set after that was allowed.
    await Promise.all(alarms.map(schedule));
  },
};
