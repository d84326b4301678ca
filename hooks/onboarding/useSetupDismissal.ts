import { useCallback, useEffect, useState } from 'react';
import { useUserStorage } from '@/hooks/session/useUserStorage';

const STORAGE_KEY = 'setup-dismissed';

/** `isDismissed` is true until the stored choice has been read, so that a dismissed checklist never flashes. */
export function useSetupDismissal() {
  const storage = useUserStorage();
  const [isDismissed, setIsDismissed] = useState(true);

  useEffect(() => {
    void storage.getItem(STORAGE_KEY).then((value) => setIsDismissed(value !== null));
  }, [storage]);

  const dismissSetup = useCallback(() => {
    setIsDismissed(true);
    void storage.setItem(STORAGE_KEY, 'true');
  }, [storage]);

  return { isDismissed, dismissSetup };
}
