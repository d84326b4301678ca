import { useEffect } from 'react';
import { onReconnectOrForeground } from '@/lib/app-state';
import { useServices } from '@/lib/services/app-services';
import { retryPushUnregistration } from '@/lib/session/push-unregistration';

/** After an offline sign-out the server still holds this phone's token, and pushes to it until it is invalidated. */
export function usePushUnregistrationRetry(): void {
  const { push } = useServices();

  useEffect(() => {
    const retry = () => void retryPushUnregistration(push);
    retry();
    return onReconnectOrForeground(retry);
  }, [push]);
}
