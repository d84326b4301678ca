import * as Notifications from 'expo-notifications';
import { ALERT_CATEGORY_ID, pushDataSchema } from '@/domain/push-channels';
import type { PushNotification } from '@/domain/push-notification';
import type { PushResponse } from '@/lib/services/push-service';

const ACKNOWLEDGE_ACTION_ID = 'acknowledge';

/** Returns null for a notification in another format, such as Android's own group summary. */
export function parseNotification({ request: { content } }: Notifications.Notification): PushNotification | null {
  const { data } = pushDataSchema.safeParse(content.data);
  return data ? { ...data, title: content.title ?? '', body: content.body ?? '' } : null;
}

export function parseResponse(response: Notifications.NotificationResponse): PushResponse | null {
  const notification = parseNotification(response.notification);
  const action = response.actionIdentifier === ACKNOWLEDGE_ACTION_ID ? 'acknowledge' : 'open';
  return notification && { action, notification };
}

/** Without a handler the system drops notifications that arrive in the foreground. */
export function presentInForeground(): void {
  Notifications.setNotificationHandler({
    handleNotification: async (notification) => {
      const isChat = parseNotification(notification)?.kind === 'chat';
      return { shouldShowBanner: !isChat, shouldShowList: !isChat, shouldPlaySound: !isChat, shouldSetBadge: false };
    },
  });
}

/** The button opens the app, because a terminated app runs no JavaScript for a background action. */
export async function setAlertCategory(): Promise<void> {
  await Notifications.setNotificationCategoryAsync(ALERT_CATEGORY_ID, [
    { identifier: ACKNOWLEDGE_ACTION_ID, buttonTitle: 'Acknowledge', options: { opensAppToForeground: true } },
  ]);
}
