import { useState } from 'react';
import { MemberAvatar } from '@/components/shell/MemberAvatar';
import { IconButton, OptionSheet, type SheetOption } from '@/components/ui';
import { type Alert, getAlertOwnerId } from '@/domain/alert';
import { hasNextLevel } from '@/domain/escalation-policy';
import { useWorkItems } from '@/hooks/alerts/useWorkItems';
import { useMembers } from '@/hooks/session/useMembers';
import { useOnDuty } from '@/hooks/session/useOnDuty';
import { formatMinutes } from '@/lib/format/duration';
import { useIsOffline } from '@/lib/stores/connectivity-store';

type WorkItem = 'assign' | 'escalate' | 'remind';

const REMINDER_OPTIONS = [15, 30, 60, 120, 480].map((minutes) => ({
  value: minutes,
  label: `In ${formatMinutes(minutes)}`,
}));

function getEscalationDisabledReason(alert: Alert): string | undefined {
  if (alert.status !== 'open') return 'Already acknowledged';
  return alert.testUserId || !hasNextLevel(alert.escalationLevels, alert.escalationLevel) ? 'No level left' : undefined;
}

function getMenuOptions(alert: Alert, isOffline: boolean): SheetOption<WorkItem>[] {
  const offlineReason = isOffline ? 'Needs a connection' : undefined;
  return [
    {
      value: 'assign',
      icon: 'account-arrow-left',
      label: getAlertOwnerId(alert) ? 'Reassign' : 'Assign',
      description: 'The teammate is notified',
      disabledReason: offlineReason,
    },
    {
      value: 'escalate',
      icon: 'chevron-double-up',
      label: 'Escalate now',
      description: 'Notifies the next level without waiting',
      disabledReason: offlineReason ?? getEscalationDisabledReason(alert),
    },
    {
      value: 'remind',
      icon: 'alarm',
      label: 'Remind me',
      description: 'Notifies you unless it is closed by then',
      disabledReason: offlineReason ?? (alert.status === 'open' ? 'Acknowledge it first' : undefined),
    },
  ];
}

export function WorkItemMenu({ alert }: { alert: Alert }) {
  const [sheet, setSheet] = useState<'menu' | 'assign' | 'remind' | null>(null);
  const { assignAlert, escalateAlert, setReminder, isPending } = useWorkItems(alert.id);
  const isOffline = useIsOffline();
  const { onDutyMembers, onDutyUserIds } = useOnDuty();
  const offDutyMembers = useMembers().members.filter(({ id }) => !onDutyUserIds.includes(id));
  const dismissSheet = () => setSheet(null);

  const assigneeOptions = [...onDutyMembers, ...offDutyMembers].map((member) => {
    const isOnDuty = onDutyUserIds.includes(member.id);
    return {
      value: member.id,
      label: member.displayName,
      description: `${isOnDuty ? 'On duty' : 'Off duty'}${member.isReachable ? '' : ' · Notifications are off'}`,
      leading: <MemberAvatar member={member} size={40} statusTone={isOnDuty ? 'success' : undefined} />,
    };
  });

  return (
    <>
      <IconButton icon="dots-horizontal" label="More actions" isLoading={isPending} onPress={() => setSheet('menu')} />
      <OptionSheet
        isVisible={sheet === 'menu'}
        title="More actions"
        options={getMenuOptions(alert, isOffline)}
        onSelect={(item) => (item === 'escalate' ? escalateAlert() : setSheet(item))}
        onDismiss={dismissSheet}
      />
      <OptionSheet
        isVisible={sheet === 'assign'}
        title="Assign to"
        options={assigneeOptions}
        value={getAlertOwnerId(alert)}
        onSelect={assignAlert}
        onDismiss={dismissSheet}
      />
      <OptionSheet
        isVisible={sheet === 'remind'}
        title="Remind me"
        options={REMINDER_OPTIONS}
        onSelect={setReminder}
        onDismiss={dismissSheet}
      />
    </>
  );
}
