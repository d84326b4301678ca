import { ScheduleAvatar } from '@/components/duty/ScheduleAvatar';
import { OptionSheet } from '@/components/ui';
import { useMembers } from '@/hooks/session/useMembers';

interface MemberSheetProps {
  isVisible: boolean;
  value?: string;
  excludedUserIds?: readonly string[];
  onSelect: (userId: string) => void;
  onDismiss: () => void;
}

export function MemberSheet({ excludedUserIds = [], ...sheetProps }: MemberSheetProps) {
  const { members } = useMembers();
  const options = members
    .filter(({ id }) => !excludedUserIds.includes(id))
    .map(({ id, displayName }) => ({ value: id, label: displayName, leading: <ScheduleAvatar userId={id} /> }));
  return <OptionSheet {...sheetProps} title="Choose a member" options={options} />;
}
