import { TimeField } from '@/components/duty/forms/TimeField';
import { Button, Column, IconButton, ListGroup, Row, SwitchRow } from '@/components/ui';
import { type DailyShift, MAX_DAILY_SHIFT_COUNT } from '@/domain/rotation';

const FIRST_SHIFT: DailyShift = { start: '08:00', end: '16:00' };

interface DailyHoursFieldProps {
  /** Empty means around the clock. */
  value: DailyShift[];
  onChange: (dailyHours: DailyShift[]) => void;
}

export function DailyHoursField({ value, onChange }: DailyHoursFieldProps) {
  const [firstShift] = value;
  const lastShift = value.at(-1);

  function changeShift(index: number, fields: Partial<DailyShift>) {
    onChange(value.map((shift, otherIndex) => (otherIndex === index ? { ...shift, ...fields } : shift)));
  }

  return (
    <>
      <ListGroup>
        <SwitchRow
          title="Around the clock"
          value={value.length === 0}
          onValueChange={(isOn) => onChange(isOn ? [] : [FIRST_SHIFT])}
        />
      </ListGroup>
      {value.map((shift, index) => (
        <Row key={index}>
          <Column isFlexible>
            <TimeField
              label={`Start ${index + 1}`}
              value={shift.start}
              onChange={(start) => changeShift(index, { start })}
            />
          </Column>
          <Column isFlexible>
            <TimeField label={`End ${index + 1}`} value={shift.end} onChange={(end) => changeShift(index, { end })} />
          </Column>
          {value.length > 1 && (
            <IconButton
              icon="close"
              label={`Remove shift ${index + 1}`}
              color="textMuted"
              onPress={() => onChange(value.filter((other) => other !== shift))}
            />
          )}
        </Row>
      ))}
      {firstShift && lastShift && value.length < MAX_DAILY_SHIFT_COUNT && (
        <Button
          label="Add a shift to the day"
          variant="secondary"
          icon="plus"
          onPress={() => onChange([...value, { start: lastShift.end, end: firstShift.start }])}
        />
      )}
    </>
  );
}
