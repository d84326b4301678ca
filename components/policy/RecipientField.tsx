import { useState } from 'react';
import { type IconName, OptionSheet, PickerField } from '@/components/ui';
import type { RecipientSelector } from '@/domain/escalation-policy';
import { useMembers } from '@/hooks/session/useMembers';
import { capitalize } from '@/lib/format/words';
import { describeRecipients, RECIPIENT_LABELS } from '@/lib/policy/policy-timeline';
import { RecipientMembersSheet } from './RecipientMembersSheet';

type SelectorType = RecipientSelector['type'];

const SELECTOR_TYPES: { value: SelectorType; icon: IconName; description: string }[] = [
  { value: 'audience', icon: 'shield-account', description: 'Everyone, if the alert is for the whole team' },
  { value: 'backup', icon: 'account-clock', description: 'Whoever has a backup shift at that moment' },
  { value: 'members', icon: 'account-check', description: 'The people you pick, on duty or not' },
  { value: 'managers', icon: 'account-tie', description: 'Every manager, on duty or not' },
  { value: 'team', icon: 'account-group', description: 'Every member, on duty or not' },
];
const OPTIONS = SELECTOR_TYPES.map((option) => ({ ...option, label: capitalize(RECIPIENT_LABELS[option.value]) }));

interface RecipientFieldProps {
  value: RecipientSelector;
  /** Everyone whom the level notifies, which at level 1 is more than `value`. */
  effectiveSelectors: RecipientSelector[];
  error?: string;
  onChange: (value: RecipientSelector) => void;
}

export function RecipientField({ value, effectiveSelectors, error, onChange }: RecipientFieldProps) {
  const { members } = useMembers();
  const [openSheet, setOpenSheet] = useState<'type' | 'members' | null>(null);
  return (
    <>
      <PickerField
        label="Who is notified"
        value={describeRecipients(effectiveSelectors, members)}
        error={error}
        onPress={() => setOpenSheet('type')}
      />
      <OptionSheet
        isVisible={openSheet === 'type'}
        title="Who is notified"
        options={OPTIONS}
        value={value.type}
        onSelect={(type) => (type === 'members' ? setOpenSheet('members') : onChange({ type }))}
        onDismiss={() => setOpenSheet(null)}
      />
      {openSheet === 'members' && (
        <RecipientMembersSheet
          initialUserIds={value.type === 'members' ? value.userIds : []}
          onConfirm={(userIds) => onChange({ type: 'members', userIds })}
          onDismiss={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
