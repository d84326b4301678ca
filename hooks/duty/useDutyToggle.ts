import { useState } from 'react';
import { setDutyEndpoint } from '@/domain/api/duty-endpoints';
import { useReadiness } from '@/hooks/readiness/useReadiness';
import { useOnDuty } from '@/hooks/session/useOnDuty';
import { useSession } from '@/hooks/session/useSession';
import { getErrorMessage } from '@/lib/api/api-error';
import { useApiCommand } from '@/lib/api/useApiCommand';
import { useIsOffline } from '@/lib/stores/connectivity-store';
import { showToast } from '@/lib/stores/toast-store';

type DutyPrompt = 'goOffDuty' | 'phoneNotReady';

/** The duty switch. A toggle is never queued: one that applied later would misroute alerts and falsify the hours. */
export function useDutyToggle() {
  const { member } = useSession();
  const { isOnDuty } = useOnDuty();
  const isOffline = useIsOffline();
  const { problem } = useReadiness();
  const [prompt, setPrompt] = useState<DutyPrompt | null>(null);
  const command = useApiCommand(setDutyEndpoint, {
    onSuccess: ({ onDuty }) => setPrompt(onDuty && problem ? 'phoneNotReady' : null),
    // The sheet for going off duty would cover a toast, so it shows `errorMessage` itself.
    onError: (error, { body }) => body.onDuty && showToast(getErrorMessage(error), { tone: 'error' }),
  });

  function toggle() {
    if (command.isPending) return;
    command.reset();
    if (isOffline) showToast(`You need a connection to go ${member.onDuty ? 'off' : 'on'} duty`, { tone: 'error' });
    else if (member.onDuty) setPrompt('goOffDuty');
    else command.mutate({ body: { onDuty: true } });
  }

  return {
    /** By the toggle or by a shift. */
    isOnDuty,
    isToggledOn: member.onDuty,
    isPending: command.isPending,
    errorMessage: command.error ? getErrorMessage(command.error) : undefined,
    prompt,
    problem,
    toggle,
    goOffDuty: (handoverNote: string) => command.mutate({ body: { onDuty: false, handoverNote } }),
    dismissPrompt: () => setPrompt(null),
  };
}

export type DutyToggle = ReturnType<typeof useDutyToggle>;
