import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export function confirmByTouch(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(console.warn);
}

export function tickByTouch(): void {
  selectionAsync().catch(console.warn);
}
