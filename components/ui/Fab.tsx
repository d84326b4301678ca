import { View } from 'react-native';
import { createThemedStyles } from '@/lib/theme/themed-styles';
import { radii, spacing } from '@/lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const FAB_SIZE = 56;

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FAB_CLEARANCE = FAB_SIZE + 2 * spacing.lg;

export function Fab({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }) {
  const styles = useStyles();
  return (
    <View style={styles.anchor}>
      <Touchable aria-label={label} onPress={onPress} style={styles.button}>
        <Icon name={icon} size={28} color="onFill" />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  anchor: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    borderRadius: radii.full,
    // The ring separates the button from a red control that scrolls under it.
    boxShadow: `0 0 0 2px ${colors.background}, 0 6px 14px ${colors.shadow}`,
  },
  button: {
    width: FAB_SIZE,
    height: FAB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: tones.critical.fill,
  },
}));
