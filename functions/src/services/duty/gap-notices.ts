import { getShiftsCollection } from '@/domain/collections';
import type { Period } from '@/domain/period';
import { DAY_MS } from '@/domain/primitives';
import { links } from '@/domain/push-notification';
import { findGaps } from '@/domain/shift';
import { formatCount } from '@/domain/text';
import type { Zone } from '@/domain/zone';
import { formatZoneDateTime, formatZonePeriod } from '@/domain/zone-format';
import { findReceipt, storeReceipt } from '../../db/receipts';
import { implementTask } from '../../tasks/task';
import { schedulePushNotice } from '../notifications/notices';
import { listManagers } from '../teams/members';
import { gapReviewTaskType, scheduleReview } from './review-tasks';
import { listShifts } from './shift-documents';
import { getTeamZone } from './time-zone';

const REVIEW_INTERVAL_MS = DAY_MS;
/** An unreported gap that starts within this time causes a notice. */
const NOTICE_LEAD_MS = 4 * DAY_MS;
/** The notice reports every gap within this time, so that a team that covers only nights is not notified daily. */
const LOOKAHEAD_MS = 14 * DAY_MS;

function describeGaps(zone: Zone, range: Period, firstGap: Period, otherGapCount: number): string {
  const description =
    firstGap.end < range.end
      ? `Nobody covers ${formatZonePeriod(zone, firstGap)}`
      : `Nobody is scheduled from ${formatZoneDateTime(zone, firstGap.start)}`;
  return otherGapCount === 0 ? `${description}.` : `${description}, and ${formatCount(otherGapCount, 'later gap')}.`;
}

export const gapReviewTaskHandler = implementTask(gapReviewTaskType, async ({ transaction, payload: { teamId } }) => {
  const { now } = transaction;
  const getTimeIn = (durationMs: number) => new Date(now.getTime() + durationMs);
  const remainingShifts = await transaction.query(getShiftsCollection(teamId), (query) =>
    query.where('end', '>', now).limit(1),
  );
  if (remainingShifts.length === 0) return;
  scheduleReview(transaction, gapReviewTaskType, teamId, getTimeIn(REVIEW_INTERVAL_MS));

  const range = { start: now, end: getTimeIn(LOOKAHEAD_MS) };
  const futureGaps = findGaps(await listShifts(transaction, teamId, range), range, now).filter(
    ({ start }) => start > now,
  );
  const getReceiptKey = (gap: Period) => ['gapNotice', teamId, gap.start.toISOString()];
  const receipts = await Promise.all(futureGaps.map((gap) => findReceipt(transaction, getReceiptKey(gap))));
  const unreportedGaps = futureGaps.filter((_, index) => receipts[index] === null);
  const [firstGap] = unreportedGaps;
  if (!firstGap || firstGap.start > getTimeIn(NOTICE_LEAD_MS)) return;

  for (const gap of unreportedGaps) storeReceipt(transaction, getReceiptKey(gap), '', LOOKAHEAD_MS);
  schedulePushNotice(transaction, await listManagers(transaction, teamId), {
    title: 'Gap in the schedule',
    body: describeGaps(await getTeamZone(transaction, teamId), range, firstGap, unreportedGaps.length - 1),
    link: links.duty,
  });
});
