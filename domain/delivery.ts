import { z } from 'zod';
import { channelSchema } from './channel';
import { dateTimeSchema } from './primitives';

export const deliveryReasonSchema = z.enum([
  'created',
  'escalation',
  'repeat',
  'severity_raised',
  'assignment',
  'reminder',
  /** Tells managers that the last repeat has passed. */
  'exhausted',
]);
export type DeliveryReason = z.infer<typeof deliveryReasonSchema>;

/** Failures that a sender reports. */
const SEND_FAILURES = ['gateway_timeout', 'gateway_error', 'rejected', 'invalid_recipient', 'not_configured'] as const;
export type SendFailure = (typeof SEND_FAILURES)[number];

export const deliveryFailureSchema = z.enum([
  ...SEND_FAILURES,
  'no_device',
  'notifications_denied',
  'no_phone_number',
  'channel_disabled',
  'not_in_plan',
]);
export type DeliveryFailure = z.infer<typeof deliveryFailureSchema>;

export function isTemporaryFailure(failure: DeliveryFailure): boolean {
  return failure === 'gateway_timeout' || failure === 'gateway_error';
}

/** One notification of one alert to one member, on one channel and device. */
export const deliverySchema = z.object({
  id: z.string(),
  alertId: z.string(),
  userId: z.string(),
  channel: channelSchema,
  /** See `getDeviceTag`. Null for a text or a call. */
  deviceTag: z.string().nullable(),
  reason: deliveryReasonSchema,
  /** `sent` means that the gateway accepted it. `cancelled` means that the alert was handled before a retry. */
  status: z.enum(['pending', 'sent', 'failed', 'summarized', 'cancelled']),
  failure: deliveryFailureSchema.nullable(),
  attemptCount: z.int(),
  createdAt: dateTimeSchema,
  expiresAt: dateTimeSchema,
});
export type Delivery = z.infer<typeof deliverySchema>;
