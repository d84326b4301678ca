import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { type FieldError, get, useForm, useWatch } from 'react-hook-form';
import { updatePolicyEndpoint } from '@/domain/api/policy-endpoints';
import { type EscalationPolicy, escalationPolicySchema, getEscalationLevel } from '@/domain/escalation-policy';
import { useSession } from '@/hooks/session/useSession';
import { applyServerErrors } from '@/lib/api/form-errors';
import { useApiCommand } from '@/lib/api/useApiCommand';
import { playHaptic } from '@/lib/haptics';
import { showToast } from '@/lib/stores/toast-store';

export interface LevelErrors {
  channels?: string;
  recipients?: string;
}

export function usePolicyForm() {
  const navigation = useNavigation();
  const storedPolicy = useSession().team.escalationPolicy;
  const [selectedLevelNumber, selectLevel] = useState(1);
  const form = useForm({ resolver: zodResolver(escalationPolicySchema), defaultValues: storedPolicy });
  const { isDirty, isSubmitting, isSubmitSuccessful, errors } = form.formState;
  // `defaultValues` is complete, and every change sets a whole field.
  const policy = useWatch({ control: form.control }) as EscalationPolicy;

  // Follows another manager's edit, until this one has begun.
  useEffect(() => {
    if (!isDirty) form.reset(storedPolicy);
  }, [form, isDirty, storedPolicy]);

  function selectInvalidLevel() {
    const invalidLevel = policy.levels.find((_, index) => form.getFieldState(`levels.${index}`).invalid);
    if (invalidLevel) selectLevel(invalidLevel.level);
    playHaptic('error');
  }

  const { mutateAsync: updatePolicy } = useApiCommand(updatePolicyEndpoint, {
    onSuccess: () => {
      playHaptic('success');
      showToast('Policy saved. It applies to new alerts.', { tone: 'success' });
      navigation.goBack();
    },
    onError: (error) => {
      applyServerErrors(form, error);
      selectInvalidLevel();
    },
  });

  function changeField<Name extends keyof EscalationPolicy>(name: Name, value: EscalationPolicy[Name]) {
    form.setValue<keyof EscalationPolicy>(name, value, { shouldDirty: true, shouldValidate: true });
  }

  const level = getEscalationLevel(policy.levels, selectedLevelNumber);
  const getLevelError = (field: string): FieldError | undefined => get(errors, `levels.${level.level - 1}.${field}`);
  const levelErrors: LevelErrors = {
    channels: getLevelError('channels')?.message,
    recipients: getLevelError('recipientSelector.userIds')?.message,
  };

  return {
    policy,
    changeField,
    level,
    levelErrors,
    selectLevel,
    // `onError` has already put the failure on the form.
    savePolicy: form.handleSubmit((body) => updatePolicy({ body }).catch(() => undefined), selectInvalidLevel),
    saveError: errors.root?.server?.message,
    isSubmitting,
    hasChanges: isDirty && !isSubmitSuccessful,
  };
}
