import { useController, useWatch } from 'react-hook-form';
import { DateField } from '@/components/duty/forms/DateField';
import { TimeField } from '@/components/duty/forms/TimeField';
import { ListGroup, ListRow, NumberStepper, Section } from '@/components/ui';
import { MAX_INTERVAL_DAYS, type RotationFields } from '@/domain/rotation';

/** When the first turn begins, and how long each lasts. */
export function TurnFields() {
  const startDate = useController<RotationFields, 'startDate'>({ name: 'startDate' }).field;
  const handoffTime = useController<RotationFields, 'handoffTime'>({ name: 'handoffTime' }).field;
  const intervalDays = useController<RotationFields, 'intervalDays'>({ name: 'intervalDays' }).field;
  const dailyHours = useWatch<RotationFields, 'dailyHours'>({ name: 'dailyHours' });
  const hasSeveralShifts = dailyHours !== null && dailyHours.length > 1;

  return (
    <Section
      title="Turns"
      footer={
        hasSeveralShifts
          ? 'The first members take the shifts in order. After each turn, everyone moves up one place.'
          : undefined
      }
    >
      <ListGroup>
        <ListRow
          title="Days per turn"
          trailing={
            <NumberStepper
              label="Days per turn"
              min={1}
              max={MAX_INTERVAL_DAYS}
              value={intervalDays.value}
              onChange={intervalDays.onChange}
            />
          }
        />
      </ListGroup>
      <DateField label="First turn starts" value={startDate.value} onChange={startDate.onChange} />
      {dailyHours === null && (
        <TimeField label="Handoff time" value={handoffTime.value} onChange={handoffTime.onChange} />
      )}
    </Section>
  );
}
