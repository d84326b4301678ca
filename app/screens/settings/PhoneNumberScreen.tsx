import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { ScreenProps } from '@/app/navigation/routes';
import { RemovePhoneButton } from '@/components/settings/RemovePhoneButton';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { CodeStep } from '@/components/sign-in/CodeStep';
import { PHONE_FIELD_PROPS } from '@/components/sign-in/field-props';
import { RetryBanner } from '@/components/sign-in/RetryBanner';
import { Button, FormTextField, ListGroup, ListRow, Section, StackScreen, Text } from '@/components/ui';
import { confirmPhoneEndpoint, requestPhoneCodeEndpoint } from '@/domain/api/account-endpoints';
import { useCodeRequest } from '@/hooks/accounts/useCodeRequest';
import { useSession } from '@/hooks/session/useSession';
import { applyServerErrors } from '@/lib/api/form-errors';
import { useApiCommand } from '@/lib/api/useApiCommand';
import { getDeviceRegion } from '@/lib/device-region';
import { useServices } from '@/lib/services/app-services';
import { showToast } from '@/lib/stores/toast-store';

export function PhoneNumberScreen({ navigation }: ScreenProps<'PhoneNumber'>) {
  const { api } = useServices();
  const { member } = useSession();
  const form = useForm({ resolver: zodResolver(requestPhoneCodeEndpoint.body), defaultValues: { phone: '' } });
  const { errors, isSubmitting } = form.formState;
  const { sentCode, requestCode, discardCode } = useCodeRequest((phone: string) =>
    api.call(requestPhoneCodeEndpoint, { body: { phone, region: getDeviceRegion() } }),
  );
  const submitPhone = form.handleSubmit(({ phone }) =>
    requestCode(phone).catch((error) => applyServerErrors(form, error)),
  );

  function finishWith(message: string) {
    showToast(message, { tone: 'success' });
    if (navigation.isFocused()) navigation.goBack();
  }

  const confirmation = useApiCommand(confirmPhoneEndpoint, {
    onSuccess: () => finishWith('Number verified'),
    // `CodeStep` shows the error.
    onError: () => undefined,
  });

  if (sentCode) {
    return (
      <CodeStep
        icon="message-text-outline"
        title="Check your messages"
        introduction="A code is on its way to"
        address={sentCode.address}
        resendAtMs={sentCode.resendAtMs}
        submitLabel="Verify number"
        failureTitle="Your number wasn't changed"
        onSubmit={(code) => confirmation.mutateAsync({ body: { code } })}
        onResend={() => requestCode(sentCode.input)}
        onBack={discardCode}
      />
    );
  }

  return (
    <StackScreen
      title="Phone number"
      banner={<OfflineBanner />}
      footer={<Button label="Send code" size="large" isLoading={isSubmitting} onPress={submitPhone} />}
    >
      <Text color="textMuted">Your number is for alert texts and calls, for signing in, and for your teammates.</Text>
      {member.phone !== null && (
        <Section title="Your number">
          <ListGroup>
            <ListRow
              title={member.phone}
              subtitle="Verified"
              trailing={<RemovePhoneButton onRemoved={() => finishWith('Number removed')} />}
            />
          </ListGroup>
        </Section>
      )}
      <Section title={member.phone === null ? 'Add a number' : 'Change it'}>
        <FormTextField
          {...PHONE_FIELD_PROPS}
          control={form.control}
          name="phone"
          hint="We'll text you a code to check that it's yours."
          onSubmitEditing={submitPhone}
        />
      </Section>
      <RetryBanner title="No code was sent" message={errors.root?.server?.message} onRetry={submitPhone} />
    </StackScreen>
  );
}
