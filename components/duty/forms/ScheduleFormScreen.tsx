import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { Banner, Button, FieldError, StackScreen, UnsavedChangesGuard } from '@/components/ui';
import type { ScheduleSubmit } from '@/hooks/duty/useScheduleSubmit';
import { useIsOffline } from '@/lib/stores/connectivity-store';

interface ScheduleFormScreenProps {
  title: string;
  submit: ScheduleSubmit;
  submitLabel: string;
  isSubmitting: boolean;
  onSubmit: () => void;
  children: ReactNode;
}

/** The frame of a schedule form, inside its `FormProvider`. */
export function ScheduleFormScreen({
  title,
  submit,
  submitLabel,
  isSubmitting,
  onSubmit,
  children,
}: ScheduleFormScreenProps) {
  const isOffline = useIsOffline();
  const hasErrors = Object.keys(useFormState().errors).length > 0;
  return (
    <StackScreen
      title={title}
      leading="close"
      footer={
        <>
          <FieldError message={submit.serverError ?? (hasErrors ? 'Correct the marked fields first' : undefined)} />
          <Button label={submitLabel} size="large" isLoading={isSubmitting} onPress={onSubmit} />
        </>
      }
    >
      {isOffline && (
        <Banner
          tone="major"
          icon="cloud-off-outline"
          title="Offline"
          message="You need a connection to change the schedule"
        />
      )}
      {children}
      <UnsavedChangesGuard hasChanges={submit.hasChanges} />
    </StackScreen>
  );
}
