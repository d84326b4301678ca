import { Banner } from '@/components/ui';
import type { Alert } from '@/domain/alert';
import { getAlertWarning, WARNING_LABELS } from '@/lib/alerts/alert-warning';
import { formatDateTime } from '@/lib/format/time';
import { getServerNow } from '@/lib/stores/clock-store';

export function WarningBanner({ alert }: { alert: Alert }) {
  const warning = getAlertWarning(alert);
  if (warning === null) return null;
  const title = WARNING_LABELS[warning];

  if (alert.suppressedUntil) {
    const endTime = formatDateTime(alert.suppressedUntil.getTime(), getServerNow().getTime());
    return (
      <Banner
        tone="info"
        icon="wrench-clock"
        title={title}
        message={`Nobody is notified before ${endTime}, and then only if it is still open.`}
      />
    );
  }
  return warning === 'undeliverable' ? (
    <Banner
      tone="critical"
      icon="bell-off"
      title={title}
      message="Every notification failed. Take it yourself or call a teammate. The activity below says why."
    />
  ) : (
    <Banner
      tone="critical"
      icon="bell-cancel"
      title={title}
      message="Escalation has ended and nobody will be notified again. Take it yourself or assign it."
    />
  );
}
