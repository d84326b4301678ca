import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { PeriodFields } from '@/components/duty/forms/PeriodFields';
import { ScheduleFormScreen } from '@/components/duty/forms/ScheduleFormScreen';
import { ScheduleAvatar } from '@/components/duty/ScheduleAvatar';
import { Banner, FormTextField, ListGroup, ListRow } from '@/components/ui';
import { correctSessionEndpoint, getMemberHoursEndpoint, getTeamHoursEndpoint } from '@/domain/api/report-endpoints';
import type { DutySession } from '@/domain/duty-session';
import type { Zone } from '@/domain/zone';
import { useScheduleSubmit } from '@/hooks/duty/useScheduleSubmit';
import { useMembers } from '@/hooks/session/useMembers';
import { useApiCommand } from '@/lib/api/useApiCommand';
import { toIsoPeriod } from '@/lib/duty/iso-period';
import { formatSessionTimes } from '@/lib/reports/report-text';
import { getServerNow } from '@/lib/stores/clock-store';
import { CorrectionNote } from './CorrectionNote';

export function CorrectionForm({ title, session, zone }: { title: string; session: DutySession; zone: Zone }) {
  const memberName = useMembers().getMemberName(session.userId);
  const form = useForm({
    resolver: zodResolver(correctSessionEndpoint.body, undefined, { raw: true }),
    defaultValues: { ...toIsoPeriod({ start: session.start, end: session.end ?? getServerNow() }), reason: '' },
  });
  const submit = useScheduleSubmit(form);
  const correct = useApiCommand(correctSessionEndpoint, {
    ...submit.createHandlers('Session corrected'),
    invalidates: [getMemberHoursEndpoint, getTeamHoursEndpoint],
  });

  return (
    <FormProvider {...form}>
      <ScheduleFormScreen
        title={title}
        submit={submit}
        submitLabel="Save correction"
        isSubmitting={correct.isPending}
        onSubmit={form.handleSubmit((body) => correct.mutate({ params: { sessionId: session.id }, body }))}
      >
        {session.end === null && (
          <Banner
            tone="major"
            icon="timer-alert-outline"
            title="This session is still running"
            message={`Saving ends it and takes ${memberName} off duty.`}
          />
        )}
        <ListGroup>
          <ListRow
            leading={<ScheduleAvatar userId={session.userId} />}
            title={memberName}
            subtitle={formatSessionTimes(zone, session.start, session.end)}
          />
        </ListGroup>
        {session.correction && <CorrectionNote correction={session.correction} zone={zone} />}
        <PeriodFields zone={zone} />
        <FormTextField
          control={form.control}
          name="reason"
          label="Reason"
          hint="The member sees the reason, your name and the times as first recorded."
          multiline
        />
      </ScheduleFormScreen>
    </FormProvider>
  );
}
