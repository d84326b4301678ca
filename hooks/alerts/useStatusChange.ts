import { useCallback } from 'react';
import { useOutbox } from '@/hooks/outbox/useOutbox';
import { playHaptic } from '@/lib/haptics';

/** Returns a stable function that queues an acknowledgement or a closure for each of `alertIds`. */
export function useStatusChange() {
  const outbox = useOutbox();
  return useCallback(
    (type: 'acknowledge' | 'close', alertIds: readonly string[]) => {
      playHaptic('medium');
      for (const alertId of alertIds) void outbox.enqueue(type, { alertId });
    },
    [outbox],
  );
}
