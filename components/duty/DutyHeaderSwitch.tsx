import { Switch, Text } from '@/components/ui';
import { useDutyToggle } from '@/hooks/duty/useDutyToggle';
import { createThemedStyles } from '@/lib/theme/themed-styles';
import { radii, spacing } from '@/lib/theme/tokens';
import { DutyPrompts } from './DutyPrompts';

export function DutyHeaderSwitch() {
  const styles = useStyles();
  const duty = useDutyToggle();
  const isOnShiftOnly = duty.isOnDuty && !duty.isToggledOn;
  const offLabel = isOnShiftOnly ? 'On shift' : 'Off duty';
  return (
    <>
      <Switch
        label="On duty"
        accessibilityHint={isOnShiftOnly ? 'Your shift keeps you on duty' : undefined}
        value={duty.isToggledOn}
        isDisabled={duty.isPending}
        onValueChange={duty.toggle}
        style={[styles.pill, duty.isOnDuty && styles.activePill]}
      >
        <Text variant="label" color={duty.isOnDuty ? 'success' : 'textMuted'} maxFontSizeMultiplier={1.2}>
          {duty.isToggledOn ? 'On duty' : offLabel}
        </Text>
      </Switch>
      <DutyPrompts duty={duty} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  pill: {
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.muted,
  },
  activePill: { backgroundColor: tones.success.pill },
}));
