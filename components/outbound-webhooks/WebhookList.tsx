import { QueryPlaceholder } from '@/components/sources/QueryPlaceholder';
import { EmptyState, Section } from '@/components/ui';
import { listOutboundWebhooksEndpoint } from '@/domain/api/outbound-webhook-endpoints';
import { MINUTE_MS } from '@/domain/primitives';
import { usePollingInterval } from '@/hooks/sources/usePollingInterval';
import { useNow } from '@/hooks/useNow';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { WebhookCard } from './WebhookCard';

export function WebhookList() {
  const now = useNow(MINUTE_MS);
  const query = useApiQuery(listOutboundWebhooksEndpoint, {}, { refetchInterval: usePollingInterval(5) });

  if (!query.data) return <QueryPlaceholder query={query} errorTitle="Couldn't load your webhooks" />;
  if (query.data.items.length === 0) {
    return (
      <EmptyState
        icon="webhook"
        tone="info"
        title="No outbound webhooks"
        message="Add one to tell another system when an alert is created, acknowledged or closed."
      />
    );
  }
  return (
    <Section title="Receivers" footer="If a receiver is down, each event is retried for about 8 hours.">
      {query.data.items.map((webhook) => (
        <WebhookCard key={webhook.id} webhook={webhook} now={now} />
      ))}
    </Section>
  );
}
