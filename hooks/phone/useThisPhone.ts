import { useMutationState } from '@tanstack/react-query';
import type { RegistrationStatus } from '@/lib/readiness/readiness-checks';
import { useSignOutStore } from '@/lib/stores/sign-out-store';
import { usePushReadiness, usePushToken } from './phone-queries';
import { useDevices } from './useDevices';
import { useInstallation } from './useInstallation';

export const REGISTRATION_MUTATION_KEY = ['register-device'];

/** Compares what the system reports about this phone with the server's record of it. */
export function useThisPhone() {
  const { installation } = useInstallation();
  const { data: devices, isFromCache, error: devicesError } = useDevices();
  const { data: readiness, isPending: isReadinessPending } = usePushReadiness();
  const { data: pushToken, isError: hasTokenFailed } = usePushToken();
  // Signing out removes the device too, and that is not a revocation.
  const isSigningOut = useSignOutStore(({ step }) => step === 'signingOut');
  const requestStatuses = useMutationState({
    filters: { mutationKey: REGISTRATION_MUTATION_KEY },
    select: ({ state }) => state.status,
  });
  const device = devices?.find(({ id }) => id === installation?.id);

  function getRegistrationStatus(): RegistrationStatus {
    if (!devices && devicesError?.kind === 'refused') return 'failed';
    if (!installation || !devices || isSigningOut) return 'checking';
    if (!device && installation.wasRegistered) return 'revoked';
    // While the system gives no token, for example offline, the one that the server holds stays valid.
    if (device && (pushToken === undefined ? device.pushToken !== null : device.pushToken === pushToken)) {
      return 'registered';
    }
    return hasTokenFailed || requestStatuses.at(-1) === 'error' ? 'failed' : 'checking';
  }

  return {
    installation,
    device,
    readiness,
    pushToken,
    registration: getRegistrationStatus(),
    /** False while `device` may be outdated or `readiness` is being read. */
    isConfirmed: devices !== undefined && !isFromCache && !isReadinessPending && !isSigningOut,
  };
}
