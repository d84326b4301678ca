import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { OptionSheet, PickerField } from '@/components/ui';
import type { AlertParam } from '@/domain/alert';
import type { FieldMapping } from '@/domain/field-mapping';
import { truncateText } from '@/domain/text';

const UNMAPPED_LABEL = 'Not mapped';
const MAX_SAMPLE_LENGTH = 80;

interface PathFieldProps {
  control: Control<FieldMapping>;
  name: Exclude<keyof FieldMapping, 'recoveryValue'>;
  label: string;
  payloadFields: readonly AlertParam[];
}

export function PathField({ control, name, label, payloadFields }: PathFieldProps) {
  const { field, fieldState } = useController({ control, name });
  const [isChoosing, setIsChoosing] = useState(false);
  const isPathInPayload = field.value === '' || payloadFields.some(({ key }) => key === field.value);
  const options = [
    { value: '', label: UNMAPPED_LABEL },
    ...(isPathInPayload ? [] : [{ value: field.value, label: field.value, description: 'Not in the last event' }]),
    ...payloadFields.map(({ key, value }) => ({
      value: key,
      label: key,
      description: truncateText(value, MAX_SAMPLE_LENGTH),
    })),
  ];

  return (
    <>
      <PickerField
        label={label}
        value={field.value || UNMAPPED_LABEL}
        error={fieldState.error?.message}
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet
        isVisible={isChoosing}
        title={label}
        options={options}
        value={field.value}
        onSelect={field.onChange}
        onDismiss={() => setIsChoosing(false)}
      />
    </>
  );
}
