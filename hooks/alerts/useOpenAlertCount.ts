import { useOpenAlerts } from './useOpenAlerts';

export function useOpenAlertCount(): number {
  return useOpenAlerts().alerts?.length ?? 0;
}
