import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Column, EmptyState, Text } from '@/components/ui';
import { listSourcesEndpoint } from '@/domain/api/source-endpoints';
import { MINUTE_MS } from '@/domain/primitives';
import { MAX_SOURCE_COUNT } from '@/domain/source';
import { usePollingInterval } from '@/hooks/sources/usePollingInterval';
import { useNow } from '@/hooks/useNow';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { spacing } from '@/lib/theme/tokens';
import { QueryPlaceholder } from './QueryPlaceholder';
import { SourceCard } from './SourceCard';

/** `header` scrolls with the list. */
export function SourceList({ header }: { header: ReactNode }) {
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS);
  const options = { refetchInterval: usePollingInterval(15) };
  const query = useApiQuery(listSourcesEndpoint, { query: { limit: MAX_SOURCE_COUNT } }, options);
  const sources = query.data?.items;

  function renderPlaceholder() {
    if (!sources) return <QueryPlaceholder query={query} errorTitle="Couldn't load your sources" />;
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
    <FlatList
      data={sources}
      extraData={now}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Column gap="lg">
          {header}
          <Text variant="overline" color="textMuted" role="heading">
            Where alerts come from
          </Text>
        </Column>
      }
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={
        sources?.length ? (
          <Text variant="caption" color="textMuted">
            Anyone who has an address can raise alerts, so keep it private.
          </Text>
        ) : null
      }
      renderItem={({ item }) => (
        <SourceCard
          source={item}
          now={now}
          onPress={() => navigation.navigate('SourceDetail', { sourceId: item.id })}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
});
