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
      // While the alert waited for a position, this screen may have been covered or closed. With a `target` the action
      // replaces this screen if it is still in the stack, and never the focused one.
      navigation.dispatch(({ key }) => ({ ...StackActions.replace('AlertDetail', { alertId }), target: key }));
      return true;
    }
    isLocked.current = false;
    setSendingTitle(null);
    return false;
  }

  return { sendAlert, sendingTitle };
}
