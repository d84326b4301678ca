import { useMemo } from 'react';
import { getAlertsCollection } from '@/domain/collections';
import type { Severity } from '@/domain/severity';
import { useSession } from '@/hooks/session/useSession';
import { isVisibleTo } from '@/lib/alerts/alert-filter';
import { useLiveQuery } from '@/lib/firestore/useLiveQuery';

/** Bounds the cost of the counts during an alert storm. */
const MAX_OPEN_ALERT_COUNT = 100;

/** The newest open alerts, of one `severity` or of all. `isTruncated` means that more may exist. */
export function useOpenAlerts(severity?: Severity) {
  const { member, team } = useSession();
  const { data } = useLiveQuery(getAlertsCollection(team.id), {
    where: [['status', '==', 'open'], ...(severity ? [['severity', '==', severity] as const] : [])],
    orderBy: ['createdAt', 'desc'],
    limit: MAX_OPEN_ALERT_COUNT,
    persist: true,
  });
  const alerts = useMemo(() => data?.filter((alert) => isVisibleTo(alert, member.id)), [data, member.id]);
  return { alerts, isTruncated: data?.length === MAX_OPEN_ALERT_COUNT };
}
