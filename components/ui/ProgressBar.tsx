import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '@/lib/theme/theme';
import { radii } from '@/lib/theme/tokens';
import type { Tone } from '@/lib/theme/tones';

interface ProgressBarProps {
  /** From 0 to 1. Other values are clamped. */
  progress: number;
  label: string;
  tone?: Tone;
  /** For a bar on a coloured card. */
  isOnFill?: boolean;
}

export function ProgressBar({ progress, label, tone, isOnFill }: ProgressBarProps) {
  const { colors, tones } = useAppTheme();
  const percentage = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  const barColor = tone ? tones[tone].accent : colors.primary;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: isOnFill ? colors.onFillTrack : colors.border }]}
    >
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: isOnFill ? colors.onFill : barColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, overflow: 'hidden', borderRadius: radii.full } });
