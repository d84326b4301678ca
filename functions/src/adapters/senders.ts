import type { SendFailure } from '@/domain/delivery';
import type { Device } from '@/domain/device';
import type { PushNotification } from '@/domain/push-notification';

export type SendResult = { status: 'sent' } | { status: 'failed'; failure: SendFailure };

/** Who a message is for. `alertId` is null for a message about no single alert. */
export interface MessageSubject {
  teamId: string;
  userId: string;
  alertId: string | null;
}

export interface PushMessage extends MessageSubject {
  device: Pick<Device, 'id' | 'platform' | 'allowsCriticalAlerts'> & { pushToken: string };
  notification: PushNotification;
}

/** A text message, or the words of a call. `to` is in E.164. */
export interface PhoneMessage extends MessageSubject {
  to: string;
  text: string;
}

export interface MailMessage extends MessageSubject {
  to: string;
  subject: string;
  text: string;
}

/** `send` resolves within the adapter's timeout, and reports every gateway failure as a result. */
export interface Sender<Message> {
  isConfigured: boolean;
  send(message: Message): Promise<SendResult>;
}

export type PushSender = Sender<PushMessage>;
type SmsSender = Sender<PhoneMessage>;
type VoiceSender = Sender<PhoneMessage>;
export type MailSender = Sender<MailMessage>;

export interface Senders {
  push: PushSender;
  sms: SmsSender;
  voice: VoiceSender;
  mail: MailSender;
}
