import { addMinutes } from 'date-fns/addMinutes';
import { z } from 'zod';
import type { Transaction } from '../../db/transaction';
import { defineTaskType, scheduleTask, type TaskType } from '../../tasks/task';

/** Lets a manager finish a series of edits before being notified of the gaps between them. */
const GAP_REVIEW_DELAY_MINUTES = 10;

const teamPayloadSchema = z.object({ teamId: z.string() });

export const reminderReviewTaskType = defineTaskType('shiftReminders', teamPayloadSchema);
export const gapReviewTaskType = defineTaskType('gapNotices', teamPayloadSchema);
export const swapReviewTaskType = defineTaskType('swapExpiry', teamPayloadSchema);

/** A team has at most one task of each type, however many shifts it has. */
export function scheduleReview(
  transaction: Transaction,
  type: TaskType<{ teamId: string }>,
  teamId: string,
  dueAt: Date,
): void {
  scheduleTask(transaction, type, { key: teamId, dueAt, payload: { teamId } });
}

/** The reviews are tasks because a query does not see the writes of its own transaction. */
export function scheduleReviews(transaction: Transaction, teamId: string): void {
  scheduleReview(transaction, reminderReviewTaskType, teamId, transaction.now);
  scheduleReview(transaction, swapReviewTaskType, teamId, transaction.now);
  scheduleReview(transaction, gapReviewTaskType, teamId, addMinutes(transaction.now, GAP_REVIEW_DELAY_MINUTES));
}
