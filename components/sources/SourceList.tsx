import { useNavigation } from '@react-navigation/native';
import { EmptyState, Section } from '@/components/ui';
import { listSourcesEndpoint } from '@/domain/api/source-endpoints';
import { MINUTE_MS } from '@/domain/primitives';
import { MAX_SOURCE_COUNT } from '@/domain/source';
import { usePollingInterval } from '@/hooks/sources/usePollingInterval';
import { useNow } from '@/hooks/useNow';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { QueryPlaceholder } from './QueryPlaceholder';
import { SourceCard } from './SourceCard';

export function SourceList() {
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS);
  const options = { refetchInterval: usePollingInterval(15) };
  const query = useApiQuery(listSourcesEndpoint, { query: { limit: MAX_SOURCE_COUNT } }, options);

  if (!query.data) return <QueryPlaceholder query={query} errorTitle="Couldn't load your sources" />;
  if (query.data.items.length === 0) {
    return (
      <EmptyState
        icon="import"
        tone="info"
        title="No sources"
        message="Add one for each tool or machine that should alert your team."
      />
    );
  }
  return (
    <Section title="Where alerts come from" footer="Anyone who has an address can raise alerts, so keep it private.">
      {query.data.items.map((source) => (
        <SourceCard
          key={source.id}
          source={source}
          now={now}
          onPress={() => navigation.navigate('SourceDetail', { sourceId: source.id })}
        />
      ))}
    </Section>
  );
}
