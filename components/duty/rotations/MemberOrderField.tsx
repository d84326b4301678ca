import { useState } from 'react';
import { useController } from 'react-hook-form';
import { MemberSheet } from '@/components/duty/forms/MemberSheet';
import { ScheduleAvatar } from '@/components/duty/ScheduleAvatar';
import { FieldError, IconButton, ListGroup, ListRow, Section } from '@/components/ui';
import type { RotationFields } from '@/domain/rotation';
import { useMembers } from '@/hooks/session/useMembers';
import { moveItemUp } from '@/lib/move-item-up';

export function MemberOrderField() {
  const { field, fieldState } = useController<RotationFields, 'userIds'>({ name: 'userIds' });
  const { members, getMemberName } = useMembers();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const userIds = field.value;

  return (
    <Section title="Members, in order">
      <ListGroup>
        {userIds.map((userId, index) => (
          <ListRow
            key={`${index}-${userId}`}
            leading={<ScheduleAvatar userId={userId} />}
            title={getMemberName(userId)}
            trailing={
              <>
                {index > 0 && (
                  <IconButton
                    icon="arrow-up"
                    label={`Move ${getMemberName(userId)} up`}
                    color="textMuted"
                    onPress={() => field.onChange(moveItemUp(userIds, index))}
                  />
                )}
                <IconButton
                  icon="close"
                  label={`Remove ${getMemberName(userId)}`}
                  color="textMuted"
                  onPress={() => field.onChange(userIds.filter((_, otherIndex) => otherIndex !== index))}
                />
              </>
            }
          />
        ))}
        {members.some(({ id }) => !userIds.includes(id)) && (
          <ListRow
            icon="account-plus-outline"
            title="Add member"
            hasChevron={false}
            onPress={() => setIsSheetVisible(true)}
          />
        )}
      </ListGroup>
      <FieldError message={fieldState.error?.message} />
      <MemberSheet
        isVisible={isSheetVisible}
        excludedUserIds={userIds}
        onSelect={(userId) => field.onChange([...userIds, userId])}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </Section>
  );
}
