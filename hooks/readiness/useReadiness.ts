import { Platform } from 'react-native';
import { useThisPhone } from '@/hooks/phone/useThisPhone';
import { getReadinessChecks, type Readiness, summarizeReadiness } from '@/lib/readiness/readiness-checks';
import { useIsOffline } from '@/lib/stores/connectivity-store';

/** Whether an alert would ring this phone now, and if not, why. */
export function useReadiness(): Readiness {
  const { readiness, registration } = useThisPhone();
  const isOffline = useIsOffline();
  const isIos = Platform.OS === 'ios';
  return summarizeReadiness(readiness ? getReadinessChecks({ ...readiness, registration, isOffline, isIos }) : []);
}
