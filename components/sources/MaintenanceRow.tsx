import { addDays, addHours, addMinutes } from 'date-fns';
import { useState } from 'react';
import { ListRow, OptionSheet } from '@/components/ui';
import { setMaintenanceEndpoint } from '@/domain/api/source-endpoints';
import { getMaintenanceEnd, MAX_MAINTENANCE_DAYS, type Source } from '@/domain/source';
import { useSourceCommand } from '@/hooks/sources/useSourceCommand';
import { ApiError, getErrorMessage } from '@/lib/api/api-error';
import { formatMinutes } from '@/lib/format/duration';
import { useServices } from '@/lib/services/app-services';
import { getServerNow } from '@/lib/stores/clock-store';
import { showToast } from '@/lib/stores/toast-store';

const OPTIONS = [
  ...[30, 60, 4 * 60, 24 * 60].map((minutes) => ({ value: minutes, label: `For ${formatMinutes(minutes)}` })),
  { value: 'custom' as const, label: 'Until a time that I choose' },
];

function showRefusal(error: Error): void {
  showToast((error instanceof ApiError && error.fields.until) || getErrorMessage(error), { tone: 'error' });
}

export function MaintenanceRow({ source, now }: { source: Source; now: Date }) {
  const { DateTimePicker } = useServices();
  const [isChoosing, setIsChoosing] = useState(false);
  // Fixed while the picker is open, since a new value would reset its wheels.
  const [pickerStart, setPickerStart] = useState<Date | null>(null);
  const command = useSourceCommand(setMaintenanceEndpoint, {
    onSuccess: () => showToast('In maintenance. Nobody is notified by this source.'),
    onError: showRefusal,
  });
  const status = getMaintenanceEnd(source, now) ? 'On' : 'Off';

  function saveEnd(until: Date) {
    setPickerStart(null);
    command.mutate({ params: { sourceId: source.id }, body: { until: until.toISOString() } });
  }

  return (
    <>
      <ListRow
        icon="wrench-outline"
        title="Maintenance"
        subtitle="Pause its notifications"
        value={command.isPending ? 'Saving…' : status}
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet<number | 'custom'>
        isVisible={isChoosing}
        title="Pause notifications"
        options={OPTIONS}
        onSelect={(value) => (value === 'custom' ? setPickerStart(now) : saveEnd(addMinutes(getServerNow(), value)))}
        onDismiss={() => setIsChoosing(false)}
      />
      {pickerStart && (
        <DateTimePicker
          isVisible
          mode="datetime"
          value={getMaintenanceEnd(source, pickerStart) ?? addHours(pickerStart, 1)}
          minimumDate={pickerStart}
          maximumDate={addDays(pickerStart, MAX_MAINTENANCE_DAYS)}
          onConfirm={saveEnd}
          onCancel={() => setPickerStart(null)}
        />
      )}
    </>
  );
}
