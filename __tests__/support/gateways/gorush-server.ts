import { z } from 'zod';
import { startHttpGateway } from './http-gateway';

const MAX_PAYLOAD_BYTES = 4096;
const IOS_PLATFORM = 1;

/** The fields of gorush's `PushNotification`. The schema is strict, since gorush ignores a misspelt field silently. */
const notificationSchema = z.strictObject({
  tokens: z.tuple([z.string()]),
  platform: z.literal([1, 2]),
  priority: z.enum(['normal', 'high']).optional(),
  title: z.string().optional(),
  message: z.string().optional(),
  sound: z.union([z.string(), z.object({ critical: z.int(), name: z.string(), volume: z.number() })]).optional(),
  data: z.record(z.string(), z.unknown()).optional(),
  topic: z.string().optional(),
  push_type: z.string().optional(),
  category: z.string().optional(),
  collapse_id: z.string().max(64).optional(),
  interruption_level: z.enum(['passive', 'active', 'time-sensitive', 'critical']).optional(),
});
type GorushNotification = z.infer<typeof notificationSchema>;

const requestSchema = z.object({ notifications: z.tuple([notificationSchema]) });

/** What gorush passes to APNs or FCM. */
export interface ProviderMessage {
  token: string;
  options: Record<string, unknown>;
  payload: Record<string, unknown>;
}

/** Follows `GetIOSNotification` and `GetAndroidNotification` in gorush's `notify` package. */
function toProviderMessage({ tokens: [token], title, message, sound, data, ...fields }: GorushNotification) {
  const { platform, priority, topic, push_type: pushType, collapse_id: collapseId, category } = fields;
  if (platform === IOS_PLATFORM) {
    const aps = { alert: { title, body: message }, sound, category, 'interruption-level': fields.interruption_level };
    return { token, options: { priority, topic, pushType, collapseId }, payload: { aps, ...data } };
  }
  const notification = title || message || sound ? { title, body: message, sound } : undefined;
  return { token, options: { priority }, payload: { notification, data } };
}

/** Go's encoding/json escapes HTML characters. */
function getPayloadByteCount({ payload }: ProviderMessage): number {
  return Buffer.byteLength(JSON.stringify(payload).replace(/[<>&\u2028\u2029]/g, '\\u0000'));
}

/** Answers as gorush does with `core.sync: true`. `errorByToken` holds the provider's error for a token. */
export async function startGorushServer() {
  const messages: ProviderMessage[] = [];
  const errorByToken = new Map<string, string>();
  const gateway = await startHttpGateway(({ method, path, body }) => {
    if (method !== 'POST' || path !== '/api/push') return { status: 404 };
    const { data: request } = requestSchema.safeParse(JSON.parse(body));
    if (!request) return { status: 400, body: JSON.stringify({ code: 400, message: 'Missing notifications field.' }) };

    const message = toProviderMessage(request.notifications[0]);
    const error =
      getPayloadByteCount(message) > MAX_PAYLOAD_BYTES ? 'PayloadTooLarge' : errorByToken.get(message.token);
    if (!error) messages.push(message);
    const logs = error ? [{ type: 'failed-push', token: message.token, message: '', error }] : [];
    return { status: 200, body: JSON.stringify({ success: 'ok', counts: 1, logs }) };
  });
  return { ...gateway, url: `${gateway.url}/api/push`, messages, errorByToken };
}

export type GorushServer = Awaited<ReturnType<typeof startGorushServer>>;
