import ModalDateTimePicker from 'react-native-modal-datetime-picker';
import { useTheme } from 'react-native-paper';
import type { DateTimePickerProps } from '@/lib/services/date-time-picker';

export function NativeDateTimePicker({ value, timeZone, ...props }: DateTimePickerProps) {
  const { dark } = useTheme();
  return (
    <ModalDateTimePicker
      {...props}
      date={value}
      timeZoneName={timeZone}
      isDarkModeEnabled={dark}
      themeVariant={dark ? 'dark' : 'light'}
    />
  );
}
