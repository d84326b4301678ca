import { removeDeviceEndpoint } from '@/domain/api/device-endpoints';
import { SECOND_MS } from '@/domain/primitives';
import { useUnsentActionCount } from '@/hooks/outbox/useOutbox';
import { getInstallationId } from '@/lib/installation-id';
import { useServices } from '@/lib/services/app-services';
import { endSession } from '@/lib/session/end-session';
import { useSignOutStore } from '@/lib/stores/sign-out-store';
import { useUserStorage } from './useUserStorage';

const REMOVE_DEVICE_TIMEOUT_MS = 5 * SECOND_MS;

export function useSignOut() {
  const services = useServices();
  const storage = useUserStorage();
  const unsentActionCount = useUnsentActionCount();
  const isSigningOut = useSignOutStore(({ step }) => step === 'signingOut');

  async function confirmSignOut() {
    useSignOutStore.setState({ step: 'signingOut' });
    const params = { deviceId: await getInstallationId() };
    // Sign-out must work offline. `clearTeamData` also invalidates the push token on the phone.
    await services.api
      .call(removeDeviceEndpoint, { params, timeoutMs: REMOVE_DEVICE_TIMEOUT_MS })
      .catch(() => undefined);
    await endSession(services, storage, 'requested');
  }

  /** Asks first, through `SignOutDialog`, when signing out would discard actions. */
  async function signOut() {
    if (unsentActionCount > 0) useSignOutStore.setState({ step: 'confirming' });
    else await confirmSignOut();
  }

  return {
    signOut,
    confirmSignOut,
    /** Neither asks nor calls the server. For an account that no longer exists. */
    endSession: () => endSession(services, storage, 'requested'),
    isSigningOut,
  };
}
