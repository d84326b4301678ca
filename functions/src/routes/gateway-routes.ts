import { type ReplyResult, smsCallbackEndpoint, voiceCallbackEndpoint } from '@/domain/api/gateway-endpoints';
import { runTransaction } from '../db/run-transaction';
import type { Transaction } from '../db/transaction';
import { implementRawRoute, type Route } from '../http/route';
import { applyKeyPress, applyTextReply } from '../services/replies/apply-reply';
import {
  assertCallbackSecret,
  type CallbackFields,
  getRequiredField,
  readCallbackFields,
} from '../services/replies/callback-request';

function implementCallback(
  endpoint: typeof smsCallbackEndpoint | typeof voiceCallbackEndpoint,
  applyReply: (transaction: Transaction, fields: CallbackFields) => Promise<ReplyResult>,
): Route {
  return implementRawRoute(endpoint, async ({ context, request, response }) => {
    assertCallbackSecret(request, context.config.gatewayCallbackSecret);
    const fields = await readCallbackFields(request);
    const result = await runTransaction(context, (transaction) => applyReply(transaction, fields));
    context.logger.info('gateway callback handled', { path: endpoint.path, outcome: result.outcome });
    response.json(result);
  });
}

export const gatewayRoutes = [
  implementCallback(smsCallbackEndpoint, (transaction, fields) =>
    applyTextReply(transaction, getRequiredField(fields, 'from'), getRequiredField(fields, 'text')),
  ),
  implementCallback(voiceCallbackEndpoint, (transaction, fields) =>
    applyKeyPress(transaction, getRequiredField(fields, 'reference'), fields.digits ?? ''),
  ),
];
