import { ConfirmedIconButton } from '@/components/sources/ConfirmedIconButton';
import { QueryPlaceholder } from '@/components/sources/QueryPlaceholder';
import { CopyField, EmptyState, IconTile, ListGroup, ListRow, Section } from '@/components/ui';
import type { ApiKey } from '@/domain/api-key';
import { listApiKeysEndpoint, revokeApiKeyEndpoint } from '@/domain/api/api-key-endpoints';
import { getOpenApiEndpoint } from '@/domain/api/openapi-endpoints';
import { useNow } from '@/hooks/useNow';
import { useApiCommand } from '@/lib/api/useApiCommand';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { formatDateTime } from '@/lib/format/time';
import { useServices } from '@/lib/services/app-services';

function ApiKeyRow({ apiKey: { id, name, suffix, createdAt } }: { apiKey: ApiKey }) {
  const nowMs = useNow(null).getTime();
  const revocation = useApiCommand(revokeApiKeyEndpoint, { invalidates: [listApiKeysEndpoint] });
  return (
    <ListRow
      leading={<IconTile icon="key-variant" tone="info" />}
      title={name}
      subtitle={`Ends in ${suffix}\nCreated ${formatDateTime(createdAt.getTime(), nowMs)}`}
      trailing={
        <ConfirmedIconButton
          icon="trash-can-outline"
          label={`Revoke ${name}`}
          color="critical"
          isLoading={revocation.isPending}
          dialog={{
            title: 'Revoke this key?',
            message: `Everything that uses ${name} stops working at once.`,
            confirmLabel: 'Revoke',
          }}
          onConfirm={() => revocation.mutate({ params: { apiKeyId: id } })}
        />
      }
    />
  );
}

export function ApiKeyList() {
  const { apiUrl } = useServices();
  const query = useApiQuery(listApiKeysEndpoint, {});

  if (!query.data) return <QueryPlaceholder query={query} errorTitle="Couldn't load your API keys" />;
  if (query.data.items.length === 0) {
    return (
      <EmptyState
        icon="key-outline"
        tone="info"
        title="No API keys"
        message="Create one to let a script or another system read and handle alerts as you."
      />
    );
  }
  return (
    <>
      <Section title="Your keys" footer="A key acts as you, with your role. It stops working if you leave the team.">
        <ListGroup>
          {query.data.items.map((apiKey) => (
            <ApiKeyRow key={apiKey.id} apiKey={apiKey} />
          ))}
        </ListGroup>
      </Section>
      <Section title="For developers">
        <CopyField label="API address" value={apiUrl} />
        <CopyField label="OpenAPI reference" value={apiUrl + getOpenApiEndpoint.path} />
      </Section>
    </>
  );
}
