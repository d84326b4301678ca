import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { Text } from '@/components/ui';
import { overrideShiftEndpoint } from '@/domain/api/swap-endpoints';
import type { Shift } from '@/domain/shift';
import type { Zone } from '@/domain/zone';
import { useScheduleSubmit } from '@/hooks/duty/useScheduleSubmit';
import { useApiCommand } from '@/lib/api/useApiCommand';
import { toIsoPeriod } from '@/lib/duty/iso-period';
import { MemberField } from './MemberField';
import { ScheduleFormScreen } from './ScheduleFormScreen';
import { ShiftPartFields } from './ShiftPartFields';

export function OverrideForm({ title, shift, zone }: { title: string; shift: Shift; zone: Zone }) {
  const form = useForm({
    resolver: zodResolver(overrideShiftEndpoint.body, undefined, { raw: true }),
    defaultValues: { ...toIsoPeriod(shift), userId: '' },
  });
  const submit = useScheduleSubmit(form);
  const override = useApiCommand(overrideShiftEndpoint, submit.createHandlers('Shift reassigned'));

  return (
    <FormProvider {...form}>
      <ScheduleFormScreen
        title={title}
        submit={submit}
        submitLabel="Reassign shift"
        isSubmitting={override.isPending}
        onSubmit={form.handleSubmit((body) => override.mutate({ params: { shiftId: shift.id }, body }))}
      >
        <ShiftPartFields shift={shift} zone={zone} />
        <MemberField label="Covered by" excludedUserIds={[shift.userId]} />
        <Text variant="bodySmall" color="textMuted">
          Both members are notified. The change stays when the rotation is edited.
        </Text>
      </ScheduleFormScreen>
    </FormProvider>
  );
}
