import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list';
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SetupChecklist } from '@/components/onboarding/SetupChecklist';
import { Column, Fab, FAB_CLEARANCE } from '@/components/ui';
import type { Alert } from '@/domain/alert';
import { useAlertList } from '@/hooks/alerts/useAlertList';
import { useAlertRefresh } from '@/hooks/alerts/useAlertRefresh';
import { useAlertSelection } from '@/hooks/alerts/useAlertSelection';
import { EMPTY_FILTER, hasLocalCriteria, OPEN_CRITICAL_FILTER } from '@/lib/alerts/alert-filter';
import { spacing } from '@/lib/theme/tokens';
import { CloseAlertsDialog } from '../CloseAlertsDialog';
import { AlertFilterBar } from './AlertFilterBar';
import { AlertListEmpty } from './AlertListEmpty';
import { AlertListNotice } from './AlertListNotice';
import { AlertRow } from './AlertRow';
import { AlertStats } from './AlertStats';
import { CriticalCue } from './CriticalCue';
import { SelectionBar } from './SelectionBar';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 40 };
// FlashList's default would insert a new alert above the visible area.
const CONTENT_POSITION = { disabled: true };

export function AlertFeed() {
  const navigation = useNavigation();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [closingAlertIds, setClosingAlertIds] = useState<string[]>([]);
  // FlashList reports a change of indexes, but not a different alert at the same index.
  const [visibleIndexes, setVisibleIndexes] = useState<(number | null)[]>([0]);
  const list = useAlertList(filter);
  const selection = useAlertSelection(list.alerts);
  const { refreshAlerts, isRefreshing } = useAlertRefresh();
  const listRef = useRef<FlashListRef<Alert>>(null);
  useScrollToTop(listRef);

  const requestClose = useCallback((alertId: string) => setClosingAlertIds([alertId]), []);
  const trackVisibleRows = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<Alert>[] }) =>
      setVisibleIndexes(viewableItems.map(({ index }) => index)),
    [],
  );

  function showCriticalAlerts() {
    setFilter(OPEN_CRITICAL_FILTER);
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  return (
    <>
      <FlashList
        ref={listRef}
        testID="alert-list"
        data={list.alerts}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <AlertRow
            alert={item}
            isSelecting={selection.isSelecting}
            isSelected={selection.selectedIds.includes(item.id)}
            onToggle={selection.toggleAlert}
            onRequestClose={requestClose}
          />
        )}
        ListHeaderComponent={
          <Column gap="md" style={styles.header}>
            <AlertStats onFilterChange={setFilter} />
            <AlertFilterBar filter={filter} onChange={setFilter} />
            <AlertListNotice list={list} filter={filter} />
            <SetupChecklist />
          </Column>
        }
        ListEmptyComponent={<AlertListEmpty list={list} filter={filter} onFilterChange={setFilter} />}
        ListFooterComponent={
          <Column justify="center" style={styles.footer}>
            {list.isLoading && list.alerts.length > 0 && <ActivityIndicator aria-label="Loading older alerts" />}
          </Column>
        }
        // A search with few matches is always at its end, and would otherwise load the whole history.
        onEndReached={hasLocalCriteria(filter) ? undefined : list.loadMore}
        onEndReachedThreshold={0.4}
        onRefresh={refreshAlerts}
        refreshing={isRefreshing}
        onViewableItemsChanged={trackVisibleRows}
        viewabilityConfig={VIEWABILITY_CONFIG}
        maintainVisibleContentPosition={CONTENT_POSITION}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      {selection.isSelecting ? (
        <SelectionBar selection={selection} onRequestClose={setClosingAlertIds} />
      ) : (
        <>
          <CriticalCue
            visibleAlertIds={list.alerts.filter((_, index) => visibleIndexes.includes(index)).map(({ id }) => id)}
            onShowAll={showCriticalAlerts}
          />
          <Fab icon="plus" label="New alert" onPress={() => navigation.navigate('NewAlert')} />
        </>
      )}
      <CloseAlertsDialog
        alertIds={closingAlertIds}
        onDismiss={() => setClosingAlertIds([])}
        onConfirm={selection.clearSelection}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
  footer: { height: FAB_CLEARANCE },
});
