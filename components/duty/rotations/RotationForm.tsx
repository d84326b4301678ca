import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import type { z } from 'zod';
import { DeleteButton } from '@/components/duty/forms/DeleteButton';
import { ScheduleFormScreen } from '@/components/duty/forms/ScheduleFormScreen';
import { TierField } from '@/components/duty/forms/TierField';
import { Banner, FormTextField } from '@/components/ui';
import {
  createRotationEndpoint,
  deleteRotationEndpoint,
  updateRotationEndpoint,
} from '@/domain/api/rotation-endpoints';
import { type Rotation, rotationInputSchema } from '@/domain/rotation';
import { getWeekStartDate, getZoneDate, type Zone } from '@/domain/zone';
import { useScheduleSubmit } from '@/hooks/duty/useScheduleSubmit';
import { useApiCommand } from '@/lib/api/useApiCommand';
import { DEFAULT_PATTERN } from '@/lib/duty/rotation-patterns';
import { getServerNow } from '@/lib/stores/clock-store';
import { CoverageFields } from './CoverageFields';
import { MemberOrderField } from './MemberOrderField';
import { RotationPreview } from './RotationPreview';
import { TurnFields } from './TurnFields';

interface RotationFormProps {
  title: string;
  zone: Zone;
  /** Absent for a new rotation. */
  rotation?: Rotation;
}

export function RotationForm({ title, zone, rotation }: RotationFormProps) {
  const startDate = getWeekStartDate(getZoneDate(zone, getServerNow()));
  const form = useForm<z.input<typeof rotationInputSchema>>({
    resolver: zodResolver(rotationInputSchema, undefined, { raw: true }),
    defaultValues: rotation ?? {
      ...DEFAULT_PATTERN.fields,
      name: '',
      userIds: [],
      startDate,
      intervalDays: 7,
      tier: 'primary',
    },
  });
  const submit = useScheduleSubmit(form);
  const createCommand = useApiCommand(createRotationEndpoint, submit.createHandlers('The next 12 months are planned'));
  const updateCommand = useApiCommand(updateRotationEndpoint, submit.createHandlers('Rotation saved'));
  const deleteCommand = useApiCommand(deleteRotationEndpoint, submit.createHandlers('Rotation deleted'));

  return (
    <FormProvider {...form}>
      <ScheduleFormScreen
        title={title}
        submit={submit}
        submitLabel="Save rotation"
        isSubmitting={createCommand.isPending || updateCommand.isPending}
        onSubmit={form.handleSubmit((body) =>
          rotation
            ? updateCommand.mutate({ params: { rotationId: rotation.id }, body })
            : createCommand.mutate({ body }),
        )}
      >
        {rotation && (
          <Banner
            tone="info"
            icon="information-outline"
            title="Changes apply from now on"
            message="Past shifts and swaps stay as they are."
          />
        )}
        <FormTextField control={form.control} name="name" label="Name" />
        <MemberOrderField />
        <CoverageFields />
        <TurnFields />
        <TierField />
        <RotationPreview zone={zone} />
        {rotation && (
          <DeleteButton
            label="Delete rotation"
            consequence="Its current shift ends now, and its future shifts are removed. Past shifts and swaps stay."
            isLoading={deleteCommand.isPending}
            onConfirm={() => deleteCommand.mutate({ params: { rotationId: rotation.id } })}
          />
        )}
      </ScheduleFormScreen>
    </FormProvider>
  );
}
