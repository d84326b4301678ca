import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useController, useForm } from 'react-hook-form';
import { DateField } from '@/components/duty/forms/DateField';
import { BottomSheet, Button, Column, FieldError } from '@/components/ui';
import { type DateRange, dateRangeSchema } from '@/domain/date-range';

interface CustomRangeSheetProps {
  initialRange: DateRange;
  onApply: (range: DateRange) => void;
  onDismiss: () => void;
}

export function CustomRangeSheet({ initialRange, onApply, onDismiss }: CustomRangeSheetProps) {
  const { control, handleSubmit } = useForm({ resolver: zodResolver(dateRangeSchema), defaultValues: initialRange });
  const applyRange = handleSubmit((range) => {
    onDismiss();
    onApply(range);
  });

  return (
    <BottomSheet
      isVisible
      title="Choose dates"
      onDismiss={onDismiss}
      footer={<Button label="Show report" size="large" onPress={applyRange} />}
    >
      <RangeDateField control={control} name="from" label="First day" />
      <RangeDateField control={control} name="to" label="Last day" />
    </BottomSheet>
  );
}

interface RangeDateFieldProps {
  control: Control<DateRange>;
  name: keyof DateRange;
  label: string;
}

function RangeDateField({ control, name, label }: RangeDateFieldProps) {
  // Errors about the pair of dates are shown at `to`, so a new `from` validates it again.
  const { field, fieldState } = useController({ control, name, rules: { deps: 'to' } });
  return (
    <Column gap="xs">
      <DateField label={label} value={field.value} onChange={field.onChange} />
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}
