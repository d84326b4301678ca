import { useState } from 'react';
import { Column, ErrorState, ListGroup, ListRow, Pill, Section, SkeletonList } from '@/components/ui';
import { containsTime, getDurationMs } from '@/domain/period';
import { formatZoneName, formatZonePeriod } from '@/domain/zone-format';
import { useMembers } from '@/hooks/session/useMembers';
import { useSession } from '@/hooks/session/useSession';
import { UPCOMING_WEEK_COUNT, useUpcomingSchedule } from '@/hooks/team/useUpcomingSchedule';
import { getFirstName } from '@/lib/format/words';
import { formatDuration } from '@/lib/format/duration';

const COLLAPSED_SHIFT_COUNT = 3;

export function UpcomingShifts({ userId }: { userId: string }) {
  const { team } = useSession();
  const { getMemberName } = useMembers();
  const { schedule, error, retry } = useUpcomingSchedule();
  const [isExpanded, setIsExpanded] = useState(false);
  const shifts = schedule?.shifts.filter((shift) => shift.userId === userId) ?? [];
  const toggle = {
    label: isExpanded ? 'Show fewer' : `Show all ${shifts.length}`,
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <Section
      title="Upcoming shifts"
      action={shifts.length > COLLAPSED_SHIFT_COUNT ? toggle : undefined}
      footer={`Next ${UPCOMING_WEEK_COUNT} weeks, in ${formatZoneName(team.timeZone)}`}
    >
      {!schedule &&
        (error ? (
          <ErrorState title="Couldn't load the shifts" message={error.message} onRetry={retry} />
        ) : (
          <SkeletonList rowCount={2} />
        ))}
      {schedule && (
        <ListGroup>
          {shifts.length === 0 && <ListRow icon="calendar-blank-outline" title="No shift planned" />}
          {shifts.slice(0, isExpanded ? undefined : COLLAPSED_SHIFT_COUNT).map((shift) => (
            <ListRow
              key={shift.id}
              title={formatZonePeriod(schedule.zone, shift)}
              subtitle={formatDuration(getDurationMs(shift))}
              trailing={
                <Column gap="xs" align="flex-end">
                  {containsTime(shift, schedule.now) && <Pill label="Now" tone="success" />}
                  {shift.tier === 'backup' && <Pill label="Backup" />}
                  {shift.originalUserId !== null && (
                    <Pill label={`Covering ${getFirstName(getMemberName(shift.originalUserId))}`} tone="info" />
                  )}
                </Column>
              }
            />
          ))}
        </ListGroup>
      )}
    </Section>
  );
}
