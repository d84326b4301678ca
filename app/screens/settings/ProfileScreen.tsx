import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import type { ScreenProps } from '@/app/navigation/routes';
import { ChannelsSection } from '@/components/settings/ChannelsSection';
import { ProfilePhoto } from '@/components/settings/ProfilePhoto';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { RetryBanner } from '@/components/sign-in/RetryBanner';
import { Button, FormTextField, ListGroup, ListRow, Section, StackScreen, UnsavedChangesGuard } from '@/components/ui';
import { displayNameSchema } from '@/domain/profile';
import { useUpdateProfile } from '@/hooks/accounts/useUpdateProfile';
import { useSession } from '@/hooks/session/useSession';
import { applyServerErrors } from '@/lib/api/form-errors';
import { showToast } from '@/lib/stores/toast-store';

const nameFormSchema = z.object({ displayName: displayNameSchema });

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const { member } = useSession();
  const updateProfile = useUpdateProfile();
  const form = useForm({ resolver: zodResolver(nameFormSchema), defaultValues: { displayName: member.displayName } });
  const { errors, isDirty, isSubmitting } = form.formState;

  const saveName = form.handleSubmit(async (fields) => {
    try {
      await updateProfile(fields);
      form.reset(fields);
      Keyboard.dismiss();
      showToast('Name saved', { tone: 'success' });
    } catch (error) {
      applyServerErrors(form, error);
    }
  });

  return (
    <StackScreen
      title="Profile"
      banner={<OfflineBanner />}
      footer={isDirty && <Button label="Save name" size="large" isLoading={isSubmitting} onPress={saveName} />}
    >
      <ProfilePhoto />
      <FormTextField
        control={form.control}
        name="displayName"
        label="Name"
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={saveName}
      />
      <RetryBanner title="Your name isn't saved yet" message={errors.root?.server?.message} onRetry={saveName} />
      <Section title="Contact">
        <ListGroup>
          <ListRow icon="email-outline" title="Email" subtitle={member.email} />
          <ListRow
            icon="cellphone"
            title="Phone number"
            subtitle={member.phone ?? 'Add one for texts and calls'}
            onPress={() => navigation.navigate('PhoneNumber')}
          />
        </ListGroup>
      </Section>
      <ChannelsSection />
      <UnsavedChangesGuard hasChanges={isDirty} />
    </StackScreen>
  );
}
