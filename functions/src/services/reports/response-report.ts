import { defineCollection, getAlertsCollection } from '@/domain/collections';
import {
  type ReportedAlert,
  reportedAlertSchema,
  type ResponseReport,
  summarizeResponses,
} from '@/domain/response-report';
import type { QueryBuilder } from '../../db/database';
import { createRangeTooLargeError, type ReportScope } from './report-scope';

const DEFAULT_LIMITS = { maxAlertCount: 50_000, pageSize: 1000 };

/** Reads only the reported fields, a page at a time. A range with more than `maxAlertCount` alerts is refused. */
export async function getResponseReport(
  { db, teamId, zone, range, period }: ReportScope,
  { maxAlertCount, pageSize } = DEFAULT_LIMITS,
): Promise<ResponseReport> {
  const collection = defineCollection(getAlertsCollection(teamId).path, reportedAlertSchema);
  const filterRange: QueryBuilder = (query) =>
    query.where('createdAt', '>=', period.start).where('createdAt', '<', period.end);

  const alertCount = await db.count(collection, (query) => filterRange(query).limit(maxAlertCount + 1));
  if (alertCount > maxAlertCount) throw createRangeTooLargeError(maxAlertCount, 'alerts');

  const alerts: ReportedAlert[] = [];
  for (;;) {
    const lastAlert = alerts.at(-1);
    const page = await db.query(collection, (query) => {
      const pageQuery = filterRange(query)
        .select(...Object.keys(reportedAlertSchema.shape))
        .orderBy('createdAt')
        .orderBy('__name__')
        .limit(pageSize);
      return lastAlert ? pageQuery.startAfter(lastAlert.createdAt, lastAlert.id) : pageQuery;
    });
    alerts.push(...page);
    if (page.length < pageSize) return summarizeResponses(zone, range, alerts);
  }
}
