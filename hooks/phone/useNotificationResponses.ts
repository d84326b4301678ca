import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { useOutbox } from '@/hooks/outbox/useOutbox';
import { useServices } from '@/lib/services/app-services';
import type { PushResponse } from '@/lib/services/push-service';

/** Opens what a tapped notification links to, and queues the acknowledgement from its button. */
export function useNotificationResponses(): void {
  const { push } = useServices();
  const outbox = useOutbox();
  const linkTo = useLinkTo();

  useEffect(() => {
    function handleResponse({ action, notification: { alertId, link } }: PushResponse) {
      if (action === 'acknowledge' && alertId) void outbox.enqueue('acknowledge', { alertId });
      linkTo(`/${link}`);
    }

    const launchResponse = push.takeLaunchResponse();
    if (launchResponse) handleResponse(launchResponse);
    return push.onOpen(handleResponse);
  }, [push, outbox, linkTo]);
}
