import { useState } from 'react';
import { PickerField } from '@/components/ui';
import { formatCalendarDate } from '@/domain/zone-format';
import { getServerNow } from '@/lib/stores/clock-store';
import { CalendarDatePicker } from './CalendarDatePicker';

interface DateFieldProps {
  label: string;
  /** A date such as "2027-03-22". */
  value: string;
  onChange: (date: string) => void;
}

export function DateField({ label, value, onChange }: DateFieldProps) {
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const isThisYear = value.startsWith(String(getServerNow().getFullYear()));
  return (
    <>
      <PickerField
        label={label}
        value={formatCalendarDate(value, isThisYear ? undefined : 'd MMM yyyy')}
        icon="calendar-outline"
        onPress={() => setIsPickerVisible(true)}
      />
      <CalendarDatePicker
        isVisible={isPickerVisible}
        value={value}
        onChange={onChange}
        onDismiss={() => setIsPickerVisible(false)}
      />
    </>
  );
}
