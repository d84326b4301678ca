import { useWatch, type UseFormReturn } from 'react-hook-form';
import { Banner, Button, Column, FormTextField, Logo, SegmentedControl, StackScreen, Text } from '@/components/ui';
import type { SignInAddress } from '@/domain/api/sign-in-endpoints';
import { useSignOutReason } from '@/hooks/session/useSignOutReason';
import { applyServerErrors } from '@/lib/api/form-errors';
import { spacing } from '@/lib/theme/tokens';
import { EMAIL_FIELD_PROPS, PHONE_FIELD_PROPS } from './field-props';
import { PasskeySignIn } from './PasskeySignIn';
import { RetryBanner } from './RetryBanner';

const METHOD_OPTIONS = [
  { value: 'email', label: 'Email' },
  { value: 'phone', label: 'Phone' },
] as const;

const FIELD_PROPS_BY_METHOD = {
  email: { ...EMAIL_FIELD_PROPS, hint: "We'll email you a code. There is no password." },
  phone: { ...PHONE_FIELD_PROPS, hint: "We'll text a code to the number in your profile." },
};

const SIGN_OUT_MESSAGES = {
  removed: 'Your account is no longer part of the team.',
  expired: "Your session has ended. Alerts won't ring on this phone until you sign in again.",
};

interface AddressStepProps {
  form: UseFormReturn<SignInAddress>;
  onSubmit: (address: SignInAddress) => Promise<void>;
}

export function AddressStep({ form, onSubmit }: AddressStepProps) {
  const signOutReason = useSignOutReason();
  const method = useWatch({ control: form.control, name: 'method' });
  const { errors, isSubmitting } = form.formState;
  const submitAddress = form.handleSubmit((address) =>
    onSubmit(address).catch((error) => applyServerErrors(form, error)),
  );

  function selectMethod(selectedMethod: SignInAddress['method']) {
    if (selectedMethod !== method) form.reset({ method: selectedMethod, address: '' });
  }

  return (
    <StackScreen leading="none" tone="neutral">
      <Column gap="sm" align="center" style={{ marginBottom: spacing.lg }}>
        <Logo />
        <Text variant="display" role="heading" align="center">
          Rousewell
        </Text>
        <Text color="textMuted" align="center">
          Alerts that reach whoever is on duty.
        </Text>
      </Column>
      {signOutReason && signOutReason !== 'requested' && (
        <Banner
          tone="major"
          icon="account-off-outline"
          title="You were signed out"
          message={SIGN_OUT_MESSAGES[signOutReason]}
        />
      )}
      <SegmentedControl label="Sign in by" options={METHOD_OPTIONS} value={method} onChange={selectMethod} />
      <FormTextField
        key={method}
        control={form.control}
        name="address"
        onSubmitEditing={submitAddress}
        {...FIELD_PROPS_BY_METHOD[method]}
      />
      <RetryBanner title="No code was sent" message={errors.root?.server?.message} onRetry={submitAddress} />
      <Button label="Send code" size="large" isLoading={isSubmitting} onPress={submitAddress} />
      <PasskeySignIn />
      <Column isFlexible justify="flex-end">
        <Text variant="bodySmall" color="textMuted" align="center">
          An account is required. If you have none, ask your team's manager to add you.
        </Text>
      </Column>
    </StackScreen>
  );
}
