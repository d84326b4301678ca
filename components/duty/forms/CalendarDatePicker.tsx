import { format, parseISO } from 'date-fns';
import { useMemo } from 'react';
import { useServices } from '@/lib/services/app-services';

interface CalendarDatePickerProps {
  isVisible: boolean;
  /** A date such as "2027-03-22". */
  value: string;
  onChange: (date: string) => void;
  onDismiss: () => void;
}

/** Picks a date that belongs to no time zone. */
export function CalendarDatePicker({ isVisible, value, onChange, onDismiss }: CalendarDatePickerProps) {
  const { DateTimePicker } = useServices();
  // The open picker returns to `value` whenever it receives another Date object.
  const pickerValue = useMemo(() => parseISO(value), [value]);

  function confirmDate(date: Date) {
    onDismiss();
    onChange(format(date, 'yyyy-MM-dd'));
  }

  return (
    <DateTimePicker
      isVisible={isVisible}
      mode="date"
      value={pickerValue}
      onConfirm={confirmDate}
      onCancel={onDismiss}
    />
  );
}
