import type { ShiftPart } from '@/domain/api/swap-endpoints';
import { membersCollection } from '@/domain/collections';
import type { Member } from '@/domain/member';
import { getRemainingPeriod, isOverlapping } from '@/domain/period';
import { links } from '@/domain/push-notification';
import { reassignShift, type Shift } from '@/domain/shift';
import { getSwapRequestsCollection, type SwapRequest } from '@/domain/swap-request';
import type { Transaction } from '../../db/transaction';
import { ApiError, createNotFoundError } from '../../http/api-error';
import { generateId } from '../../identifiers';
import { implementTask } from '../../tasks/task';
import { schedulePushNotice } from '../notifications/notices';
import { getActiveMembers, listActiveMembers } from '../teams/members';
import { scheduleReview, swapReviewTaskType } from './review-tasks';
import { assertActiveMembers } from './schedule-members';
import { listShifts, replaceShifts } from './shift-documents';
import { describePeriod, resolveShiftPart } from './shift-parts';

/** Resolves with the shifts that accepting `request` now would take over, wholly or partly. */
async function listRequestedShifts(transaction: Transaction, request: SwapRequest): Promise<Shift[]> {
  const period = getRemainingPeriod(request, transaction.now);
  const shifts = period ? await listShifts(transaction, request.teamId, period) : [];
  return shifts.filter(({ userId, tier }) => userId === request.userId && tier === request.tier);
}

async function assertNotAccepted(transaction: Transaction, request: SwapRequest): Promise<void> {
  if (request.acceptedBy === null) return;
  const { displayName } = await transaction.getRequired(membersCollection, request.acceptedBy);
  throw new ApiError(409, 'already_accepted', `${displayName} has already taken this shift`);
}

export function listOpenSwapRequests(transaction: Transaction, teamId: string): Promise<SwapRequest[]> {
  return transaction.query(getSwapRequestsCollection(teamId), (query) => query.where('status', '==', 'open'));
}

export async function getTeamSwapRequest(
  transaction: Transaction,
  teamId: string,
  requestId: string,
): Promise<SwapRequest> {
  const request = await transaction.get(getSwapRequestsCollection(teamId), requestId);
  if (!request) throw createNotFoundError('request');
  return request;
}

export async function requestSwap(
  transaction: Transaction,
  caller: Member,
  shift: Shift,
  { note, ...part }: ShiftPart & { note: string },
): Promise<SwapRequest> {
  const { teamId, userId, tier } = shift;
  if (userId !== caller.id) throw new ApiError(403, 'not_own_shift', 'You can ask for cover only for your own shifts');
  const period = resolveShiftPart(shift, part, transaction.now);
  const openRequests = await listOpenSwapRequests(transaction, teamId);
  if (openRequests.some((other) => other.userId === userId && other.tier === tier && isOverlapping(other, period))) {
    throw new ApiError(409, 'already_requested', 'You have already asked for cover for this time');
  }

  const request: SwapRequest = {
    ...period,
    id: generateId(),
    teamId,
    userId,
    tier,
    note,
    status: 'open',
    acceptedBy: null,
    createdAt: transaction.now,
  };
  transaction.create(getSwapRequestsCollection(teamId), request);
  scheduleReview(transaction, swapReviewTaskType, teamId, transaction.now);
  const teammates = (await listActiveMembers(transaction, teamId)).filter(({ id }) => id !== userId);
  schedulePushNotice(transaction, teammates, {
    title: `${caller.displayName} needs cover`,
    body: await describePeriod(transaction, teamId, period),
    link: links.duty,
  });
  return request;
}

export async function acceptSwap(transaction: Transaction, caller: Member, request: SwapRequest): Promise<SwapRequest> {
  if (request.acceptedBy === caller.id) return request;
  if (request.userId === caller.id) throw new ApiError(409, 'own_request', 'A teammate has to take this shift');
  await assertNotAccepted(transaction, request);
  const period = getRemainingPeriod(request, transaction.now);
  const shifts = request.status === 'open' ? await listRequestedShifts(transaction, request) : [];
  if (!period || shifts.length === 0) throw new ApiError(409, 'request_cancelled', 'Cover is no longer needed');

  const { teamId } = request;
  // The caller may have been removed since the request was authenticated.
  await assertActiveMembers(transaction, teamId, 'userId', [caller.id]);
  const reassignedShifts = shifts.flatMap((shift) => reassignShift(shift, period, caller.id, generateId));
  replaceShifts(transaction, teamId, shifts, reassignedShifts);
  const acceptedRequest: SwapRequest = { ...request, status: 'accepted', acceptedBy: caller.id };
  transaction.set(getSwapRequestsCollection(teamId), acceptedRequest);
  schedulePushNotice(transaction, await getActiveMembers(transaction, teamId, [request.userId]), {
    title: `${caller.displayName} covers you`,
    body: await describePeriod(transaction, teamId, period),
    link: links.duty,
  });
  return acceptedRequest;
}

export async function cancelSwap(transaction: Transaction, caller: Member, request: SwapRequest): Promise<void> {
  if (request.userId !== caller.id && caller.role !== 'manager') {
    throw new ApiError(403, 'not_own_request', 'Only the member who asked, or a manager, can withdraw this request');
  }
  await assertNotAccepted(transaction, request);
  transaction.update(getSwapRequestsCollection(request.teamId), request.id, { status: 'cancelled' });
}

/** Cancels the requests that have nothing left to take over, and runs again when the next one ends. */
export const swapReviewTaskHandler = implementTask(swapReviewTaskType, async ({ transaction, payload: { teamId } }) => {
  const endTimesMs: number[] = [];
  for (const request of await listOpenSwapRequests(transaction, teamId)) {
    if ((await listRequestedShifts(transaction, request)).length > 0) endTimesMs.push(request.end.getTime());
    else transaction.update(getSwapRequestsCollection(teamId), request.id, { status: 'cancelled' });
  }
  if (endTimesMs.length > 0) scheduleReview(transaction, swapReviewTaskType, teamId, new Date(Math.min(...endTimesMs)));
});
