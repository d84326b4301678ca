import { Banner } from '@/components/ui';
import { setMaintenanceEndpoint, type SourceDetails } from '@/domain/api/source-endpoints';
import { getMaintenanceEnd } from '@/domain/source';
import { useSourceCommand } from '@/hooks/sources/useSourceCommand';
import { formatDateTime } from '@/lib/format/time';
import { getCurrentError } from '@/lib/sources/source-text';

/** Everything that currently keeps the source's alerts from reaching the team. */
export function SourceBanners({ source, now }: { source: SourceDetails; now: Date }) {
  const maintenance = useSourceCommand(setMaintenanceEndpoint);
  const maintenanceEnd = getMaintenanceEnd(source, now);
  const currentError = getCurrentError(source);
  const endMaintenance = () => maintenance.mutate({ params: { sourceId: source.id }, body: { until: null } });

  return (
    <>
      {maintenanceEnd && (
        <Banner
          tone="major"
          icon="wrench"
          title={`In maintenance until ${formatDateTime(maintenanceEnd.getTime(), now.getTime())}`}
          message="Nobody is notified. Alerts that are still open notify when it ends."
          action={{ label: 'End now', isLoading: maintenance.isPending, onPress: endMaintenance }}
        />
      )}
      {source.heartbeat?.missedAt && (
        <Banner
          tone="critical"
          icon="heart-broken"
          title="This source has gone silent"
          message="Check the tool and its connection. Its next event or ping clears this."
        />
      )}
      {currentError && (
        <Banner
          tone="critical"
          icon="alert-circle"
          title="The last event was refused"
          message="It did not become an alert. The reason is under Activity."
        />
      )}
    </>
  );
}
