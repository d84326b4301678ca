import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Banner, BottomSheet, Button, CopyField, FormTextField, Section } from '@/components/ui';
import { type LastPayload, setFieldMappingEndpoint, type SourceDetails } from '@/domain/api/source-endpoints';
import { EMPTY_FIELD_MAPPING, type FieldMapping, fieldMappingSchema } from '@/domain/field-mapping';
import { useSourceCommand } from '@/hooks/sources/useSourceCommand';
import { applyServerErrors } from '@/lib/api/form-errors';
import { SourceFormScreen } from '../SourceFormScreen';
import { MappingPreview } from './MappingPreview';
import { PathField } from './PathField';

export function MappingForm({ source, lastPayload }: { source: SourceDetails; lastPayload: LastPayload }) {
  const navigation = useNavigation();
  const [isPayloadVisible, setIsPayloadVisible] = useState(false);
  const form = useForm({
    resolver: zodResolver(fieldMappingSchema),
    defaultValues: source.fieldMapping ?? EMPTY_FIELD_MAPPING,
  });
  const command = useSourceCommand(setFieldMappingEndpoint, {
    onSuccess: () => navigation.goBack(),
    onError: (error) => applyServerErrors(form, error),
  });
  const pathProps = { control: form.control, payloadFields: lastPayload.fields };

  function saveMapping(values: FieldMapping) {
    const { recoveryValue, ...paths } = values;
    const fieldMapping = Object.values(paths).some(Boolean) ? values : null;
    command.mutate({ params: { sourceId: source.id }, body: { fieldMapping } });
  }

  return (
    <SourceFormScreen
      title="Field mapping"
      submitLabel="Save mapping"
      formState={form.formState}
      command={command}
      onSubmit={form.handleSubmit(saveMapping)}
    >
      {lastPayload.isBuiltInFormat && (
        <Banner
          tone="info"
          icon="information-outline"
          title="This format needs no mapping"
          message="Rousewell already reads it. A mapping applies only to other JSON."
        />
      )}
      <Section
        title="Preview of the last event"
        action={{ label: 'Show JSON', onPress: () => setIsPayloadVisible(true) }}
      >
        <MappingPreview sourceId={source.id} control={form.control} />
      </Section>
      <Section title="Alert" footer="Events with the same key count on one alert.">
        <PathField {...pathProps} name="titlePath" label="Title" />
        <PathField {...pathProps} name="textPath" label="Text" />
        <PathField {...pathProps} name="severityPath" label="Severity" />
        <PathField {...pathProps} name="dedupKeyPath" label="Key" />
      </Section>
      <Section title="Recovery" footer="The alert closes when this field has this value.">
        <PathField {...pathProps} name="recoveryPath" label="Recovery field" />
        <FormTextField
          control={form.control}
          name="recoveryValue"
          label="Recovery value"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Section>
      {source.fieldMapping && (
        <Button
          label="Clear all fields"
          variant="secondary"
          onPress={() => form.reset(EMPTY_FIELD_MAPPING, { keepDefaultValues: true })}
        />
      )}
      <BottomSheet isVisible={isPayloadVisible} title="Last event" onDismiss={() => setIsPayloadVisible(false)}>
        {isPayloadVisible && <CopyField label="JSON" value={JSON.stringify(JSON.parse(lastPayload.json), null, 2)} />}
      </BottomSheet>
    </SourceFormScreen>
  );
}
