import { useRefreshPushState } from '@/hooks/phone/phone-queries';
import { useDevices } from '@/hooks/phone/useDevices';
import { useInstallation } from '@/hooks/phone/useInstallation';
import type { ReadinessFix } from '@/lib/readiness/readiness-checks';
import { useServices } from '@/lib/services/app-services';
import { showToast } from '@/lib/stores/toast-store';

/** Returns a function that applies a fix and then repeats the checks. */
export function useReadinessFix(): (fix: ReadinessFix) => Promise<void> {
  const { push } = useServices();
  const { setWasRegistered } = useInstallation();
  const devices = useDevices();
  const refresh = useRefreshPushState();

  function startFix(fix: ReadinessFix): Promise<void> {
    if (fix.type === 'openSettings') return push.openSettings(fix.setting);
    if (fix.type === 'requestPermission') return push.requestPermission();
    if (devices.error) devices.retry();
    return setWasRegistered(false);
  }

  return async (fix) => {
    await startFix(fix).catch(() =>
      showToast("That didn't work. Open Rousewell in your phone's Settings app instead.", { tone: 'error' }),
    );
    refresh();
  };
}
