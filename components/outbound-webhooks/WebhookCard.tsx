import { ConfirmedIconButton } from '@/components/sources/ConfirmedIconButton';
import { Banner, Card, Column, IconTile, Row, Text } from '@/components/ui';
import {
  deleteOutboundWebhookEndpoint,
  listOutboundWebhooksEndpoint,
  testOutboundWebhookEndpoint,
} from '@/domain/api/outbound-webhook-endpoints';
import type { OutboundWebhook } from '@/domain/outbound-webhook';
import { useApiCommand } from '@/lib/api/useApiCommand';
import { formatAge } from '@/lib/format/time';
import { showToast } from '@/lib/stores/toast-store';
import { describeEvents, describeResult } from './webhook-text';

function getResultAppearance({ lastResult }: OutboundWebhook, now: Date) {
  if (!lastResult) return { tone: 'neutral', icon: 'clock-outline', title: 'Nothing sent yet' } as const;
  const text = { title: describeResult(lastResult), message: formatAge(lastResult.at.getTime(), now.getTime()) };
  return lastResult.outcome === 'delivered'
    ? ({ ...text, tone: 'success', icon: 'check-circle' } as const)
    : ({ ...text, tone: 'critical', icon: 'alert-circle' } as const);
}

export function WebhookCard({ webhook, now }: { webhook: OutboundWebhook; now: Date }) {
  const params = { webhookId: webhook.id };
  const deletion = useApiCommand(deleteOutboundWebhookEndpoint, { invalidates: [listOutboundWebhooksEndpoint] });
  const testEvent = useApiCommand(testOutboundWebhookEndpoint, {
    onSuccess: () => showToast('A test event is on its way. The result appears here.'),
  });

  return (
    <Card>
      <Row gap="md">
        <IconTile icon="webhook" tone="info" />
        <Column isFlexible>
          <Text variant="label" numberOfLines={3}>
            {webhook.url}
          </Text>
          <Text variant="bodySmall" color="textMuted">
            {describeEvents(webhook.events)}
          </Text>
        </Column>
        <ConfirmedIconButton
          icon="trash-can-outline"
          label={`Delete ${webhook.url}`}
          color="critical"
          isLoading={deletion.isPending}
          dialog={{
            title: 'Delete this webhook?',
            message: 'It gets no more events, including those that are waiting for a retry.',
            confirmLabel: 'Delete',
          }}
          onConfirm={() => deletion.mutate({ params })}
        />
      </Row>
      <Banner
        {...getResultAppearance(webhook, now)}
        action={{ label: 'Send test', isLoading: testEvent.isPending, onPress: () => testEvent.mutate({ params }) }}
      />
    </Card>
  );
}
