import { format, parseISO } from 'date-fns';
import { useMemo, useState } from 'react';
import { PickerField } from '@/components/ui';
import { useServices } from '@/lib/services/app-services';

/** The picker needs a whole date. No zone changes its clocks on this one, so every time of day exists. */
const REFERENCE_DATE = '2025-01-15';

interface TimeFieldProps {
  label: string;
  /** A time of day such as "08:00". */
  value: string;
  onChange: (timeOfDay: string) => void;
}

export function TimeField({ label, value, onChange }: TimeFieldProps) {
  const { DateTimePicker } = useServices();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const pickerValue = useMemo(() => parseISO(`${REFERENCE_DATE}T${value}`), [value]);

  function confirmTime(time: Date) {
    setIsPickerVisible(false);
    onChange(format(time, 'HH:mm'));
  }

  return (
    <>
      <PickerField label={label} value={value} icon="clock-outline" onPress={() => setIsPickerVisible(true)} />
      <DateTimePicker
        isVisible={isPickerVisible}
        mode="time"
        value={pickerValue}
        onConfirm={confirmTime}
        onCancel={() => setIsPickerVisible(false)}
      />
    </>
  );
}
