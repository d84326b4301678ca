import { StyleSheet, View } from 'react-native';
import { EmptyState, ErrorState, SkeletonList } from '@/components/ui';
import type { AlertList } from '@/hooks/alerts/useAlertList';
import { type AlertFilter, EMPTY_FILTER, hasLocalCriteria } from '@/lib/alerts/alert-filter';
import { spacing } from '@/lib/theme/tokens';

const STATUS_MESSAGES = {
  open: 'Nothing is waiting for a response.',
  acknowledged: 'Nobody is working on an alert right now.',
  closed: 'Alerts appear here once they are closed.',
};

interface AlertListEmptyProps {
  list: AlertList;
  filter: AlertFilter;
  onFilterChange: (filter: AlertFilter) => void;
}

export function AlertListEmpty({ list, filter, onFilterChange }: AlertListEmptyProps) {
  const showAll = () => onFilterChange(EMPTY_FILTER);
  if (list.error)
    return <ErrorState title="Couldn't load the alerts" message={list.error.message} onRetry={list.retry} />;
  if (list.isLoading) {
    return (
      <View style={styles.skeleton}>
        <SkeletonList rowCount={5} />
      </View>
    );
  }
  if (filter.severity !== null || hasLocalCriteria(filter)) {
    return (
      <EmptyState
        icon="magnify"
        title="No matching alerts"
        message="Try other words or fewer filters."
        action={{ label: 'Clear filters', onPress: showAll }}
      />
    );
  }
  if (filter.status !== 'all') {
    return (
      <EmptyState
        icon="check-all"
        tone="success"
        title={`No ${filter.status} alerts`}
        message={STATUS_MESSAGES[filter.status]}
        action={{ label: 'Show all alerts', onPress: showAll }}
      />
    );
  }
  return (
    <EmptyState
      icon="bell-check-outline"
      tone="success"
      title="No alerts"
      message="Your team's alerts appear here. Tap + to raise one yourself."
    />
  );
}

const styles = StyleSheet.create({ skeleton: { paddingHorizontal: spacing.lg } });
