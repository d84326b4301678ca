import { Section, SegmentedControl } from '@/components/ui';
import { useAppearanceStore } from '@/lib/theme/appearance-store';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function AppearanceSection() {
  const { appearance, setAppearance } = useAppearanceStore();
  return (
    <Section title="Appearance">
      <SegmentedControl label="Appearance" options={APPEARANCE_OPTIONS} value={appearance} onChange={setAppearance} />
    </Section>
  );
}
