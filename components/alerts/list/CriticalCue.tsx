import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { FAB_CLEARANCE, Icon, Text, Touchable } from '@/components/ui';
import { useAlertViews } from '@/hooks/alerts/useAlertViews';
import { useOpenAlerts } from '@/hooks/alerts/useOpenAlerts';
import { getAlertWarning } from '@/lib/alerts/alert-warning';
import { createThemedStyles } from '@/lib/theme/themed-styles';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/lib/theme/tokens';

interface CriticalCueProps {
  visibleAlertIds: readonly string[];
  onShowAll: () => void;
}

/** Points to open critical alerts that scrolling or a filter hides. */
export function CriticalCue({ visibleAlertIds, onShowAll }: CriticalCueProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const hiddenAlerts = useAlertViews(useOpenAlerts('critical').alerts ?? [])
    .filter(
      ({ alert, canAcknowledge }) =>
        canAcknowledge && getAlertWarning(alert) !== 'maintenance' && !visibleAlertIds.includes(alert.id),
    )
    .map(({ alert }) => alert);
  const [firstAlert] = hiddenAlerts;
  if (!firstAlert) return null;

  const isSingle = hiddenAlerts.length === 1;
  const label = isSingle ? `Critical: ${firstAlert.title}` : `${hiddenAlerts.length} critical alerts out of view`;
  return (
    <View style={styles.anchor}>
      <Touchable
        aria-label={label}
        onPress={isSingle ? () => navigation.navigate('AlertDetail', { alertId: firstAlert.id }) : onShowAll}
        style={styles.cue}
      >
        <Icon name="alert-octagon" size={20} color="onFill" />
        <Text variant="label" color="onFill" numberOfLines={1}>
          {label}
        </Text>
        <Icon name="chevron-right" size={20} color="onFill" />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  anchor: {
    position: 'absolute',
    left: spacing.lg,
    right: FAB_CLEARANCE,
    bottom: 22,
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
  cue: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: tones.critical.fill,
    boxShadow: `0 6px 14px ${colors.shadow}`,
  },
}));
