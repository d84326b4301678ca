import { StyleSheet } from 'react-native';
import { useController, useWatch } from 'react-hook-form';
import { Column, FieldError, Row, Text } from '@/components/ui';
import { getZoneDate, getZoneInstant, type Zone } from '@/domain/zone';
import { formatZoneName, formatZoneTime } from '@/domain/zone-format';
import type { IsoPeriod } from '@/lib/duty/iso-period';
import { formatDuration } from '@/lib/format/duration';
import { DateField } from './DateField';
import { TimeField } from './TimeField';

/** The `start` and `end` of the surrounding form, entered in the team's time zone. */
export function PeriodFields({ zone }: { zone: Zone }) {
  const [start, end] = useWatch<IsoPeriod, ['start', 'end']>({ name: ['start', 'end'] });
  const durationMs = Date.parse(end) - Date.parse(start);
  return (
    <Column gap="md">
      <BoundField name="start" label="Start" zone={zone} />
      <BoundField name="end" label="End" zone={zone} />
      <Text variant="caption" color="textMuted">
        {durationMs > 0 && `${formatDuration(durationMs)} · `}
        {formatZoneName(zone.timeZone)}
      </Text>
    </Column>
  );
}

function BoundField({ name, label, zone }: { name: keyof IsoPeriod; label: string; zone: Zone }) {
  // The error about the order of the two is shown at the end, so a new start validates the end again.
  const { field, fieldState } = useController<IsoPeriod>({ name, rules: { deps: 'end' } });
  const date = getZoneDate(zone, new Date(field.value));
  const timeOfDay = formatZoneTime(zone, new Date(field.value));
  const setWallTime = (newDate: string, newTime: string) =>
    field.onChange(getZoneInstant(zone, newDate, newTime).toISOString());

  return (
    <Column gap="xs">
      <Row align="flex-start">
        <Column style={styles.date}>
          <DateField label={`${label} date`} value={date} onChange={(newDate) => setWallTime(newDate, timeOfDay)} />
        </Column>
        <Column style={styles.time}>
          <TimeField label={`${label} time`} value={timeOfDay} onChange={(newTime) => setWallTime(date, newTime)} />
        </Column>
      </Row>
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}

const styles = StyleSheet.create({ date: { flex: 3 }, time: { flex: 2 } });
