import { format, isValid, parse } from 'date-fns';
import { useState } from 'react';
import { BottomSheet, Button, TextField } from '@/components/ui';
import type { DateTimePickerProps } from '@/lib/services/date-time-picker';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm', datetime: 'yyyy-MM-dd HH:mm' };
const LABELS = { date: 'Date', time: 'Time', datetime: 'Date and time' };

/** Returns a date whose local fields show the wall time of `time` in `timeZone`. */
function toWallTime(time: Date, timeZone?: string): Date {
  return new Date(time.toLocaleString('sv-SE', { timeZone }).replace(' ', 'T'));
}

function fromWallTime(wallTime: Date, timeZone?: string): Date {
  const refineEstimate = (estimate: Date) => new Date(+estimate + +wallTime - +toWallTime(estimate, timeZone));
  // The second pass applies the right offset when the first estimate is across a daylight saving change.
  return refineEstimate(refineEstimate(wallTime));
}

/** A text field in place of the phone's picker, for the browser and for screen tests. */
export function PreviewDateTimePicker(props: DateTimePickerProps) {
  return props.isVisible ? <PickerSheet {...props} /> : null;
}

function PickerSheet({ mode, value, timeZone, onConfirm, onCancel }: DateTimePickerProps) {
  const initialWallTime = toWallTime(value, timeZone);
  const [text, setText] = useState(format(initialWallTime, PATTERNS[mode]));
  const wallTime = parse(text, PATTERNS[mode], initialWallTime);
  if (mode === 'date') wallTime.setHours(initialWallTime.getHours(), initialWallTime.getMinutes());

  return (
    <BottomSheet
      isVisible
      title={`Choose the ${LABELS[mode].toLowerCase()}`}
      onDismiss={onCancel}
      footer={
        <Button
          label="Confirm"
          size="large"
          isDisabled={!isValid(wallTime)}
          onPress={() => onConfirm(fromWallTime(wallTime, timeZone))}
        />
      }
    >
      <TextField label={LABELS[mode]} hint={PATTERNS[mode]} value={text} onChangeText={setText} />
    </BottomSheet>
  );
}
