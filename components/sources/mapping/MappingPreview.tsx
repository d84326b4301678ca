import { keepPreviousData } from '@tanstack/react-query';
import { type Control, useWatch } from 'react-hook-form';
import { SEVERITY_ICONS } from '@/components/alerts/severity-options';
import { Banner, Card, Column, IconTile, Row, SkeletonList, Text } from '@/components/ui';
import { type EventPreview, previewFieldMappingEndpoint } from '@/domain/api/source-endpoints';
import { EMPTY_FIELD_MAPPING, type FieldMapping, fieldMappingSchema } from '@/domain/field-mapping';
import { SEVERITY_LABELS } from '@/domain/severity';
import { useApiQuery } from '@/lib/api/useApiQuery';

const EFFECT_BY_ACTION = { resolve: 'Closes', acknowledge: 'Acknowledges', annotate: 'Adds a note to' };

function EventCard({ event }: { event: EventPreview | null }) {
  if (!event) return <Banner tone="neutral" icon="minus-circle-outline" title="This event would change no alert" />;
  if (event.action !== 'trigger') {
    const title = `${EFFECT_BY_ACTION[event.action]} the alert with the key ${event.dedupKey}`;
    return <Banner tone="success" icon="check-circle-outline" title={title} />;
  }
  const { title, text, severity, dedupKey } = event;
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={SEVERITY_ICONS[severity]} tone={severity} />
        <Column isFlexible>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="bodySmall" color="textMuted" numberOfLines={1}>
            {`${SEVERITY_LABELS[severity]} · ${dedupKey ? `Key ${dedupKey}` : 'No key'}`}
          </Text>
        </Column>
      </Row>
      {text !== '' && (
        <Text variant="bodySmall" numberOfLines={3}>
          {text}
        </Text>
      )}
    </Card>
  );
}

/** The server reads the last payload with the form's mapping, exactly as it will read the next one. */
export function MappingPreview({ sourceId, control }: { sourceId: string; control: Control<FieldMapping> }) {
  const fieldMapping = fieldMappingSchema.safeParse(useWatch({ control }));
  const { data, error, refetch } = useApiQuery(
    previewFieldMappingEndpoint,
    { params: { sourceId }, query: fieldMapping.data ?? EMPTY_FIELD_MAPPING },
    { enabled: fieldMapping.success, placeholderData: keepPreviousData },
  );

  if (!fieldMapping.success) {
    const [issue] = fieldMapping.error.issues;
    return <Banner tone="neutral" icon="information-outline" title="No preview yet" message={issue?.message} />;
  }
  if (error) {
    const action = { label: 'Retry', onPress: refetch };
    return <Banner tone="critical" icon="alert-circle-outline" title="The preview didn't load" action={action} />;
  }
  return data ? <EventCard event={data.event} /> : <SkeletonList rowCount={1} />;
}
