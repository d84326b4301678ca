import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import type { ScreenProps } from '@/app/navigation/routes';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { ManagerOnlyScreen } from '@/components/shell/ManagerOnlyScreen';
import {
  Button,
  FieldError,
  FormTextField,
  ListGroup,
  OptionRow,
  Section,
  StackScreen,
  UnsavedChangesGuard,
} from '@/components/ui';
import { addMemberEndpoint, newMemberSchema } from '@/domain/api/team-endpoints';
import { roleSchema } from '@/domain/member';
import { useSession } from '@/hooks/session/useSession';
import { applyServerErrors } from '@/lib/api/form-errors';
import { useApiCommand } from '@/lib/api/useApiCommand';
import { showToast } from '@/lib/stores/toast-store';
import { ROLE_DETAILS } from '@/lib/team/member-status';

const TITLE = 'Add member';

export function AddMemberScreen({ navigation }: ScreenProps<'AddMember'>) {
  const { isManager } = useSession();
  const form = useForm({
    resolver: zodResolver(newMemberSchema),
    defaultValues: { displayName: '', email: '', role: 'responder' as const },
  });
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  const { field: roleField } = useController({ control: form.control, name: 'role' });
  const addition = useApiCommand(addMemberEndpoint, { onError: (error) => applyServerErrors(form, error) });

  const submit = form.handleSubmit(async (body) => {
    const member = await addition.mutateAsync({ body }).catch(() => null);
    if (!member) return;
    showToast(`Invitation on its way to ${member.email}`, { tone: 'success' });
    navigation.goBack();
  });

  if (!isManager) return <ManagerOnlyScreen title={TITLE} message="Ask a manager to add someone to the team." />;
  return (
    <StackScreen
      title={TITLE}
      leading="close"
      banner={<OfflineBanner />}
      footer={
        <>
          <FieldError message={errors.root?.server?.message} />
          <Button
            label="Send invitation"
            icon="email-fast-outline"
            size="large"
            isLoading={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormTextField
        control={form.control}
        name="email"
        label="Email address"
        hint="They get an invitation, and sign in with this address."
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Section title="Role">
        <ListGroup>
          {roleSchema.options.map((role) => (
            <OptionRow
              key={role}
              title={ROLE_DETAILS[role].label}
              subtitle={ROLE_DETAILS[role].description}
              isSelected={roleField.value === role}
              onPress={() => roleField.onChange(role)}
            />
          ))}
        </ListGroup>
      </Section>
      <UnsavedChangesGuard hasChanges={isDirty && !isSubmitting && !isSubmitSuccessful} />
    </StackScreen>
  );
}
