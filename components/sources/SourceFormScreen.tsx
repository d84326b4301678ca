import type { ReactNode } from 'react';
import type { FieldValues, FormState } from 'react-hook-form';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { Button, FieldError, StackScreen, UnsavedChangesGuard } from '@/components/ui';

interface SourceFormScreenProps<Values extends FieldValues> {
  title: string;
  submitLabel: string;
  formState: FormState<Values>;
  command: { isPending: boolean; isSuccess: boolean };
  onSubmit: () => void;
  children: ReactNode;
}

/** The frame of a form whose `command` leaves the screen when it succeeds. */
export function SourceFormScreen<Values extends FieldValues>({
  title,
  submitLabel,
  formState: { isDirty, errors },
  command: { isPending, isSuccess },
  onSubmit,
  children,
}: SourceFormScreenProps<Values>) {
  const fieldNotice = Object.keys(errors).length > 0 ? 'Correct the marked fields first' : undefined;
  return (
    <StackScreen
      title={title}
      leading="close"
      banner={<OfflineBanner />}
      footer={
        <>
          <FieldError message={errors.root?.server?.message ?? fieldNotice} />
          <Button label={submitLabel} size="large" isLoading={isPending} onPress={onSubmit} />
        </>
      }
    >
      {children}
      <UnsavedChangesGuard hasChanges={isDirty && !isPending && !isSuccess} />
    </StackScreen>
  );
}
