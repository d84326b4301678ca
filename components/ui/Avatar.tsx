import { Image, type ImageSource } from 'expo-image';
import { View } from 'react-native';
import { getInitials } from '@/lib/format/words';
import { useAppTheme } from '@/lib/theme/theme';
import { createThemedStyles } from '@/lib/theme/themed-styles';
import { radii } from '@/lib/theme/tokens';
import type { Tone } from '@/lib/theme/tones';
import { Text } from './Text';

interface AvatarProps {
  id: string;
  name: string;
  backgroundColor: string;
  size?: number;
  /** Drawn over the initials, which stay visible while it loads or if it fails. */
  source?: ImageSource | null;
  statusTone?: Tone;
}

export function Avatar({ id, name, backgroundColor, size = 44, source, statusTone }: AvatarProps) {
  const styles = useStyles();
  const { tones } = useAppTheme();
  const initialsStyle = { fontSize: Math.round(size * 0.36), lineHeight: Math.round(size * 0.5) };
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Text variant="bodyStrong" color="onFill" allowFontScaling={false} aria-hidden style={initialsStyle}>
        {getInitials(name)}
      </Text>
      {source && (
        <Image source={source} recyclingKey={id} accessibilityLabel={`Photo of ${name}`} style={styles.photo} />
      )}
      {statusTone && <View style={[styles.statusDot, { backgroundColor: tones[statusTone].accent }]} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  photo: { position: 'absolute', width: '100%', height: '100%', borderRadius: radii.full },
  statusDot: {
    position: 'absolute',
    right: -1,
    bottom: -1,
    width: 14,
    height: 14,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.card,
  },
}));
