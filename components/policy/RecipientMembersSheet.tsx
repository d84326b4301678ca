import { useState } from 'react';
import { MemberAvatar } from '@/components/shell/MemberAvatar';
import { BottomSheet, Button, ErrorState, ListGroup, OptionRow, SkeletonList } from '@/components/ui';
import { formatCount } from '@/domain/text';
import { useMembers } from '@/hooks/session/useMembers';

interface RecipientMembersSheetProps {
  initialUserIds: string[];
  onConfirm: (userIds: string[]) => void;
  onDismiss: () => void;
}

export function RecipientMembersSheet({ initialUserIds, onConfirm, onDismiss }: RecipientMembersSheetProps) {
  const { members, error, retry } = useMembers();
  const [checkedIds, setCheckedIds] = useState(initialUserIds);
  // Leaves out members who were removed after the policy was saved.
  const userIds = members.map(({ id }) => id).filter((id) => checkedIds.includes(id));

  function toggleMember(userId: string) {
    setCheckedIds(userIds.includes(userId) ? userIds.filter((id) => id !== userId) : [...userIds, userId]);
  }

  function confirmMembers() {
    onDismiss();
    onConfirm(userIds);
  }

  const label = userIds.length > 0 ? `Notify ${formatCount(userIds.length, 'member')}` : 'Choose at least one';
  const placeholder = error ? (
    <ErrorState title="Couldn't load the members" message={error.message} onRetry={retry} />
  ) : (
    <SkeletonList />
  );
  return (
    <BottomSheet
      isVisible
      title="Choose members"
      onDismiss={onDismiss}
      footer={<Button label={label} size="large" isDisabled={userIds.length === 0} onPress={confirmMembers} />}
    >
      {members.length === 0 ? (
        placeholder
      ) : (
        <ListGroup>
          {members.map((member) => (
            <OptionRow
              key={member.id}
              role="checkbox"
              title={member.displayName}
              subtitle={member.isReachable ? undefined : 'Notifications are off'}
              leading={<MemberAvatar member={member} size={36} />}
              isSelected={userIds.includes(member.id)}
              onPress={() => toggleMember(member.id)}
            />
          ))}
        </ListGroup>
      )}
    </BottomSheet>
  );
}
