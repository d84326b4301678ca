import { useController } from 'react-hook-form';
import { Section, SegmentedControl } from '@/components/ui';
import type { ShiftTier } from '@/domain/shift';

const TIER_OPTIONS = [
  { value: 'primary', label: 'Primary' },
  { value: 'backup', label: 'Backup' },
] as const;

const TIER_DESCRIPTIONS: Record<ShiftTier, string> = {
  primary: 'Puts the member on duty, so they get alerts first.',
  backup: 'Not on duty. Gets an alert only when an escalation level goes to the backup.',
};

/** The `tier` of the surrounding form. */
export function TierField() {
  const { field } = useController<{ tier: ShiftTier }>({ name: 'tier' });
  return (
    <Section title="Role" footer={TIER_DESCRIPTIONS[field.value]}>
      <SegmentedControl label="Role" options={TIER_OPTIONS} value={field.value} onChange={field.onChange} />
    </Section>
  );
}
