import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { getMemberHoursEndpoint } from '@/domain/api/report-endpoints';
import type { DateRange } from '@/domain/date-range';
import { MINUTE_MS } from '@/domain/primitives';
import { useMembers } from '@/hooks/session/useMembers';
import { useServices } from '@/lib/services/app-services';

/** Loads again when the screen gains focus, when the member toggles duty, and every minute of a running session. */
export function useMemberHours(userId: string, range: DateRange) {
  const { api } = useServices();
  const onDutySince = useMembers().membersById.get(userId)?.onDutySince ?? null;
  const request = { params: { userId }, query: range };
  return useQuery({
    queryKey: [getMemberHoursEndpoint.path, request, onDutySince],
    queryFn: () => api.call(getMemberHoursEndpoint, request),
    enabled: useIsFocused(),
    refetchInterval: onDutySince ? MINUTE_MS : false,
  });
}
