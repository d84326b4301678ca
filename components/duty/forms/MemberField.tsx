import { useState } from 'react';
import { useController } from 'react-hook-form';
import { PickerField } from '@/components/ui';
import { useMembers } from '@/hooks/session/useMembers';
import { MemberSheet } from './MemberSheet';

/** The `userId` of the surrounding form. */
export function MemberField({ label, excludedUserIds }: { label: string; excludedUserIds?: string[] }) {
  const { field, fieldState } = useController<{ userId: string }>({ name: 'userId' });
  const { getMemberName } = useMembers();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        value={field.value === '' ? 'Not chosen yet' : getMemberName(field.value)}
        error={fieldState.error?.message}
        onPress={() => setIsSheetVisible(true)}
      />
      <MemberSheet
        isVisible={isSheetVisible}
        value={field.value}
        excludedUserIds={excludedUserIds}
        onSelect={field.onChange}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}
