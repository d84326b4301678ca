import * as Notifications from 'expo-notifications';
import type { PushNotification } from '@/domain/push-notification';
import { parseNotification } from './notification-presentation';

export async function listDisplayedNotifications(): Promise<PushNotification[]> {
  const notifications = await Notifications.getPresentedNotificationsAsync();
  return notifications.flatMap((notification) => parseNotification(notification) ?? []);
}

export async function dismissNotifications(isMatch: (notification: PushNotification) => boolean): Promise<void> {
  for (const notification of await Notifications.getPresentedNotificationsAsync()) {
    const parsedNotification = parseNotification(notification);
    if (parsedNotification && isMatch(parsedNotification)) {
      await Notifications.dismissNotificationAsync(notification.request.identifier);
    }
  }
}
