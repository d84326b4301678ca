import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { DutyPrompts } from '@/components/duty/DutyPrompts';
import { Column, Icon, ProgressBar, Row, Text, Touchable } from '@/components/ui';
import type { Zone } from '@/domain/zone';
import { MINUTE_MS } from '@/domain/primitives';
import { useDutyStatus } from '@/hooks/duty/useDutyStatus';
import { useDutyToggle } from '@/hooks/duty/useDutyToggle';
import { useReadiness } from '@/hooks/readiness/useReadiness';
import { formatMinutes } from '@/lib/format/duration';
import { useAppTheme } from '@/lib/theme/theme';
import { createThemedStyles } from '@/lib/theme/themed-styles';
import { DUTY_GRADIENT, MIN_TOUCH_TARGET, radii, spacing } from '@/lib/theme/tokens';
import { DutySwitch } from './DutySwitch';

const READINESS_ICONS = {
  ready: 'shield-check',
  checking: 'shield-outline',
  limited: 'alert',
  blocked: 'bell-off',
} as const;

export function DutyCard({ zone, now }: { zone: Zone | undefined; now: Date }) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const duty = useDutyToggle();
  const readiness = useReadiness();
  const { description, progress = null, elapsedMs = null } = useDutyStatus(zone, now) ?? {};
  const { isOnDuty } = duty;
  const detailColor = isOnDuty ? 'onFill' : 'textMuted';
  const readinessColor = !isOnDuty && readiness.problem ? 'major' : detailColor;

  return (
    <LinearGradient
      colors={isOnDuty ? DUTY_GRADIENT : [colors.card, colors.card]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, !isOnDuty && styles.inactiveCard]}
    >
      <Column gap="md">
        <Row gap="md">
          <Column isFlexible>
            <Text variant="title" color={isOnDuty ? 'onFill' : 'text'} role="heading">
              {isOnDuty ? "You're on duty" : "You're off duty"}
            </Text>
            {description !== undefined && (
              <Text variant="bodySmall" color={detailColor}>
                {description}
              </Text>
            )}
          </Column>
          <DutySwitch duty={duty} />
        </Row>
        {isOnDuty && !duty.isToggledOn && (
          <Text variant="caption" color="onFill">
            Your shift keeps you on duty. Switch on to record your hours.
          </Text>
        )}
        {progress !== null && <ProgressBar progress={progress} label="Shift progress" isOnFill />}
      </Column>
      <Row justify="space-between">
        <Touchable
          aria-label={readiness.summary}
          onPress={() => navigation.navigate('Readiness')}
          style={styles.readiness}
        >
          <Icon name={READINESS_ICONS[readiness.status]} size={16} color={readinessColor} />
          <Text variant="captionStrong" color={readinessColor}>
            {readiness.summary}
          </Text>
          {readiness.problem && <Icon name="chevron-right" size={16} color={readinessColor} />}
        </Touchable>
        {elapsedMs !== null && (
          <Text variant="captionStrong" color={detailColor} isTabular style={styles.elapsedTime}>
            {formatMinutes(Math.max(0, Math.floor(elapsedMs / MINUTE_MS)))}
          </Text>
        )}
      </Row>
      <DutyPrompts duty={duty} />
    </LinearGradient>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: spacing.lg, paddingBottom: spacing.xs, borderRadius: radii.card },
  inactiveCard: { borderWidth: 1, borderColor: colors.border },
  readiness: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_TARGET,
  },
  elapsedTime: { flexShrink: 0 },
}));
