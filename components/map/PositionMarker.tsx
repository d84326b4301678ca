import { View } from 'react-native';
import { createThemedStyles } from '@/lib/theme/themed-styles';
import { radii, spacing } from '@/lib/theme/tokens';

export function PositionMarker() {
  const styles = useStyles();
  return (
    <View style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  halo: { padding: spacing.md, borderRadius: radii.full, backgroundColor: tones.critical.glow },
  dot: {
    width: 20,
    height: 20,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.onFill,
    backgroundColor: tones.critical.accent,
  },
}));
