import { useFormContext, useWatch } from 'react-hook-form';
import { ScheduleAvatar } from '@/components/duty/ScheduleAvatar';
import { ErrorState, ListGroup, ListRow, Section, SkeletonList } from '@/components/ui';
import type { RotationFields } from '@/domain/rotation';
import type { Zone } from '@/domain/zone';
import { formatZoneName, formatZonePeriod } from '@/domain/zone-format';
import { useRotationPreview } from '@/hooks/duty/useRotationPreview';
import { useMembers } from '@/hooks/session/useMembers';
import { getErrorMessage } from '@/lib/api/api-error';

export function RotationPreview({ zone }: { zone: Zone }) {
  const { control } = useFormContext<RotationFields>();
  const { getMemberName } = useMembers();
  const fields = useWatch({ control, compute: (values: RotationFields) => values });
  const { isValid, shifts, error, retry } = useRotationPreview(fields);

  function renderContent() {
    if (isValid && error)
      return <ErrorState title="Couldn't load the preview" message={getErrorMessage(error)} onRetry={retry} />;
    if (isValid && !shifts) return <SkeletonList rowCount={2} />;
    return (
      <ListGroup hasDividers={false}>
        {!isValid && (
          <ListRow
            icon="calendar-blank-outline"
            title="No shifts yet"
            subtitle="Choose a member for each shift of the day, and hours that don't overlap."
          />
        )}
        {isValid &&
          shifts?.map((shift) => (
            <ListRow
              key={shift.start.getTime()}
              leading={<ScheduleAvatar userId={shift.userId} />}
              title={getMemberName(shift.userId)}
              subtitle={formatZonePeriod(zone, shift)}
            />
          ))}
      </ListGroup>
    );
  }

  return (
    <Section title="Preview" footer={`In ${formatZoneName(zone.timeZone)}, also when the clocks change.`}>
      {renderContent()}
    </Section>
  );
}
