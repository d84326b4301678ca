import { startOfDay } from 'date-fns';
import { getAlertsCollection } from '@/domain/collections';
import { getMedian } from '@/domain/median';
import { MINUTE_MS } from '@/domain/primitives';
import { useSession } from '@/hooks/session/useSession';
import { useNow } from '@/hooks/useNow';
import { useLiveQuery } from '@/lib/firestore/useLiveQuery';

const MAX_SAMPLE_COUNT = 30;

/** The median time, in ms, of today's latest acknowledgements by members. Null if there are none. */
export function useResponseTimeToday(): number | null {
  const { team } = useSession();
  const { data = [] } = useLiveQuery(getAlertsCollection(team.id), {
    where: [['ackAt', '>=', startOfDay(useNow(MINUTE_MS))]],
    orderBy: ['ackAt', 'desc'],
    limit: MAX_SAMPLE_COUNT,
    persist: true,
  });
  const durationsMs = data.flatMap(({ ackAt, ackBy, createdAt, testUserId }) =>
    ackAt && ackBy && !testUserId ? [ackAt.getTime() - createdAt.getTime()] : [],
  );
  return getMedian(durationsMs);
}
