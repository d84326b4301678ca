import type { PushNotification } from '@/domain/push-notification';
import type { MessageSubject, Senders, SendResult } from '@/functions/src/adapters/senders';

/** `to` is the push token, phone number or mail address. `payload` is what the device would receive. */
export type RecordedSend = MessageSubject & { to: string } & (
    | { channel: 'push'; payload: PushNotification }
    | { channel: 'sms' | 'voice'; payload: { text: string } }
    | { channel: 'mail'; payload: { subject: string; text: string } }
  );

/** Returns senders that contact no gateway, and pass each message to `recordSend`. */
export function createRecordingSenders(recordSend: (send: RecordedSend) => Promise<SendResult>): Senders {
  return {
    push: {
      isConfigured: true,
      send: ({ device, notification, ...subject }) =>
        recordSend({ ...subject, channel: 'push', to: device.pushToken, payload: notification }),
    },
    sms: {
      isConfigured: true,
      send: ({ text, ...envelope }) => recordSend({ ...envelope, channel: 'sms', payload: { text } }),
    },
    voice: {
      isConfigured: true,
      send: ({ text, ...envelope }) => recordSend({ ...envelope, channel: 'voice', payload: { text } }),
    },
    mail: {
      isConfigured: true,
      send: ({ subject, text, ...envelope }) =>
        recordSend({ ...envelope, channel: 'mail', payload: { subject, text } }),
    },
  };
}
