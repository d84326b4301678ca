import { getPlanEndpoint, receiveBillingEventEndpoint } from '@/domain/api/billing-endpoints';
import { teamsCollection } from '@/domain/collections';
import { parseJson } from '../adapters/parse-json';
import { runTransaction } from '../db/run-transaction';
import { parseInput } from '../http/api-error';
import { readBody } from '../http/request-body';
import { implementRawRoute, implementRoute } from '../http/route';
import { applyBillingEvent, assertValidSignature } from '../services/billing/billing-events';

const MAX_EVENT_BYTES = 64 * 1024;

export const billingRoutes = [
  implementRoute(getPlanEndpoint, async ({ transaction, caller }) => {
    const { id, plan } = await transaction.getRequired(teamsCollection, caller.teamId);
    return { teamId: id, plan };
  }),

  implementRawRoute(receiveBillingEventEndpoint, async ({ context, request, response }) => {
    const body = await readBody(request, MAX_EVENT_BYTES);
    const timestamp = request.get('billing-timestamp') ?? '';
    assertValidSignature(context, { timestamp, signature: request.get('billing-signature') ?? '', body });
    const event = parseInput(receiveBillingEventEndpoint.body, parseJson(new TextDecoder().decode(body)));
    response.json({ outcome: await runTransaction(context, (transaction) => applyBillingEvent(transaction, event)) });
  }),
];
