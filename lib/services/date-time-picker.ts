/** A modal picker. */
export interface DateTimePickerProps {
  isVisible: boolean;
  mode: 'date' | 'time' | 'datetime';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** The IANA zone in which `value` is shown and entered. Defaults to the phone's. */
  timeZone?: string;
  onConfirm(value: Date): void;
  onCancel(): void;
}
