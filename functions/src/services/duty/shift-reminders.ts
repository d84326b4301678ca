import { getShiftsCollection } from '@/domain/collections';
import { HOUR_MS } from '@/domain/primitives';
import { links } from '@/domain/push-notification';
import type { Shift } from '@/domain/shift';
import { formatZoneName, formatZonePeriod, formatZoneTime } from '@/domain/zone-format';
import { claimOnce } from '../../db/receipts';
import type { Transaction } from '../../db/transaction';
import { implementTask } from '../../tasks/task';
import { schedulePushNotice } from '../notifications/notices';
import { getActiveMembers } from '../teams/members';
import { reminderReviewTaskType, scheduleReview } from './review-tasks';
import { listShifts } from './shift-documents';
import { getTeamZone } from './time-zone';

const REMINDER_LEAD_MS = HOUR_MS;

function isContinuation(shift: Shift, shifts: readonly Shift[]): boolean {
  return shifts.some(
    ({ userId, tier, start, end }) =>
      userId === shift.userId && tier === shift.tier && start < shift.start && shift.start <= end,
  );
}

async function sendReminder(transaction: Transaction, shift: Shift): Promise<void> {
  const { teamId, userId, tier, start } = shift;
  // The key leaves out the shift's id, which a swap or an edit of its rotation can change.
  if (!(await claimOnce(transaction, ['shiftReminder', userId, tier, start.toISOString()], REMINDER_LEAD_MS))) return;
  const zone = await getTeamZone(transaction, teamId);
  schedulePushNotice(transaction, await getActiveMembers(transaction, teamId, [userId]), {
    title: `Your ${tier === 'backup' ? 'backup shift' : 'shift'} starts at ${formatZoneTime(zone, start)}`,
    body: `${formatZonePeriod(zone, shift)}, ${formatZoneName(zone.timeZone)}`,
    link: links.duty,
  });
}

/** Reminds of the shifts that start within the lead time, and runs again when the next shift enters it. */
export const reminderReviewTaskHandler = implementTask(reminderReviewTaskType, async ({ transaction, payload }) => {
  const { teamId } = payload;
  const { now } = transaction;
  // One millisecond more includes a shift that starts exactly at the lead time.
  const end = new Date(now.getTime() + REMINDER_LEAD_MS + 1);
  const [shifts, [nextShift]] = await Promise.all([
    listShifts(transaction, teamId, { start: now, end }),
    transaction.query(getShiftsCollection(teamId), (query) =>
      query.where('start', '>=', end).orderBy('start').limit(1),
    ),
  ]);
  for (const shift of shifts) {
    if (shift.start > now && !isContinuation(shift, shifts)) await sendReminder(transaction, shift);
  }
  if (nextShift) {
    scheduleReview(transaction, reminderReviewTaskType, teamId, new Date(nextShift.start.getTime() - REMINDER_LEAD_MS));
  }
});
