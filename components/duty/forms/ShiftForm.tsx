import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import type { z } from 'zod';
import { Banner } from '@/components/ui';
import {
  createShiftEndpoint,
  deleteShiftEndpoint,
  shiftInputSchema,
  updateShiftEndpoint,
} from '@/domain/api/shift-endpoints';
import { containsTime } from '@/domain/period';
import type { Shift } from '@/domain/shift';
import type { Zone } from '@/domain/zone';
import { useScheduleSubmit } from '@/hooks/duty/useScheduleSubmit';
import { useApiCommand } from '@/lib/api/useApiCommand';
import { getServerNow } from '@/lib/stores/clock-store';
import { DeleteButton } from './DeleteButton';
import { MemberField } from './MemberField';
import { PeriodFields } from './PeriodFields';
import { ScheduleFormScreen } from './ScheduleFormScreen';
import { TierField } from './TierField';

interface ShiftFormProps {
  title: string;
  zone: Zone;
  defaultValues: z.input<typeof shiftInputSchema>;
  /** Absent for a new shift. */
  shift?: Shift;
}

export function ShiftForm({ title, zone, defaultValues, shift }: ShiftFormProps) {
  const form = useForm({ resolver: zodResolver(shiftInputSchema, undefined, { raw: true }), defaultValues });
  const submit = useScheduleSubmit(form);
  const isRunning = shift !== undefined && containsTime(shift, getServerNow());
  const createCommand = useApiCommand(createShiftEndpoint, submit.createHandlers('Shift added'));
  const updateCommand = useApiCommand(updateShiftEndpoint, submit.createHandlers('Shift saved'));
  const deleteCommand = useApiCommand(
    deleteShiftEndpoint,
    submit.createHandlers(isRunning ? 'Shift ended' : 'Shift deleted'),
  );

  return (
    <FormProvider {...form}>
      <ScheduleFormScreen
        title={title}
        submit={submit}
        submitLabel="Save shift"
        isSubmitting={createCommand.isPending || updateCommand.isPending}
        onSubmit={form.handleSubmit((body) =>
          shift ? updateCommand.mutate({ params: { shiftId: shift.id }, body }) : createCommand.mutate({ body }),
        )}
      >
        {shift?.rotationId && (
          <Banner
            tone="info"
            icon="calendar-sync"
            title="Part of a rotation"
            message="A change here applies to this shift only."
          />
        )}
        <MemberField label="Member" />
        <PeriodFields zone={zone} />
        <TierField />
        {shift && (
          <DeleteButton
            label={isRunning ? 'End shift now' : 'Delete shift'}
            confirmLabel={isRunning ? 'End shift' : undefined}
            consequence={
              isRunning ? 'The time up to now stays in the schedule.' : 'It is removed from the schedule for everybody.'
            }
            isLoading={deleteCommand.isPending}
            onConfirm={() => deleteCommand.mutate({ params: { shiftId: shift.id } })}
          />
        )}
      </ScheduleFormScreen>
    </FormProvider>
  );
}
