import { type Endpoint, errorResponseSchema, formatEndpointPath } from '@/domain/api/endpoint';
import { UNKNOWN_RECIPIENT_CODE } from '@/domain/api/mail-endpoints';
import { REFUSAL_MESSAGES } from '@/domain/inbound-limits';
import { SECOND_MS } from '@/domain/primitives';
import type { RelayConfig } from './relay-config';

export const API_TIMEOUT_MS = 90 * SECOND_MS;

export type MailApiResult = { status: 'accepted' | 'unknown_recipient' } | { status: 'refused'; message: string };

/**
 * Rejects on any response that is not the API's own verdict on the mail. A wrong URL or secret therefore becomes a
 * temporary SMTP failure, and the sender keeps the mail.
 */
export async function callMailApi(
  config: RelayConfig,
  endpoint: Endpoint,
  address: string,
  message?: Buffer<ArrayBuffer>,
): Promise<MailApiResult> {
  const response = await fetch(config.API_URL + formatEndpointPath(endpoint, { address }), {
    method: endpoint.method,
    headers: {
      authorization: `Bearer ${config.MAIL_RELAY_SECRET}`,
      ...(endpoint.requestContentType && { 'content-type': endpoint.requestContentType }),
    },
    body: message,
    redirect: 'error',
    signal: AbortSignal.timeout(API_TIMEOUT_MS),
  });
  const body: unknown = await response.json().catch(() => undefined);
  const isExpectedBody = endpoint.response?.safeParse(body).success ?? true;
  if (response.status === endpoint.status && isExpectedBody) return { status: 'accepted' };

  const error = errorResponseSchema.safeParse(body).data?.error;
  if (error?.code === UNKNOWN_RECIPIENT_CODE) return { status: 'unknown_recipient' };
  if (error && error.code in REFUSAL_MESSAGES) return { status: 'refused', message: error.message };
  throw new Error(`${endpoint.method} ${endpoint.path} returned status=${response.status}, code=${error?.code}`);
}
