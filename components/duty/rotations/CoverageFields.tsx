import { useController, useFormContext } from 'react-hook-form';
import { ChipGroup, FieldError, MultiChipGroup, Section } from '@/components/ui';
import type { RotationFields } from '@/domain/rotation';
import { ROTATION_PATTERNS } from '@/lib/duty/rotation-patterns';
import { WEEKDAY_NAMES } from '@/lib/duty/schedule-text';
import { DailyHoursField } from './DailyHoursField';

const PATTERN_OPTIONS = ROTATION_PATTERNS.map(({ label }, index) => ({ value: index, label }));
const WEEKDAY_OPTIONS = WEEKDAY_NAMES.map((label, index) => ({ value: index + 1, label }));
const ALL_WEEKDAYS = WEEKDAY_OPTIONS.map(({ value }) => value);

/** The days and hours that the rotation covers. A pattern fills in both. */
export function CoverageFields() {
  const { setValue } = useFormContext<RotationFields>();
  const weekdays = useController<RotationFields, 'weekdays'>({ name: 'weekdays' });
  const dailyHours = useController<RotationFields, 'dailyHours'>({ name: 'dailyHours', rules: { deps: 'userIds' } });
  const coverageJson = JSON.stringify([weekdays.field.value, dailyHours.field.value]);
  const patternIndex = ROTATION_PATTERNS.findIndex(
    ({ fields }) => JSON.stringify([fields.weekdays, fields.dailyHours]) === coverageJson,
  );
  const weekdayChipProps = {
    values: weekdays.field.value ?? ALL_WEEKDAYS,
    onChange: (days: number[]) => weekdays.field.onChange(days.length === ALL_WEEKDAYS.length ? null : days.sort()),
  };

  function changeDailyHours(hours: RotationFields['dailyHours']) {
    dailyHours.field.onChange(hours);
    // With daily hours, a turn begins with the first shift of the day.
    if (hours?.[0]) setValue('handoffTime', hours[0].start);
  }

  function applyPattern(index: number) {
    const pattern = ROTATION_PATTERNS[index];
    if (!pattern) return;
    weekdays.field.onChange(pattern.fields.weekdays);
    dailyHours.field.onChange(pattern.fields.dailyHours);
    setValue('handoffTime', pattern.fields.handoffTime);
  }

  return (
    <>
      <Section title="Pattern">
        <ChipGroup label="Pattern" options={PATTERN_OPTIONS} value={patternIndex} onChange={applyPattern} />
      </Section>
      <Section title="Days">
        <MultiChipGroup {...weekdayChipProps} label="Weekdays" options={WEEKDAY_OPTIONS.slice(0, 5)} />
        <MultiChipGroup {...weekdayChipProps} label="Weekend" options={WEEKDAY_OPTIONS.slice(5)} />
        <FieldError message={weekdays.fieldState.error?.message} />
      </Section>
      <Section title="Hours">
        <DailyHoursField
          value={dailyHours.field.value ?? []}
          onChange={(hours) => changeDailyHours(hours.length > 0 ? hours : null)}
        />
        <FieldError message={dailyHours.fieldState.error?.message} />
      </Section>
    </>
  );
}
