import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useSession } from '@/hooks/session/useSession';
import { useUserStorage } from '@/hooks/session/useUserStorage';
import { createEmptyDraft, loadDraft, newAlertFormSchema, removeDraft, saveDraft } from '@/lib/compose/alert-draft';
import type { NewAlert } from '@/lib/compose/raise-alert';
import { playHaptic } from '@/lib/haptics';
import { showToast } from '@/lib/stores/toast-store';

const reportDraftFailure = () =>
  showToast("Your draft can't be saved. You can still send the alert.", { tone: 'error' });

/** The New alert form. It is stored as a draft at every change, until `sendAlert` resolves to true. */
export function useAlertForm(sendAlert: (alert: NewAlert) => Promise<boolean>) {
  const { categories } = useSession().team;
  const storage = useUserStorage();
  const form = useForm({ resolver: zodResolver(newAlertFormSchema), defaultValues: createEmptyDraft(categories) });
  const { reset, subscribe, getValues, handleSubmit } = form;
  const [isDraftLoaded, setIsDraftLoaded] = useState(false);
  // The form reports changes during the closing transition, which would store the draft again.
  const isSent = useRef(false);

  useEffect(() => {
    void loadDraft(storage).then((draft) => {
      if (draft) reset(draft);
      setIsDraftLoaded(true);
    });
  }, [storage, reset]);

  useEffect(() => {
    if (!isDraftLoaded) return;
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        if (!isSent.current) saveDraft(storage, values).catch(reportDraftFailure);
      },
    });
  }, [isDraftLoaded, storage, subscribe]);

  function clearDraft(): void {
    const draft = getValues();
    reset(createEmptyDraft(categories));
    function restoreDraft(): void {
      reset(draft);
      // The toast can outlive the screen, and with it the subscription that stores changes.
      saveDraft(storage, draft).catch(reportDraftFailure);
    }
    showToast('Draft cleared', { action: { label: 'Undo', onPress: restoreDraft } });
  }

  const submit = () =>
    handleSubmit(
      async ({ photo, ...fields }) => {
        if (!(await sendAlert({ fields, photo }))) return;
        isSent.current = true;
        await removeDraft(storage);
      },
      () => playHaptic('error'),
    )();

  return { form, isDraftLoaded, submit, clearDraft };
}

export type AlertForm = ReturnType<typeof useAlertForm>['form'];
