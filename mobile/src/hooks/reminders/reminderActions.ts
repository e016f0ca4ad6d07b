import {
  ticked,
  unticked,
  type AgendaItem,
  type Reminder,
  type ReminderDetails,
} from '@/domain/reminders/reminder';
import { i18n } from '@/i18n/setup';
import { confirmByTouch } from '@/platform/haptics';
import { askForNotifications } from '@/platform/notifications/permission';
import { showToast } from '@/platform/toast';
import {
  deleteReminder,
  putReminder,
  saveReminder,
  updateReminder,
} from '@/stores/private/reminders';

function offerUndo(message: string, undo: () => void): void {
  showToast({ message, action: { label: i18n.t('common.undo'), onPress: undo } });
}

/** Saves first, so that the reminder is kept whatever the user says to notifications. */
export async function saveAndAsk(
  petId: string,
  details: ReminderDetails,
  id?: string,
): Promise<void> {
  saveReminder(petId, details, id);
  showToast(
    (await askForNotifications()) === 'granted'
      ? { message: i18n.t('reminders.saved') }
      : { message: i18n.t('reminders.savedSilent'), tone: 'missing' },
  );
}

export function toggleTick({ reminder: { id, title }, standing, dueAt }: AgendaItem): void {
  const untick = (): void => updateReminder(id, unticked(dueAt));
  if (standing === 'done') return untick();
  updateReminder(id, ticked(dueAt, new Date()));
  confirmByTouch();
  offerUndo(i18n.t('reminders.ticked', { title }), untick);
}

export function deleteWithUndo(reminder: Reminder): void {
  deleteReminder(reminder.id);
  offerUndo(i18n.t('reminders.deleted'), () => putReminder(reminder));
}
