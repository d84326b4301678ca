import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { ListGroup, OptionRow, Section } from '@/components/ui';
import { createSourceEndpoint } from '@/domain/api/source-endpoints';
import { SOURCE_DEFAULTS, type SourceKind, sourceKindSchema, sourceSettingsSchema } from '@/domain/source';
import { useSourceCommand } from '@/hooks/sources/useSourceCommand';
import { applyServerErrors } from '@/lib/api/form-errors';
import { SOURCE_KINDS } from './source-kinds';
import { SourceFields } from './SourceFields';
import { SourceFormScreen } from './SourceFormScreen';

export function NewSourceForm({ onCreated }: { onCreated: (sourceId: string) => void }) {
  const [selectedKind, setSelectedKind] = useState<SourceKind>('webhook');
  const form = useForm({
    resolver: zodResolver(sourceSettingsSchema),
    defaultValues: { name: '', ...SOURCE_DEFAULTS },
  });
  const command = useSourceCommand(createSourceEndpoint, {
    onSuccess: ({ id }) => onCreated(id),
    onError: (error) => applyServerErrors(form, error),
  });

  return (
    <SourceFormScreen
      title="New source"
      submitLabel="Create source"
      formState={form.formState}
      command={command}
      onSubmit={form.handleSubmit((settings) => command.mutate({ body: { ...settings, kind: selectedKind } }))}
    >
      <SourceFields control={form.control}>
        <Section title="How alerts arrive">
          <ListGroup>
            {sourceKindSchema.options.map((kind) => (
              <OptionRow
                key={kind}
                icon={SOURCE_KINDS[kind].icon}
                title={SOURCE_KINDS[kind].label}
                subtitle={SOURCE_KINDS[kind].description}
                isSelected={kind === selectedKind}
                onPress={() => setSelectedKind(kind)}
              />
            ))}
          </ListGroup>
        </Section>
      </SourceFields>
    </SourceFormScreen>
  );
}
