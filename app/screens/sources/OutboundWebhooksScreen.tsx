import { AddWebhookButton } from '@/components/outbound-webhooks/AddWebhookButton';
import { WebhookList } from '@/components/outbound-webhooks/WebhookList';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { ManagerGate } from '@/components/sources/ManagerGate';
import { StackScreen } from '@/components/ui';

export function OutboundWebhooksScreen() {
  return (
    <ManagerGate title="Outbound webhooks">
      <StackScreen title="Outbound webhooks" banner={<OfflineBanner />} footer={<AddWebhookButton />}>
        <WebhookList />
      </StackScreen>
    </ManagerGate>
  );
}
