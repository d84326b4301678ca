import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { BottomSheet, Button, ConfirmDialog, FieldError, FormTextField, Section } from '@/components/ui';
import { handoverNoteSchema } from '@/domain/handover';
import type { DutyToggle } from '@/hooks/duty/useDutyToggle';
import { useHandoverAlerts } from '@/hooks/duty/useHandoverAlerts';
import { HandoverAlertList } from './HandoverAlertList';
import { OffDutyNotice } from './OffDutyNotice';

const formSchema = z.object({ note: handoverNoteSchema });

export function GoOffDutySheet({ duty }: { duty: DutyToggle }) {
  const alerts = useHandoverAlerts();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { note: '' },
  });

  return (
    <>
      <BottomSheet
        isVisible
        title="Go off duty?"
        onDismiss={formState.isDirty ? () => setIsConfirmingDiscard(true) : duty.dismissPrompt}
        footer={
          <>
            <FieldError message={duty.errorMessage} />
            <Button
              label="Go off duty"
              size="large"
              isLoading={duty.isPending}
              onPress={handleSubmit(({ note }) => duty.goOffDuty(note))}
            />
          </>
        }
      >
        <OffDutyNotice />
        <FormTextField
          control={control}
          name="note"
          label="Handover note (optional)"
          hint="The team sees it on the Duty tab."
          multiline
        />
        {alerts.length > 0 && (
          <Section title="Not closed yet">
            <HandoverAlertList alerts={alerts} />
          </Section>
        )}
      </BottomSheet>
      <ConfirmDialog
        isVisible={isConfirmingDiscard}
        title="Discard your note?"
        message="You stay on duty, and the note is not sent."
        confirmLabel="Discard"
        cancelLabel="Keep writing"
        isDestructive
        onConfirm={duty.dismissPrompt}
        onDismiss={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
