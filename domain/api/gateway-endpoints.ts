import { z } from 'zod';
import { defineEndpoint } from './endpoint';

const replyResultSchema = z.object({
  /** Only `acknowledged` and `closed` changed the alert. */
  outcome: z.enum(['acknowledged', 'closed', 'already_handled', 'no_matching_alert', 'no_command']),
  /** A sentence that the gateway can send or read to the member. */
  message: z.string(),
});
export type ReplyResult = z.infer<typeof replyResultSchema>;

/** Every outcome has status 200, since a gateway retries any other. */
const gatewayCallback = {
  method: 'POST',
  access: 'public',
  requestContentType: 'application/json',
  status: 200,
  response: replyResultSchema,
} as const;

export const smsCallbackEndpoint = defineEndpoint({
  ...gatewayCallback,
  path: '/gateways/sms',
  summary: "Report a member's text reply (`from`, `text`); needs the gateway callback secret",
});

export const voiceCallbackEndpoint = defineEndpoint({
  ...gatewayCallback,
  path: '/gateways/voice',
  summary: 'Report a key press in a call (`reference`, `digits`); needs the gateway callback secret',
});
