import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { ScheduleAvatar } from '@/components/duty/ScheduleAvatar';
import { ListGroup, ListRow, SegmentedControl } from '@/components/ui';
import type { Shift } from '@/domain/shift';
import type { Zone } from '@/domain/zone';
import { formatZonePeriod } from '@/domain/zone-format';
import { useMembers } from '@/hooks/session/useMembers';
import type { IsoPeriod } from '@/lib/duty/iso-period';
import { PeriodFields } from './PeriodFields';

const EXTENT_OPTIONS = [
  { value: 'whole', label: 'Whole shift' },
  { value: 'part', label: 'Part of it' },
] as const;

/** Shows `shift`, and narrows the surrounding form's `start` and `end`, whose defaults are the shift's own. */
export function ShiftPartFields({ shift, zone }: { shift: Shift; zone: Zone }) {
  const { resetField, formState } = useFormContext<IsoPeriod>();
  const { getMemberName } = useMembers();
  const [chosenExtent, setChosenExtent] = useState<'whole' | 'part'>('whole');
  // The server refuses the default times if a manager has moved the shift meanwhile.
  const extent = formState.errors.start || formState.errors.end ? 'part' : chosenExtent;

  function changeExtent(newExtent: typeof extent) {
    resetField('start');
    resetField('end');
    setChosenExtent(newExtent);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          leading={<ScheduleAvatar userId={shift.userId} />}
          title={getMemberName(shift.userId)}
          subtitle={formatZonePeriod(zone, shift)}
        />
      </ListGroup>
      <SegmentedControl label="How much" options={EXTENT_OPTIONS} value={extent} onChange={changeExtent} />
      {extent === 'part' && <PeriodFields zone={zone} />}
    </>
  );
}
