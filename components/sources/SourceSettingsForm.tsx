import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { updateSourceEndpoint } from '@/domain/api/source-endpoints';
import { type Source, sourceSettingsSchema } from '@/domain/source';
import { useSourceCommand } from '@/hooks/sources/useSourceCommand';
import { applyServerErrors } from '@/lib/api/form-errors';
import { SourceFields } from './SourceFields';
import { SourceFormScreen } from './SourceFormScreen';

export function SourceSettingsForm({ source }: { source: Source }) {
  const navigation = useNavigation();
  const { name, defaultSeverity, defaultCategory, defaultAudience } = source;
  const form = useForm({
    resolver: zodResolver(sourceSettingsSchema),
    defaultValues: { name, defaultSeverity, defaultCategory, defaultAudience },
  });
  const command = useSourceCommand(updateSourceEndpoint, {
    onSuccess: () => navigation.goBack(),
    onError: (error) => applyServerErrors(form, error),
  });

  return (
    <SourceFormScreen
      title="Name and defaults"
      submitLabel="Save"
      formState={form.formState}
      command={command}
      onSubmit={form.handleSubmit((body) => command.mutate({ params: { sourceId: source.id }, body }))}
    >
      <SourceFields control={form.control} />
    </SourceFormScreen>
  );
}
