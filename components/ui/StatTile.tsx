import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAppTheme } from '@/lib/theme/theme';
import { radii, spacing } from '@/lib/theme/tokens';
import type { Tone } from '@/lib/theme/tones';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_TILE_WIDTH = 80;

interface StatTileProps {
  value: string;
  label: string;
  tone?: Tone;
  onPress?: () => void;
}

export function StatTile({ value, label, tone = 'neutral', onPress }: StatTileProps) {
  const { tint, border } = useAppTheme().tones[tone];
  // In a wrapping row, large text moves a tile to the next line instead of breaking its words.
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  const tileProps = {
    'aria-label': `${label}: ${value}`,
    style: [styles.tile, { flexBasis, backgroundColor: tint, borderColor: border }],
    children: (
      <>
        <Text
          variant="figure"
          color={tone === 'neutral' ? 'text' : tone}
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {value}
        </Text>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
      </>
    ),
  };
  return onPress ? <Touchable onPress={onPress} {...tileProps} /> : <View accessible {...tileProps} />;
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    borderWidth: 1,
  },
});
