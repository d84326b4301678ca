import { ALERT_CATEGORY_ID, getChannelId, getSoundFileName, toPushData } from '@/domain/push-channels';
import type { PushNotification } from '@/domain/push-notification';
import { truncateText } from '@/domain/text';
import type { PushMessage } from './senders';

const GORUSH_PLATFORM = { ios: 1, android: 2 };
const MAX_APNS_COLLAPSE_ID_LENGTH = 64;

// APNs and FCM accept 4,096 bytes. The remainder holds the keys and three ids of up to 128 characters.
const MAX_TITLE_BYTES = 800;
const MAX_BODY_BYTES = 2400;

/** gorush serialises with Go's encoding/json, which writes each of these as a six-byte escape. */
const GO_ESCAPED_CHARACTER = /[<>&\u2028\u2029]/;

function getEncodedByteCount(character: string): number {
  return GO_ESCAPED_CHARACTER.test(character) ? 6 : Buffer.byteLength(JSON.stringify(character).slice(1, -1));
}

function truncateToBytes(text: string, maxBytes: number): string {
  let byteCount = 0;
  let characterCount = 0;
  for (const character of text) {
    byteCount += getEncodedByteCount(character);
    if (byteCount > maxBytes) break;
    characterCount += 1;
  }
  return truncateText(text, characterCount);
}

/** Notifications with one key replace each other, so a repeat rings again without adding a row. */
function getReplacementKey({ kind, alertId }: PushNotification): string | undefined {
  if (kind === 'summary') return 'summary';
  return kind === 'alert' && alertId ? alertId : undefined;
}

function getCategoryId({ kind }: PushNotification): string | undefined {
  return kind === 'alert' ? ALERT_CATEGORY_ID : undefined;
}

/**
 * A top-level `title`, `message` or `sound` would make gorush send a notification message, which Android shows
 * without the action buttons. The keys of `data` are those that expo-notifications reads.
 */
function buildAndroidFields(notification: PushNotification) {
  return {
    data: {
      title: notification.title,
      message: notification.body,
      body: JSON.stringify(toPushData(notification)),
      channelId: getChannelId(notification),
      categoryId: getCategoryId(notification),
      tag: getReplacementKey(notification),
    },
  };
}

function buildIosSoundFields({ kind, severity, sound }: PushNotification, allowsCriticalAlerts: boolean) {
  if (kind === 'chat') return { interruption_level: 'active' };
  if (!severity || !sound) return { interruption_level: 'active', sound: 'default' };
  const name = getSoundFileName(sound);
  if (severity === 'critical' && allowsCriticalAlerts) {
    return { interruption_level: 'critical', sound: { critical: 1, name, volume: 1 } };
  }
  return { interruption_level: severity === 'info' ? 'active' : 'time-sensitive', sound: name };
}

function buildIosFields({ device, notification }: PushMessage, iosBundleId: string) {
  return {
    topic: iosBundleId,
    push_type: 'alert',
    title: notification.title,
    message: notification.body,
    category: getCategoryId(notification),
    collapse_id: getReplacementKey(notification)?.slice(0, MAX_APNS_COLLAPSE_ID_LENGTH),
    ...buildIosSoundFields(notification, device.allowsCriticalAlerts),
    // expo-notifications passes only the top-level `body` key to the app.
    data: { body: toPushData(notification) },
  };
}

/** Returns one element of the `notifications` array of gorush's `POST /api/push`. */
export function buildGorushNotification(message: PushMessage, iosBundleId: string) {
  const { platform, pushToken } = message.device;
  const notification = {
    ...message.notification,
    title: truncateToBytes(message.notification.title, MAX_TITLE_BYTES),
    body: truncateToBytes(message.notification.body, MAX_BODY_BYTES),
  };
  return {
    tokens: [pushToken],
    platform: GORUSH_PLATFORM[platform],
    priority: 'high',
    ...(platform === 'ios'
      ? buildIosFields({ ...message, notification }, iosBundleId)
      : buildAndroidFields(notification)),
  };
}
