import { getPingEndpoint, postPingEndpoint } from '@/domain/api/source-endpoints';
import { runTransaction } from '../db/run-transaction';
import { implementRawRoute } from '../http/route';
import { createInvalidTokenError } from '../services/inbound/source-request';
import { recordPing } from '../services/sources/heartbeats';
import { findSourceByToken } from '../services/sources/source-credentials';

// These are raw routes, so that a sender with a constant Idempotency-Key in its settings loses no ping.
export const pingRoutes = [postPingEndpoint, getPingEndpoint].map((endpoint) =>
  implementRawRoute(endpoint, async ({ context, params, response }) => {
    const isHeartbeatEnabled = await runTransaction(context, async (transaction) => {
      // The token of a mail source is accepted too: whoever knows it can already reset the heartbeat with a mail.
      const match = await findSourceByToken(transaction, params.token);
      if (!match) throw createInvalidTokenError();
      await recordPing(transaction, match.source);
      return match.source.heartbeat !== null;
    });
    response.json({ isHeartbeatEnabled });
  }),
);
