import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { FormTextField, Text } from '@/components/ui';
import { requestSwapEndpoint } from '@/domain/api/swap-endpoints';
import type { Shift } from '@/domain/shift';
import type { Zone } from '@/domain/zone';
import { useScheduleSubmit } from '@/hooks/duty/useScheduleSubmit';
import { useApiCommand } from '@/lib/api/useApiCommand';
import { toIsoPeriod } from '@/lib/duty/iso-period';
import { ScheduleFormScreen } from './ScheduleFormScreen';
import { ShiftPartFields } from './ShiftPartFields';

export function CoverRequestForm({ title, shift, zone }: { title: string; shift: Shift; zone: Zone }) {
  const form = useForm({
    resolver: zodResolver(requestSwapEndpoint.body, undefined, { raw: true }),
    defaultValues: { ...toIsoPeriod(shift), shiftId: shift.id, note: '' },
  });
  const submit = useScheduleSubmit(form);
  const request = useApiCommand(requestSwapEndpoint, submit.createHandlers('Your team has been asked'));

  return (
    <FormProvider {...form}>
      <ScheduleFormScreen
        title={title}
        submit={submit}
        submitLabel="Ask the team"
        isSubmitting={request.isPending}
        onSubmit={form.handleSubmit((body) => request.mutate({ body }))}
      >
        <ShiftPartFields shift={shift} zone={zone} />
        <FormTextField control={form.control} name="note" label="Note (optional)" multiline />
        <Text variant="bodySmall" color="textMuted">
          Everyone in the team is notified, and the first to accept takes over. Until then, the shift stays yours.
        </Text>
      </ScheduleFormScreen>
    </FormProvider>
  );
}
