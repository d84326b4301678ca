import type { Member } from '@/domain/member';
import type { PushNotification } from '@/domain/push-notification';
import type { Severity } from '@/domain/severity';

export type Unsubscribe = () => void;

/** What the system currently lets this app do. */
export interface PushReadiness {
  /** `undetermined` while the system would still show its prompt. */
  permission: 'granted' | 'denied' | 'undetermined';
  /** The severities whose notifications the system presents without sound, or not at all. */
  mutedSeverities: Severity[];
  /** Whether critical alerts pass Do Not Disturb. `unavailable`: an iOS build without the entitlement. */
  criticalAlerts: 'allowed' | 'denied' | 'unavailable';
}

/** A page of the system's settings. On iOS each one is the app's own page. */
export type SystemSetting = 'notifications' | 'criticalAlerts' | 'volume' | 'battery';

/** A tap on a notification, or on its Acknowledge button. */
export interface PushResponse {
  action: 'open' | 'acknowledge';
  notification: PushNotification;
}

export interface PushService {
  /** Shows the system's prompt. No other method prompts for the notification permission. */
  requestPermission(): Promise<void>;
  /** Resolves to the device token, or to null while notifications are not permitted. */
  register(): Promise<string | null>;
  /** Invalidates the device token and removes every displayed notification. */
  unregister(): Promise<void>;
  /** Android's settings are per channel, and `soundBySeverity` selects the channels in use. */
  getReadiness(soundBySeverity: Member['soundBySeverity']): Promise<PushReadiness>;
  openSettings(setting: SystemSetting): Promise<void>;
  /** Reports a token that differs from the last one that `register` returned. */
  onTokenChange(listener: () => void): Unsubscribe;
  /** Reports notifications that arrive while the app is in the foreground. */
  onReceive(listener: (notification: PushNotification) => void): Unsubscribe;
  /** Reports each response once, starting with one that arrived without a listener, such as at a cold start. */
  onOpen(listener: (response: PushResponse) => void): Unsubscribe;
  listDisplayedNotifications(): Promise<PushNotification[]>;
  dismissNotifications(isMatch: (notification: PushNotification) => boolean): Promise<void>;
}
