import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function confirmByTouch(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(console.warn);
}
