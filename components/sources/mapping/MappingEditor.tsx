import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { EmptyState, StackScreen } from '@/components/ui';
import { getLastPayloadEndpoint, type SourceDetails } from '@/domain/api/source-endpoints';
import { usePollingInterval } from '@/hooks/sources/usePollingInterval';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { QueryPlaceholder } from '../QueryPlaceholder';
import { MappingForm } from './MappingForm';

export function MappingEditor({ source }: { source: SourceDetails }) {
  const pollingInterval = usePollingInterval(5);
  const query = useApiQuery(
    getLastPayloadEndpoint,
    { params: { sourceId: source.id } },
    // Polling stops at the first payload, so that the fields do not change while they are being chosen.
    { refetchInterval: ({ state }) => !state.data?.lastPayload && pollingInterval },
  );

  if (query.data?.lastPayload) return <MappingForm source={source} lastPayload={query.data.lastPayload} />;
  return (
    <StackScreen title="Field mapping" banner={<OfflineBanner />}>
      {query.data ? (
        <EmptyState
          icon="code-json"
          tone="info"
          title="Waiting for an event"
          message={`Let your tool send one to ${source.name}. Its fields then appear here for you to choose.`}
        />
      ) : (
        <QueryPlaceholder query={query} errorTitle="Couldn't load the last event" />
      )}
    </StackScreen>
  );
}
