import type { Logger } from '../context';
import { type BodyFormat, getBodyFormat, renderBodyTemplate } from './body-template';
import { postToGateway } from './gateway-request';
import { formatMessageReference } from './message-reference';
import type { PhoneMessage, Sender } from './senders';

export interface PhoneGatewayConfig {
  url: string;
  headers: Record<string, string>;
  bodyTemplate: string;
  timeoutMs?: number;
}

const CONTENT_TYPES: Record<BodyFormat, string> = {
  json: 'application/json',
  form: 'application/x-www-form-urlencoded',
};

/** Sends a text message or starts a call. Any 2xx response means that the gateway accepted it. */
export function createHttpPhoneSender(
  channel: 'sms' | 'voice',
  { bodyTemplate, ...gateway }: PhoneGatewayConfig,
  logger: Logger,
): Sender<PhoneMessage> {
  const contentType = CONTENT_TYPES[getBodyFormat(bodyTemplate)];
  return {
    isConfigured: true,
    async send(message) {
      const body = renderBodyTemplate(bodyTemplate, { ...message, reference: formatMessageReference(message) });
      const response = await postToGateway(channel, { ...gateway, contentType, body }, logger);
      return response.status === 'failed' ? response : { status: 'sent' };
    },
  };
}
