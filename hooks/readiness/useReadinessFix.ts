import { useRefreshPushState } from '@/hooks/phone/phone-queries';
import { useInstallation } from '@/hooks/phone/useInstallation';
import type { ReadinessFix } from '@/lib/readiness/readiness-checks';
import { useServices } from '@/lib/services/app-services';
import { showToast } from '@/lib/stores/toast-store';

/** Returns a function that applies a fix and then repeats the checks. */
export function useReadinessFix(): (fix: ReadinessFix) => Promise<void> {
  const { push } = useServices();
  const { setWasRegistered } = useInstallation();
  const refresh = useRefreshPushState();

  function startFix(fix: ReadinessFix): Promise<void> {
    if (fix.type === 'openSettings') return push.openSettings(fix.setting);
    return fix.type === 'register' ? setWasRegistered(false) : push.requestPermission();
  }

  return async (fix) => {
    await startFix(fix).catch(() =>
      showToast("That didn't work. Open Rousewell in your phone's Settings app instead.", { tone: 'error' }),
    );
    await refresh();
  };
}
