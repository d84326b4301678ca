import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button, Column, type IconName, IconTile, StackScreen, Text, TextField } from '@/components/ui';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES, codeFormSchema, extractCode } from '@/domain/one-time-code';
import { getErrorMessage } from '@/lib/api/api-error';
import { applyServerErrors } from '@/lib/api/form-errors';
import { playHaptic } from '@/lib/haptics';
import { useBackButton } from '@/lib/navigation/useBackButton';
import { ResendButton } from './ResendButton';
import { RetryBanner } from './RetryBanner';

interface CodeStepProps {
  icon: IconName;
  title: string;
  /** Leads up to `address`. */
  introduction: string;
  address: string;
  resendAtMs: number;
  submitLabel: string;
  failureTitle: string;
  onSubmit: (code: string) => Promise<void>;
  onResend: () => Promise<void>;
  onBack: () => void;
}

/** Asks for a one-time code, and submits it as soon as it is complete. */
export function CodeStep({ onSubmit, onResend, onBack, ...props }: CodeStepProps) {
  const form = useForm({ resolver: zodResolver(codeFormSchema), defaultValues: { code: '' } });
  const {
    field: { ref, value },
    fieldState,
  } = useController({ control: form.control, name: 'code' });
  const { errors, isSubmitting } = form.formState;
  const resend = useMutation({ mutationFn: onResend, onSuccess: () => form.reset() });
  useBackButton(onBack);

  const submitCode = form.handleSubmit(({ code }) =>
    onSubmit(code).catch((error) => {
      playHaptic('error');
      applyServerErrors(form, error);
    }),
  );

  function changeText(text: string) {
    if (isSubmitting) return;
    const code = extractCode(text);
    // Validating each keystroke would report an incomplete code while the user corrects a wrong one.
    form.clearErrors();
    form.setValue('code', code ?? text);
    if (code !== null && code !== value) void submitCode();
  }

  return (
    <StackScreen
      onBack={onBack}
      footer={<Button label={props.submitLabel} size="large" isLoading={isSubmitting} onPress={submitCode} />}
    >
      <Column gap="sm" align="center">
        <IconTile icon={props.icon} tone="info" size={56} />
        <Text variant="title" role="heading" align="center">
          {props.title}
        </Text>
        <Column align="center">
          <Text color="textMuted" align="center">
            {props.introduction}
          </Text>
          <Text variant="bodyStrong" align="center">
            {props.address}
          </Text>
        </Column>
      </Column>
      <TextField
        ref={ref}
        label="Code"
        value={value}
        onChangeText={changeText}
        error={fieldState.error?.message}
        hint={`${CODE_LENGTH} digits. It works for ${CODE_LIFETIME_MINUTES} minutes.`}
        autoFocus
        keyboardType="number-pad"
        autoComplete="one-time-code"
        style={styles.code}
      />
      <RetryBanner title={props.failureTitle} message={errors.root?.server?.message} onRetry={submitCode} />
      {resend.error && (
        <RetryBanner
          title="No new code was sent"
          message={getErrorMessage(resend.error)}
          onRetry={() => resend.mutate()}
        />
      )}
      <ResendButton resendAtMs={props.resendAtMs} isLoading={resend.isPending} onPress={() => resend.mutate()} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ code: { fontSize: 24, fontWeight: '600', letterSpacing: 8 } });
