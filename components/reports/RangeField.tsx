import { useState } from 'react';
import { OptionSheet, PickerField } from '@/components/ui';
import { RANGE_PRESETS, type RangeChoice, resolveRange } from '@/lib/reports/range-presets';
import { formatDateRange } from '@/lib/reports/report-text';
import { CustomRangeSheet } from './CustomRangeSheet';

const CUSTOM_OPTION = { value: 'custom', label: 'Choose dates' } as const;

interface RangeFieldProps {
  value: RangeChoice;
  today: string;
  onChange: (choice: RangeChoice) => void;
}

export function RangeField({ value, today, onChange }: RangeFieldProps) {
  const [openSheet, setOpenSheet] = useState<'presets' | 'custom' | null>(null);
  const range = resolveRange(value, today);
  const preset = RANGE_PRESETS.find((option) => option.value === value);
  const presetOptions = RANGE_PRESETS.map((option) => ({
    ...option,
    description: formatDateRange(resolveRange(option.value, today)),
  }));
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <PickerField
        label="Period"
        value={preset ? `${preset.label} · ${formatDateRange(range, 'd MMM')}` : formatDateRange(range)}
        onPress={() => setOpenSheet('presets')}
      />
      <OptionSheet
        isVisible={openSheet === 'presets'}
        title="Choose a period"
        options={[...presetOptions, CUSTOM_OPTION]}
        value={(preset ?? CUSTOM_OPTION).value}
        onSelect={(choice) => (choice === 'custom' ? setOpenSheet('custom') : onChange(choice))}
        onDismiss={closeSheet}
      />
      {openSheet === 'custom' && <CustomRangeSheet initialRange={range} onApply={onChange} onDismiss={closeSheet} />}
    </>
  );
}
