import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useOutbox } from '@/hooks/outbox/useOutbox';
import { type NewAlert, raiseAlert, type RaiseAlertDependencies } from '@/lib/compose/raise-alert';
import { generateId } from '@/lib/generate-id';
import { playHaptic } from '@/lib/haptics';

/** Sends one alert, and replaces the calling screen with its detail. */
export function useSendAlert(location: Omit<RaiseAlertDependencies, 'enqueue'>) {
  const navigation = useNavigation();
  const { enqueue } = useOutbox();
  // State alone would let a double tap through before the next render.
  const isLocked = useRef(false);
  const [sendingTitle, setSendingTitle] = useState<string | null>(null);

  /** Resolves to whether the alert was stored in the Outbox. */
  async function sendAlert(alert: NewAlert): Promise<boolean> {
    if (isLocked.current) return false;
    isLocked.current = true;
    setSendingTitle(alert.fields.title);
    playHaptic('medium');

    const alertId = generateId();
    if (await raiseAlert(alertId, alert, { ...location, enqueue })) {
      // The member may have closed the screen while the alert waited for a position.
      if (navigation.isFocused()) navigation.dispatch(StackActions.replace('AlertDetail', { alertId }));
      return true;
    }
    isLocked.current = false;
    setSendingTitle(null);
    return false;
  }

  return { sendAlert, sendingTitle };
}
