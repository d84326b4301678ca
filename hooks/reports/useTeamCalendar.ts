import { MINUTE_MS } from '@/domain/primitives';
import { getZoneDate, type Zone } from '@/domain/zone';
import { useTeamZone } from '@/hooks/duty/useTeamZone';
import { useNow } from '@/hooks/useNow';
import { getServerNow } from '@/lib/stores/clock-store';

export interface TeamCalendar {
  zone: Zone;
  /** Today's date in `zone`. */
  today: string;
}

/** Has the shape of a query result, for `ReportLoader`. */
export function useTeamCalendar() {
  const { zone, error, retry } = useTeamZone();
  useNow(MINUTE_MS);
  const data: TeamCalendar | undefined = zone && { zone, today: getZoneDate(zone, getServerNow()) };
  return { data, error, refetch: retry };
}
