import { assignAlertEndpoint, escalateAlertEndpoint, remindAlertEndpoint } from '@/domain/api/alert-endpoints';
import { useApiCommand } from '@/lib/api/useApiCommand';
import { formatMinutes } from '@/lib/format/duration';
import { playHaptic } from '@/lib/haptics';
import { showToast } from '@/lib/stores/toast-store';
import { useMemberNames } from './useMemberNames';

function confirmSuccess(message: string): void {
  playHaptic('success');
  showToast(message, { tone: 'success' });
}

/** These commands bypass the Outbox: replayed much later, they would notify people about a situation that has passed. */
export function useWorkItems(alertId: string) {
  const { getName } = useMemberNames();
  const params = { alertId };
  const assignment = useApiCommand(assignAlertEndpoint, {
    onSuccess: (_alert, { body }) => confirmSuccess(`Assigned to ${getName(body.userId)}`),
  });
  const escalation = useApiCommand(escalateAlertEndpoint, { onSuccess: () => confirmSuccess('Escalated') });
  const reminder = useApiCommand(remindAlertEndpoint, {
    onSuccess: (_alert, { body }) => confirmSuccess(`You'll be reminded in ${formatMinutes(body.minutes)}`),
  });
  return {
    assignAlert: (userId: string) => assignment.mutate({ params, body: { userId } }),
    escalateAlert: () => escalation.mutate({ params }),
    setReminder: (minutes: number) => reminder.mutate({ params, body: { minutes } }),
    isPending: assignment.isPending || escalation.isPending || reminder.isPending,
  };
}
