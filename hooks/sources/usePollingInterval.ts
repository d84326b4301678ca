import { useIsFocused } from '@react-navigation/native';
import { SECOND_MS } from '@/domain/primitives';

/** Returns a query's `refetchInterval`, for server-only data that has no listener. A covered screen does not poll. */
export function usePollingInterval(seconds: number): number | false {
  return useIsFocused() && seconds * SECOND_MS;
}
