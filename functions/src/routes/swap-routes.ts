import {
  acceptSwapEndpoint,
  cancelSwapEndpoint,
  listSwapRequestsEndpoint,
  overrideShiftEndpoint,
  requestSwapEndpoint,
} from '@/domain/api/swap-endpoints';
import { getSwapRequestsCollection } from '@/domain/swap-request';
import { listPage } from '../db/list-page';
import { implementRoute } from '../http/route';
import { overrideShift } from '../services/duty/override-shift';
import { beginScheduleChange } from '../services/duty/schedule-revision';
import { getTeamShift } from '../services/duty/shift-documents';
import { acceptSwap, cancelSwap, getTeamSwapRequest, requestSwap } from '../services/duty/swaps';

export const swapRoutes = [
  implementRoute(listSwapRequestsEndpoint, ({ context, caller, query }) =>
    listPage(context.db, getSwapRequestsCollection(caller.teamId), query, (requests) =>
      requests.where('status', '==', 'open'),
    ),
  ),

  implementRoute(requestSwapEndpoint, async ({ transaction, caller, body }) => {
    await beginScheduleChange(transaction, caller.teamId);
    return requestSwap(transaction, caller, await getTeamShift(transaction, caller.teamId, body.shiftId), body);
  }),

  implementRoute(acceptSwapEndpoint, async ({ transaction, caller, params }) => {
    await beginScheduleChange(transaction, caller.teamId);
    return acceptSwap(transaction, caller, await getTeamSwapRequest(transaction, caller.teamId, params.requestId));
  }),

  implementRoute(cancelSwapEndpoint, async ({ transaction, caller, params }) =>
    cancelSwap(transaction, caller, await getTeamSwapRequest(transaction, caller.teamId, params.requestId)),
  ),

  implementRoute(overrideShiftEndpoint, async ({ transaction, caller, params, body }) => {
    await beginScheduleChange(transaction, caller.teamId);
    return overrideShift(transaction, caller, await getTeamShift(transaction, caller.teamId, params.shiftId), body);
  }),
];
