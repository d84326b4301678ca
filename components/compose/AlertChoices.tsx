import { type ReactNode, useState } from 'react';
import { SEVERITY_OPTIONS } from '@/components/alerts/severity-options';
import { ChipGroup, FieldError, Section, SegmentedControl, TilePicker } from '@/components/ui';
import type { Audience } from '@/domain/alert';
import type { Severity } from '@/domain/severity';
import { useSession } from '@/hooks/session/useSession';
import { ChipScroller } from './ChipScroller';
import { AUDIENCE_OPTIONS } from './choice-labels';

/** About as many chips as a phone shows on one line. */
const VISIBLE_CATEGORY_COUNT = 4;

interface ChoiceProps<Value> {
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function SeverityChoice({ value, onChange }: ChoiceProps<Severity>) {
  return (
    <Section title="Severity">
      <TilePicker label="Severity" options={SEVERITY_OPTIONS} value={value ?? null} onChange={onChange} />
    </Section>
  );
}

export function CategoryChoice({ value, onChange, error }: ChoiceProps<string> & { error?: string }) {
  const options = useSession().team.categories.map(({ name, icon }) => ({ value: name, label: name, icon }));
  // A draft keeps a category that a manager has since renamed or deleted.
  const removedOptions = value && !options.some((option) => option.value === value) ? [{ value, label: value }] : [];
  const [isExpanded, setIsExpanded] = useState(false);
  const canExpand = !isExpanded && options.length > VISIBLE_CATEGORY_COUNT;
  const Chips = isExpanded ? ChipGroup<string> : ChipScroller;
  return (
    <Section
      title="Category"
      action={canExpand ? { label: `Show all ${options.length}`, onPress: () => setIsExpanded(true) } : undefined}
    >
      <Chips label="Category" options={[...options, ...removedOptions]} value={value ?? null} onChange={onChange} />
      <FieldError message={error} />
    </Section>
  );
}

export function AudienceChoice({ value, onChange, children }: ChoiceProps<Audience> & { children?: ReactNode }) {
  return (
    <Section title="Who gets it">
      <SegmentedControl label="Who gets it" options={AUDIENCE_OPTIONS} value={value ?? null} onChange={onChange} />
      {children}
    </Section>
  );
}
