import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { applyServerErrors } from '@/lib/api/form-errors';
import { playHaptic } from '@/lib/haptics';
import { showToast } from '@/lib/stores/toast-store';

/** The outcome handlers of a schedule form's commands: success closes the screen, and a refusal shows in the form. */
export function useScheduleSubmit<Values extends FieldValues>(form: UseFormReturn<Values>) {
  const navigation = useNavigation();
  const [isSaved, setIsSaved] = useState(false);
  const { isDirty, errors } = form.formState;

  // Leaves in an effect, so that the unsaved changes guard has been lifted first.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return {
    hasChanges: isDirty && !isSaved,
    serverError: errors.root?.server?.message,
    createHandlers: (successMessage: string) => ({
      onSuccess: () => {
        playHaptic('success');
        showToast(successMessage, { tone: 'success' });
        setIsSaved(true);
      },
      onError: (error: Error) => applyServerErrors(form, error),
    }),
  };
}

export type ScheduleSubmit = ReturnType<typeof useScheduleSubmit>;
