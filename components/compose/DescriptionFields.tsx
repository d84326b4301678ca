import { useWatch } from 'react-hook-form';
import { FormTextField, Section } from '@/components/ui';
import type { AlertForm } from '@/hooks/compose/useAlertForm';
import { hasContent } from '@/lib/compose/alert-draft';

interface DescriptionFieldsProps {
  form: AlertForm;
  title: string;
  onClear: () => void;
}

export function DescriptionFields({ form: { control, setFocus }, title, onClear }: DescriptionFieldsProps) {
  const canClear = useWatch({ control, compute: hasContent });
  return (
    <Section title={title} action={canClear ? { label: 'Clear draft', onPress: onClear } : undefined}>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('text')}
      />
      <FormTextField control={control} name="text" label="Details (optional)" multiline />
    </Section>
  );
}
