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
      push.onOpen(({ action, notification: { kind, alertId, link } }) => {
        if (action === 'acknowledge' && alertId) void outbox.enqueue('acknowledge', { alertId });
        // The link starts no new visit if the alert is already on screen, so the tap itself counts as a view.
        if (action === 'open' && kind === 'alert' && alertId) void outbox.enqueue('view', { alertId });
        linkTo(`/${link}`);
      }),
    [push, outbox, linkTo],
  );
}
