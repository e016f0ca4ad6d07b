import {
  progressAfterEdit,
  type Reminder,
  type ReminderDetails,
} from '@/domain/reminders/reminder';
import { newId } from '@/platform/ids';
import { createDeviceStore } from '@/stores/deviceStore';

interface RemindersState {
  reminders: Reminder[];
  /** The app cannot read whether exact alarms are allowed, so it goes by the visit to Settings. */
  sawAlarmSettings: boolean;
}

export const useRemindersStore = createDeviceStore<RemindersState>({
  name: 'reminders',
  version: 1,
  initial: { reminders: [], sawAlarmSettings: false },
});

function changeAll(change: (reminders: Reminder[]) => Reminder[]): void {
  useRemindersStore.setState(({ reminders }) => ({ reminders: change(reminders) }));
}

export const findReminder = (id: string | undefined): Reminder | undefined =>
  useRemindersStore.getState().reminders.find((reminder) => reminder.id === id);

export function putReminder(reminder: Reminder): void {
  changeAll((all) => [...all.filter(({ id }) => id !== reminder.id), reminder]);
}

export function saveReminder(petId: string, details: ReminderDetails, id: string = newId()): void {
  const progress = progressAfterEdit(findReminder(id), details, new Date());
  putReminder({ ...details, ...progress, id, petId });
}

export function updateReminder(id: string, change: Partial<Reminder>): void {
  changeAll((all) => all.map((one) => (one.id === id ? { ...one, ...change } : one)));
}

export function deleteReminder(id: string): void {
  changeAll((all) => all.filter((reminder) => reminder.id !== id));
}

export function deleteRemindersOf(petId: string): void {
  changeAll((all) => all.filter((reminder) => reminder.petId !== petId));
}
