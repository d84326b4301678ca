import { z } from 'zod';
import { alertSchema } from './alert';
import { type DateRange, listRangeDates } from './date-range';
import { getMedian } from './median';
import { getZoneDate, type Zone } from './zone';
import { formatZoneTime } from './zone-format';

export const NIGHT_HOURS = { start: '22:00', end: '06:00' };
const MAX_LISTED_SOURCE_COUNT = 10;

/** The fields of an alert that the report reads. */
export const reportedAlertSchema = alertSchema.pick({
  id: true,
  createdAt: true,
  createdBy: true,
  sourceId: true,
  sourceName: true,
  testUserId: true,
  ackBy: true,
  ackAt: true,
  closedAt: true,
  escalationLevel: true,
  notifiedUserIds: true,
});
export type ReportedAlert = z.infer<typeof reportedAlertSchema>;

export const responseReportSchema = z.object({
  alertCount: z.int(),
  /** Over the alerts that a member acknowledged. Null if there are none. */
  medianAcknowledgeMs: z.number().nullable(),
  /** Over the closed alerts. Null if there are none. */
  medianCloseMs: z.number().nullable(),
  escalatedCount: z.int(),
  /** From 0 to 1. Null without alerts. */
  escalatedShare: z.number().nullable(),
  days: z.array(z.object({ date: z.string(), alertCount: z.int() })),
  /** The members who were notified of an alert raised during NIGHT_HOURS, highest count first. */
  nightAlerts: z.array(z.object({ userId: z.string(), alertCount: z.int() })),
  /** Highest count first. A member who raised alerts is a source too, under the member's id. */
  noisiestSources: z.array(z.object({ id: z.string(), name: z.string(), alertCount: z.int() })),
  /** Includes the sources beyond `noisiestSources`. */
  sourceCount: z.int(),
});
export type ResponseReport = z.infer<typeof responseReportSchema>;

/** Iterates from the highest count to the lowest. */
function countOccurrences(keys: readonly string[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);
  return new Map([...counts].sort(([, firstCount], [, secondCount]) => secondCount - firstCount));
}

function getMedianDelayMs(alerts: readonly ReportedAlert[], field: 'ackAt' | 'closedAt'): number | null {
  return getMedian(alerts.flatMap(({ createdAt, [field]: time }) => (time ? Number(time) - Number(createdAt) : [])));
}

function isNightTime(zone: Zone, time: Date): boolean {
  const timeOfDay = formatZoneTime(zone, time);
  return timeOfDay >= NIGHT_HOURS.start || timeOfDay < NIGHT_HOURS.end;
}

function getSourceKey({ sourceId, createdBy, sourceName }: ReportedAlert): string {
  return sourceId ?? createdBy ?? sourceName;
}

/** `rangeAlerts` are the alerts created in `range`, oldest first, so that a renamed source has its latest name. */
export function summarizeResponses(
  zone: Zone,
  range: DateRange,
  rangeAlerts: readonly ReportedAlert[],
): ResponseReport {
  const alerts = rangeAlerts.filter(({ testUserId }) => testUserId === null);
  const acknowledgedAlerts = alerts.filter(({ ackBy }) => ackBy !== null);
  const escalatedCount = alerts.filter(({ escalationLevel }) => escalationLevel > 1).length;
  const countsByDate = countOccurrences(alerts.map(({ createdAt }) => getZoneDate(zone, createdAt)));
  const nightCountsByUserId = countOccurrences(
    alerts.flatMap(({ createdAt, notifiedUserIds }) => (isNightTime(zone, createdAt) ? notifiedUserIds : [])),
  );
  const countsBySource = countOccurrences(alerts.map(getSourceKey));
  const namesBySource = new Map(alerts.map((alert) => [getSourceKey(alert), alert.sourceName]));

  return {
    alertCount: alerts.length,
    medianAcknowledgeMs: getMedianDelayMs(acknowledgedAlerts, 'ackAt'),
    medianCloseMs: getMedianDelayMs(alerts, 'closedAt'),
    escalatedCount,
    escalatedShare: alerts.length > 0 ? escalatedCount / alerts.length : null,
    days: listRangeDates(range).map((date) => ({ date, alertCount: countsByDate.get(date) ?? 0 })),
    nightAlerts: [...nightCountsByUserId].map(([userId, alertCount]) => ({ userId, alertCount })),
    noisiestSources: [...countsBySource]
      .slice(0, MAX_LISTED_SOURCE_COUNT)
      .map(([id, alertCount]) => ({ id, name: namesBySource.get(id) ?? id, alertCount })),
    sourceCount: countsBySource.size,
  };
}
