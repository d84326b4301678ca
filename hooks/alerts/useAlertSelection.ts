import { useCallback, useState } from 'react';
import type { Alert } from '@/domain/alert';
import { playHaptic } from '@/lib/haptics';
import { useBackButton } from '@/lib/navigation/useBackButton';

/** Multi-select over `alerts`. An alert that is closed or leaves the list also leaves the selection. */
export function useAlertSelection(alerts: readonly Alert[]) {
  const [selectedIds, setSelectedIds] = useState<readonly string[]>([]);
  const selectableAlerts = alerts.filter(({ status }) => status !== 'closed');
  const selectedAlerts = selectableAlerts.filter(({ id }) => selectedIds.includes(id));
  if (selectedAlerts.length < selectedIds.length) setSelectedIds(selectedAlerts.map(({ id }) => id));
  const isSelecting = selectedAlerts.length > 0;

  const toggleAlert = useCallback((alertId: string) => {
    playHaptic('selection');
    setSelectedIds((ids) => (ids.includes(alertId) ? ids.filter((id) => id !== alertId) : [...ids, alertId]));
  }, []);

  const clearSelection = () => setSelectedIds([]);
  useBackButton(clearSelection, isSelecting);

  return {
    selectedIds,
    selectedAlerts,
    isSelecting,
    toggleAlert,
    selectAll: () => setSelectedIds(selectableAlerts.map(({ id }) => id)),
    clearSelection,
  };
}
