import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { useOutbox } from '@/hooks/outbox/useOutbox';
import { useServices } from '@/lib/services/app-services';

/** Opens what a tapped notification links to, and queues the acknowledgement from its button. */
export function useNotificationResponses(): void {
  const { push } = useServices();
  const outbox = useOutbox();
  const linkTo = useLinkTo();

  useEffect(
    () =>
      push.onOpen(({ action, notification: { alertId, link } }) => {
        if (action === 'acknowledge' && alertId) void outbox.enqueue('acknowledge', { alertId });
        linkTo(`/${link}`);
      }),
    [push, outbox, linkTo],
  );
}
