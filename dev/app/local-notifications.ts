import * as Notifications from 'expo-notifications';
import { ALERT_CATEGORY_ID, toPushData } from '@/domain/push-channels';
import type { PushNotification } from '@/domain/push-notification';
import { dismissNotifications } from '@/lib/push/displayed-notifications';
import { parseResponse, presentInForeground, setAlertCategory } from '@/lib/push/notification-presentation';
import type { FakePushService } from './FakePushService';

/** Uses the default sound and channel, because Expo Go bundles no custom sounds. */
function showNotification(notification: PushNotification): Promise<string> {
  const { title, body, kind, alertId } = notification;
  const alertContent = kind === 'alert' && { categoryIdentifier: ALERT_CATEGORY_ID };
  return Notifications.scheduleNotificationAsync({
    identifier: [kind, alertId].join('-'),
    content: { title, body, data: toPushData(notification), sound: true, ...alertContent },
    trigger: null,
  });
}

/** Mirrors `push` in the phone's notification centre, and reports taps and Acknowledge back to it. */
export function showLocalNotifications(push: FakePushService): void {
  presentInForeground();
  void Notifications.requestPermissionsAsync().then(setAlertCategory);
  push.onReceive((notification) => void showNotification(notification));
  push.onDismiss((isMatch) => void dismissNotifications(isMatch));
  Notifications.addNotificationResponseReceivedListener((response) => {
    const parsedResponse = parseResponse(response);
    if (parsedResponse) push.respond(parsedResponse);
  });
}
