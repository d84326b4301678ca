import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import type { ScreenProps } from '@/app/navigation/routes';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { ManagerOnlyScreen } from '@/components/shell/ManagerOnlyScreen';
import { TimeZoneSheet } from '@/components/team/TimeZoneSheet';
import {
  Banner,
  Button,
  FieldError,
  FormTextField,
  PickerField,
  StackScreen,
  Text,
  UnsavedChangesGuard,
} from '@/components/ui';
import { teamSettingsSchema, updateTeamEndpoint } from '@/domain/api/team-endpoints';
import { formatZoneName } from '@/domain/zone-format';
import { useSession } from '@/hooks/session/useSession';
import { applyServerErrors } from '@/lib/api/form-errors';
import { useApiCommand } from '@/lib/api/useApiCommand';
import { showToast } from '@/lib/stores/toast-store';
import { formatTimeZone } from '@/lib/team/time-zone-search';

const TITLE = 'Team settings';

export function TeamSettingsScreen({ navigation }: ScreenProps<'TeamSettings'>) {
  const { team, isManager } = useSession();
  const [isChoosingZone, setIsChoosingZone] = useState(false);
  const form = useForm({
    resolver: zodResolver(teamSettingsSchema),
    defaultValues: { name: team.name, timeZone: team.timeZone },
  });
  const { errors, dirtyFields, isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  const { field: zoneField } = useController({ control: form.control, name: 'timeZone' });
  const update = useApiCommand(updateTeamEndpoint, { onError: (error) => applyServerErrors(form, error) });

  const submit = form.handleSubmit(async ({ name, timeZone }) => {
    // An untouched field is left out, so that it cannot undo another manager's change.
    const body = { name: dirtyFields.name ? name : undefined, timeZone: dirtyFields.timeZone ? timeZone : undefined };
    if (!(await update.mutateAsync({ body }).catch(() => null))) return;
    showToast('Team settings saved', { tone: 'success' });
    navigation.goBack();
  });

  if (!isManager) {
    return <ManagerOnlyScreen title={TITLE} message="Ask a manager to change the team's name or time zone." />;
  }
  return (
    <StackScreen
      title={TITLE}
      banner={<OfflineBanner />}
      footer={
        <>
          <FieldError message={errors.root?.server?.message} />
          <Button label="Save" size="large" isDisabled={!isDirty} isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <FormTextField control={form.control} name="name" label="Team name" returnKeyType="done" />
      <PickerField
        label="Time zone"
        value={formatTimeZone(zoneField.value)}
        error={errors.timeZone?.message}
        onPress={() => setIsChoosingZone(true)}
      />
      {dirtyFields.timeZone ? (
        <Banner
          tone="info"
          icon="calendar-sync-outline"
          title={`Rotations move to ${formatZoneName(zoneField.value)}`}
          message="A handoff at 08:00 stays at 08:00 local time. Shifts that were added one by one do not move."
        />
      ) : (
        <Text variant="bodySmall" color="textMuted">
          Shifts, handoffs and reports use this time zone, wherever a member&apos;s phone is.
        </Text>
      )}
      {isChoosingZone && (
        <TimeZoneSheet
          value={zoneField.value}
          onSelect={zoneField.onChange}
          onDismiss={() => setIsChoosingZone(false)}
        />
      )}
      <UnsavedChangesGuard hasChanges={isDirty && !isSubmitting && !isSubmitSuccessful} />
    </StackScreen>
  );
}
