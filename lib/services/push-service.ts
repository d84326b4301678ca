import type { PushNotification } from '@/domain/push-notification';

export type Unsubscribe = () => void;

/** What the system currently lets this app do. */
export interface PushReadiness {
  permission: 'granted' | 'denied' | 'undetermined';
  allowsSound: boolean;
  /** iOS: critical alerts are entitled and granted. Android: the critical channels bypass Do Not Disturb. */
  allowsCriticalAlerts: boolean;
}

/** A tap on a notification, or on its Acknowledge button. */
export interface PushResponse {
  action: 'open' | 'acknowledge';
  notification: PushNotification;
}

export interface PushService {
  /** Asks for permission if necessary. Resolves to the device token, or to null when notifications are denied. */
  register(): Promise<string | null>;
  /** Invalidates the device token and removes every displayed notification. */
  unregister(): Promise<void>;
  getReadiness(): Promise<PushReadiness>;
  onTokenChange(listener: (token: string) => void): Unsubscribe;
  /** Reports notifications that arrive while the app is in the foreground. */
  onReceive(listener: (notification: PushNotification) => void): Unsubscribe;
  onOpen(listener: (response: PushResponse) => void): Unsubscribe;
  /** Returns, once, the response that arrived before any `onOpen` listener, such as the one that launched the app. */
  takeLaunchResponse(): PushResponse | null;
  clearAlertNotifications(alertId: string): Promise<void>;
}
