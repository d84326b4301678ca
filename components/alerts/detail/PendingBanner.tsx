import { Banner } from '@/components/ui';
import type { PendingAction } from '@/lib/alerts/alert-view';
import { UnsentAlertCard } from './UnsentAlertCard';

/** Explains the consequence of an action that could not be sent. */
export function PendingBanner({ action }: { action: PendingAction }) {
  switch (action.type) {
    case 'createAlert':
      return <UnsentAlertCard />;
    case 'acknowledge':
      return (
        <Banner
          tone="major"
          icon="clock-alert-outline"
          title="Your acknowledgement has not been sent"
          message="It is sent when you reconnect. Until then, escalation continues."
        />
      );
    case 'close':
      return (
        <Banner
          tone="major"
          icon="clock-alert-outline"
          title="Not closed yet"
          message="It closes when you reconnect. Until then, your team sees no change."
        />
      );
  }
}
