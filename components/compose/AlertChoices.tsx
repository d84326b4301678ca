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

interface CategoryChoiceProps extends ChoiceProps<string> {
  error?: string;
  /** Offered even if the team has no category of this name. */
  fallbackName?: string;
}

export function CategoryChoice({ value, onChange, error, fallbackName }: CategoryChoiceProps) {
  const options = useSession().team.categories.map(({ name, icon }) => ({ value: name, label: name, icon }));
  // A draft keeps a category that a manager has since renamed or deleted.
  const unlistedOptions = [...new Set([fallbackName, value])].flatMap((name) =>
    name && !options.some((option) => option.value === name) ? { value: name, label: name } : [],
  );
  const [isExpanded, setIsExpanded] = useState(false);
  const canExpand = !isExpanded && options.length > VISIBLE_CATEGORY_COUNT;
  const Chips = isExpanded ? ChipGroup<string> : ChipScroller;
  return (
    <Section
      title="Category"
      action={canExpand ? { label: `Show all ${options.length}`, onPress: () => setIsExpanded(true) } : undefined}
    >
      <Chips label="Category" options={[...options, ...unlistedOptions]} value={value ?? null} onChange={onChange} />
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
