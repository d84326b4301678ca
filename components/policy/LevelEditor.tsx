import { ListGroup, Section } from '@/components/ui';
import { type EscalationLevel, getRecipientSelectors, MAX_TARGET_MINUTES } from '@/domain/escalation-policy';
import type { LevelErrors } from '@/hooks/policy/usePolicyForm';
import { removeLevel, replaceLevel } from '@/lib/policy/edit-levels';
import { ChannelField } from './ChannelField';
import { MinutesField } from './MinutesField';
import { RecipientField } from './RecipientField';

interface LevelEditorProps {
  levels: EscalationLevel[];
  level: EscalationLevel;
  errors: LevelErrors;
  onChange: (levels: EscalationLevel[]) => void;
}

export function LevelEditor({ levels, level, errors, onChange }: LevelEditorProps) {
  const changeLevel = (changes: Partial<EscalationLevel>) => onChange(replaceLevel(levels, { ...level, ...changes }));
  const removeAction = { label: 'Remove level', onPress: () => onChange(removeLevel(levels, level.level)) };
  return (
    <Section
      title={`Level ${level.level} of ${levels.length}`}
      action={levels.length > 1 ? removeAction : undefined}
      footer={level.level === 1 ? 'Level 1 always includes whoever the alert is for.' : undefined}
    >
      <RecipientField
        value={level.recipientSelector}
        effectiveSelectors={getRecipientSelectors(levels, level.level)}
        error={errors.recipients}
        onChange={(recipientSelector) => changeLevel({ recipientSelector })}
      />
      <ChannelField value={level.channels} error={errors.channels} onChange={(channels) => changeLevel({ channels })} />
      <ListGroup>
        <MinutesField
          key={level.level}
          label={level.level === levels.length ? 'Repeat after' : 'Escalate after'}
          value={level.targetMinutes}
          max={MAX_TARGET_MINUTES}
          onChange={(targetMinutes) => changeLevel({ targetMinutes })}
        />
      </ListGroup>
    </Section>
  );
}
