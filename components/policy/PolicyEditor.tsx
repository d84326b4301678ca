import { SEVERITY_OPTIONS } from '@/components/alerts/severity-options';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import {
  Button,
  Card,
  FieldError,
  ListGroup,
  MultiChipGroup,
  Section,
  StackScreen,
  SwitchRow,
  UnsavedChangesGuard,
} from '@/components/ui';
import { MAX_REMINDER_MINUTES } from '@/domain/escalation-policy';
import { SEVERITIES } from '@/domain/severity';
import { usePolicyForm } from '@/hooks/policy/usePolicyForm';
import { appendLevel } from '@/lib/policy/edit-levels';
import { describeReminder, describeSeverities } from '@/lib/policy/policy-timeline';
import { LevelEditor } from './LevelEditor';
import { LevelStepper } from './LevelStepper';
import { MinutesField } from './MinutesField';
import { PolicyPreview } from './PolicyPreview';

const INITIAL_REMINDER_MINUTES = 60;

export function PolicyEditor({ title }: { title: string }) {
  const { policy, changeField, level, levelErrors, selectLevel, savePolicy, saveError, isSubmitting, hasChanges } =
    usePolicyForm();
  const { levels, severities, acknowledgedReminderMinutes: reminderMinutes } = policy;

  function addLevel() {
    changeField('levels', appendLevel(levels));
    selectLevel(levels.length + 1);
  }

  const footer = (
    <>
      <FieldError message={saveError} />
      <Button label="Save policy" size="large" isDisabled={!hasChanges} isLoading={isSubmitting} onPress={savePolicy} />
    </>
  );
  return (
    <StackScreen title={title} banner={<OfflineBanner />} footer={footer}>
      <UnsavedChangesGuard hasChanges={hasChanges && !isSubmitting} />
      <Card>
        <LevelStepper levels={levels} selectedLevelNumber={level.level} onSelect={selectLevel} onAdd={addLevel} />
      </Card>
      <LevelEditor
        levels={levels}
        level={level}
        errors={levelErrors}
        onChange={(changedLevels) => changeField('levels', changedLevels)}
      />
      <PolicyPreview policy={policy} />
      <Section title="Alerts that escalate" footer={describeSeverities(policy)}>
        <MultiChipGroup
          label="Alerts that escalate"
          options={SEVERITY_OPTIONS}
          values={severities}
          onChange={(values) =>
            changeField(
              'severities',
              SEVERITIES.filter((severity) => values.includes(severity)),
            )
          }
        />
      </Section>
      <Section title="After acknowledging" footer={describeReminder(policy)}>
        <ListGroup>
          <SwitchRow
            title="Remind the owner"
            value={reminderMinutes !== null}
            onValueChange={(isOn) => changeField('acknowledgedReminderMinutes', isOn ? INITIAL_REMINDER_MINUTES : null)}
          />
          {reminderMinutes !== null && (
            <MinutesField
              label="Remind after"
              value={reminderMinutes}
              max={MAX_REMINDER_MINUTES}
              step={15}
              onChange={(minutes) => changeField('acknowledgedReminderMinutes', minutes)}
            />
          )}
        </ListGroup>
      </Section>
    </StackScreen>
  );
}
