import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useSession } from '@/hooks/session/useSession';
import { withTimeout } from '@/lib/api/with-timeout';
import { useServices } from '@/lib/services/app-services';

const PUSH_STATE_KEY = 'push-state';

/** These queries ask the system, not the network, and only `useRefreshPushState` repeats them. */
export const LOCAL_QUERY_OPTIONS = { staleTime: Infinity, retryOnMount: false };

export function usePushReadiness() {
  const { push } = useServices();
  const { soundBySeverity } = useSession().member;
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [PUSH_STATE_KEY, 'readiness', soundBySeverity],
    queryFn: () => push.getReadiness(soundBySeverity),
    placeholderData: (previousReadiness) => previousReadiness,
  });
}

/** `data` is null while notifications are not permitted. */
export function usePushToken() {
  const { push } = useServices();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [PUSH_STATE_KEY, 'token'],
    // iOS never settles the request while it cannot reach APNs.
    queryFn: () => withTimeout(() => push.register()),
  });
}

/** Returns a function that reads the system's notification settings and the token again. */
export function useRefreshPushState() {
  const queryClient = useQueryClient();
  return useCallback(() => void queryClient.invalidateQueries({ queryKey: [PUSH_STATE_KEY] }), [queryClient]);
}
