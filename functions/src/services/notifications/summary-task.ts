import { getAlertsCollection } from '@/domain/collections';
import { SEVERITIES } from '@/domain/severity';
import { implementTask } from '../../tasks/task';
import { getActiveMembers } from '../teams/members';
import { scheduleSummary, summaryTaskType } from './burst-limit';
import { createSummaryMessage } from './messages';
import { scheduleMessage } from './notices';

/** A summary counts what is open when it is sent, so it never mentions an alert that has been handled. */
export const summaryTaskHandler = implementTask(summaryTaskType, async ({ transaction, payload }) => {
  const { teamId, userId, channel } = payload;
  const [[member], ...alertCounts] = await Promise.all([
    getActiveMembers(transaction, teamId, [userId]),
    ...SEVERITIES.map((severity) =>
      transaction.count(getAlertsCollection(teamId), (query) =>
        query
          .where('notifiedUserIds', 'array-contains', userId)
          .where('severity', '==', severity)
          .where('status', '==', 'open'),
      ),
    ),
  ]);
  const highestSeverity = SEVERITIES[alertCounts.findLastIndex((count) => count > 0)];
  if (!member || !highestSeverity) return;

  const openAlertCount = alertCounts.reduce((sum, count) => sum + count);
  scheduleMessage(transaction, { member, channel }, createSummaryMessage(openAlertCount, highestSeverity));
  // This takes over from the critical repeat, which is a push too. Texts and calls follow only further escalations.
  if (highestSeverity === 'critical' && channel === 'push') await scheduleSummary(transaction, { member, channel });
});
