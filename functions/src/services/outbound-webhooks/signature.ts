import { createHmac, randomBytes } from 'node:crypto';
import { getUnixTime } from 'date-fns/getUnixTime';

const SECRET_PREFIX = 'whsec_';

export function generateSigningSecret(): string {
  return SECRET_PREFIX + randomBytes(32).toString('base64');
}

/** Returns the headers of the Standard Webhooks format (standardwebhooks.com). */
export function signEvent(secret: string, { eventId, body }: { eventId: string; body: string }, now: Date) {
  const key = Buffer.from(secret.slice(SECRET_PREFIX.length), 'base64');
  const timestamp = String(getUnixTime(now));
  const signature = createHmac('sha256', key).update(`${eventId}.${timestamp}.${body}`).digest('base64');
  return { 'webhook-id': eventId, 'webhook-timestamp': timestamp, 'webhook-signature': `v1,${signature}` };
}
