import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { BottomSheet, Button, FormTextField, UnsavedChangesGuard } from '@/components/ui';
import { annotationInputSchema } from '@/domain/api/alert-endpoints';
import { useOutbox } from '@/hooks/outbox/useOutbox';
import { generateId } from '@/lib/generate-id';
import { playHaptic } from '@/lib/haptics';

interface AnnotationSheetProps {
  alertId: string;
  isVisible: boolean;
  onDismiss: () => void;
}

/** The form outlives the sheet, so that a dismissed note is still there when the sheet opens again. */
export function AnnotationSheet({ alertId, isVisible, onDismiss }: AnnotationSheetProps) {
  const outbox = useOutbox();
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(annotationInputSchema),
    defaultValues: { text: '' },
  });

  const submitAnnotation = handleSubmit(async ({ text }) => {
    if (!(await outbox.enqueue('annotate', { alertId, annotationId: generateId(), text }))) return;
    playHaptic('medium');
    reset();
    onDismiss();
  });

  return (
    <>
      <BottomSheet
        isVisible={isVisible}
        title="Add a note"
        onDismiss={onDismiss}
        footer={<Button label="Add note" size="large" isLoading={formState.isSubmitting} onPress={submitAnnotation} />}
      >
        <FormTextField
          control={control}
          name="text"
          label="Note"
          hint="Everyone on your team can read it."
          multiline
          autoFocus
        />
      </BottomSheet>
      <UnsavedChangesGuard hasChanges={formState.isDirty} />
    </>
  );
}
