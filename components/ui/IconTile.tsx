import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useAppTheme } from '@/lib/theme/theme';
import { radii } from '@/lib/theme/tokens';
import type { Tone } from '@/lib/theme/tones';
import { Icon, type IconName } from './Icon';
import { usePulse } from './usePulse';

const HALO_WIDTH = 5;

interface IconTileProps {
  icon: IconName;
  tone: Tone;
  size?: number;
  isPulsing?: boolean;
}

export function IconTile({ icon, tone, size = 44, isPulsing }: IconTileProps) {
  const { gradient, glow } = useAppTheme().tones[tone];
  return (
    <View style={{ width: size, height: size }}>
      {isPulsing && <Halo color={glow} />}
      <LinearGradient
        colors={gradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[styles.tile, size < 40 && styles.smallTile]}
      >
        <Icon name={icon} size={Math.round(size * 0.55)} color="onFill" />
      </LinearGradient>
    </View>
  );
}

function Halo({ color }: { color: string }) {
  return <Animated.View testID="pulse" style={[styles.halo, { backgroundColor: color }, usePulse(0.15)]} />;
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
  smallTile: { borderRadius: radii.chip },
  halo: { position: 'absolute', inset: -HALO_WIDTH, borderRadius: radii.tile + HALO_WIDTH },
});
