import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '@/lib/theme/theme';
import { spacing } from '@/lib/theme/tokens';
import type { Tone } from '@/lib/theme/tones';
import { Column, Row } from './Layout';
import { Text } from './Text';

const MIN_BAR_HEIGHT = 4;
const DENSE_BAR_COUNT = 14;
const LABEL_WIDTH = 56;

export interface Bar {
  id: string;
  value: number;
  /** Shown under the bar. In a dense chart, label only some bars. */
  label?: string;
  /** Names the bar and its value, such as "Monday: 8 h". */
  accessibilityLabel: string;
  tone?: Tone;
}

export function BarChart({ bars, height = 120 }: { bars: readonly Bar[]; height?: number }) {
  const { colors, tones } = useAppTheme();
  const maxValue = Math.max(...bars.map((bar) => bar.value));
  return (
    <Row align="flex-start" style={{ gap: bars.length > DENSE_BAR_COUNT ? 2 : spacing.sm }}>
      {bars.map(({ id, value, label, accessibilityLabel, tone }) => {
        const barStyle =
          value > 0
            ? {
                height: Math.max(MIN_BAR_HEIGHT, (value / maxValue) * height),
                backgroundColor: tone ? tones[tone].accent : colors.primary,
              }
            : { height: MIN_BAR_HEIGHT, backgroundColor: colors.border };
        return (
          <Column key={id} gap="xs" align="center" isFlexible accessible role="img" aria-label={accessibilityLabel}>
            <View style={[styles.slot, { height }]}>
              <View style={[styles.bar, barStyle]} />
            </View>
            {label !== undefined && (
              <View style={styles.label}>
                <Text variant="caption" color="textMuted" align="center" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                  {label}
                </Text>
              </View>
            )}
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  slot: { width: '100%', maxWidth: 32, justifyContent: 'flex-end' },
  bar: { borderRadius: spacing.xs },
  label: { width: LABEL_WIDTH },
});
