import type { Alert } from '@/domain/alert';
import { getAlertsCollection } from '@/domain/collections';
import { HANDOVER_ALERT_STATUSES, MAX_HANDOVER_ALERT_COUNT } from '@/domain/handover';
import { useSession } from '@/hooks/session/useSession';
import { useLiveQuery } from '@/lib/firestore/useLiveQuery';

/** The alerts that a handover note written now would list. */
export function useHandoverAlerts(): Alert[] {
  const { team } = useSession();
  const { data = [] } = useLiveQuery(getAlertsCollection(team.id), {
    where: [['status', 'in', HANDOVER_ALERT_STATUSES]],
    orderBy: ['createdAt', 'desc'],
    limit: MAX_HANDOVER_ALERT_COUNT,
  });
  return data.filter(({ testUserId }) => testUserId === null);
}
