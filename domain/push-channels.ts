import type { z } from 'zod';
import { type PushNotification, pushNotificationSchema } from './push-notification';
import type { Severity } from './severity';
import type { Sound } from './sound';

/** The Android channel of notices. It has the system's default sound. */
export const NOTICE_CHANNEL_ID = 'notices';

/** The Android channel of chat messages. It has no sound. */
export const CHAT_CHANNEL_ID = 'chat';

/** The notification category that offers Acknowledge. expo-notifications forbids `:` and `-` in it. */
export const ALERT_CATEGORY_ID = 'alert';

/** An Android channel's sound is immutable, so each pair of severity and sound has its own channel. */
export function getAlertChannelId(severity: Severity, sound: Sound): string {
  return `alerts-${severity}-${sound}`;
}

export function getChannelId({ kind, severity, sound }: PushData): string {
  if (kind === 'chat') return CHAT_CHANNEL_ID;
  return severity && sound ? getAlertChannelId(severity, sound) : NOTICE_CHANNEL_ID;
}

export function getSoundFileName(sound: Sound): string {
  return `${sound}.wav`;
}

/** What expo-notifications delivers as `content.data`. The title and body are in `content` itself. */
export const pushDataSchema = pushNotificationSchema.omit({ title: true, body: true });
export type PushData = z.infer<typeof pushDataSchema>;

export function toPushData({ kind, severity, sound, alertId, link }: PushNotification): PushData {
  return { kind, severity, sound, alertId, link };
}
