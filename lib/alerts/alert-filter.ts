import { type Alert, type AlertStatus, getAlertOwnerId } from '@/domain/alert';
import type { Severity } from '@/domain/severity';
import { matchesSearch } from '@/lib/search-text';

export interface AlertFilter {
  status: AlertStatus | 'all';
  severity: Severity | null;
  isMineOnly: boolean;
  searchText: string;
}

export const EMPTY_FILTER: AlertFilter = { status: 'all', severity: null, isMineOnly: false, searchText: '' };
export const OPEN_FILTER: AlertFilter = { ...EMPTY_FILTER, status: 'open' };
export const OPEN_CRITICAL_FILTER: AlertFilter = { ...OPEN_FILTER, severity: 'critical' };

/** A readiness test concerns only the member who asked for it. */
export function isVisibleTo(alert: Alert, userId: string): boolean {
  return alert.testUserId === null || alert.testUserId === userId;
}

/** True if the filter has a part that Firestore cannot evaluate, and that therefore covers only the loaded alerts. */
export function hasLocalCriteria(filter: AlertFilter): boolean {
  return filter.isMineOnly || filter.searchText.trim() !== '';
}

export function filterAlerts(alerts: readonly Alert[], filter: AlertFilter, userId: string): Alert[] {
  const hasSearchText = filter.searchText.trim() !== '';
  return alerts.filter(
    (alert) =>
      isVisibleTo(alert, userId) &&
      (filter.status === 'all' || alert.status === filter.status) &&
      (filter.severity === null || alert.severity === filter.severity) &&
      (!filter.isMineOnly || getAlertOwnerId(alert) === userId) &&
      (!hasSearchText || matchesSearch(getSearchedFields(alert), filter.searchText)),
  );
}

/** Returns the union of `lists`, newest first. For a repeated id the last list wins. */
export function mergeAlerts(...lists: (readonly Alert[] | undefined)[]): Alert[] {
  const alertsById = new Map(lists.flatMap((list) => list ?? []).map((alert) => [alert.id, alert]));
  return [...alertsById.values()].sort((a, b) => b.createdAt.getTime() - a.createdAt.getTime());
}

function getSearchedFields({ title, text, sourceName, category, params }: Alert): string[] {
  return [title, text, sourceName, category, ...params.flatMap(({ key, value }) => [key, value])];
}
