import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { setAllChannels } from '@/lib/push/android-channels';
import { dismissNotifications, listDisplayedNotifications } from '@/lib/push/displayed-notifications';
import {
  parseNotification,
  parseResponse,
  presentInForeground,
  setAlertCategory,
} from '@/lib/push/notification-presentation';
import { getAndroidReadiness, getIosReadiness, toPermission } from '@/lib/push/system-readiness';
import { openAndroidSettings } from '@/lib/push/system-settings';
import type { PushService } from './push-service';

/** An alert's repeats share its `identifier`, so the key includes the notification's date. */
function getResponseKey({ actionIdentifier, notification }: Notifications.NotificationResponse): string {
  return [notification.request.identifier, notification.date, actionIdentifier].join('/');
}

async function requestPermission(): Promise<void> {
  await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true, allowCriticalAlerts: true },
  });
}

export function createExpoPushService(): PushService {
  const isAndroid = Platform.OS === 'android';
  let lastToken: string | null = null;
  let lastResponseKey: string | null = null;
  presentInForeground();

  return {
    requestPermission,
    listDisplayedNotifications,
    dismissNotifications,
    getReadiness: isAndroid ? getAndroidReadiness : getIosReadiness,

    async register() {
      if (toPermission(await Notifications.getPermissionsAsync()) !== 'granted') return null;
      // The server can push as soon as it has the token, so the channels and the category exist first.
      await Promise.all([setAlertCategory(), isAndroid && setAllChannels()]);
      lastToken = String((await Notifications.getDevicePushTokenAsync()).data);
      return lastToken;
    },

    async unregister() {
      lastToken = null;
      await Promise.all([
        Notifications.dismissAllNotificationsAsync(),
        Notifications.unregisterForNotificationsAsync(),
      ]);
    },

    async openSettings(setting) {
      if (isAndroid) return openAndroidSettings(setting);
      // After an update that adds the entitlement, iOS lists the switch only once the app has requested it.
      if (setting === 'criticalAlerts') await requestPermission();
      await Linking.openSettings();
    },

    onTokenChange(listener) {
      // Both platforms also emit this event after every `getDevicePushTokenAsync`, with an unchanged token.
      const subscription = Notifications.addPushTokenListener(({ data }) => {
        if (data === lastToken) return;
        lastToken = String(data);
        listener();
      });
      return () => subscription.remove();
    },

    onReceive(listener) {
      const subscription = Notifications.addNotificationReceivedListener((notification) => {
        const parsedNotification = parseNotification(notification);
        if (parsedNotification) listener(parsedNotification);
      });
      return () => subscription.remove();
    },

    onOpen(listener) {
      // A response can be both the stored one and an event that is still in flight.
      function reportOnce(response: Notifications.NotificationResponse | null) {
        if (!response || getResponseKey(response) === lastResponseKey) return;
        lastResponseKey = getResponseKey(response);
        Notifications.clearLastNotificationResponse();
        const parsedResponse = parseResponse(response);
        if (parsedResponse) listener(parsedResponse);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(reportOnce);
      reportOnce(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
