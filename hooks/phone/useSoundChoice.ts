import { doc, updateDoc } from 'firebase/firestore';
import { membersCollection } from '@/domain/collections';
import type { Severity } from '@/domain/severity';
import type { Sound } from '@/domain/sound';
import { useSession } from '@/hooks/session/useSession';
import { playHaptic } from '@/lib/haptics';
import { useServices } from '@/lib/services/app-services';
import { useIsOffline } from '@/lib/stores/connectivity-store';
import { showToast } from '@/lib/stores/toast-store';

/** Firestore shows a choice at once, and reverts it if the server refuses the write. */
export function useSoundChoice() {
  const { firestore } = useServices();
  const { member } = useSession();
  const isOffline = useIsOffline();

  function chooseSound(severity: Severity, sound: Sound) {
    // An offline write would look saved, and be lost when the app terminates.
    if (isOffline) return showToast("You're offline. Reconnect to change a sound.", { tone: 'error' });
    playHaptic('selection');
    updateDoc(doc(firestore, membersCollection.path, member.id), `soundBySeverity.${severity}`, sound).catch(() =>
      showToast("Your sound wasn't saved. Try again.", { tone: 'error' }),
    );
  }

  return { soundBySeverity: member.soundBySeverity, chooseSound };
}
