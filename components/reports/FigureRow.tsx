import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Icon, ProgressBar, Row, Text, Touchable } from '@/components/ui';
import { spacing } from '@/lib/theme/tokens';
import type { Tone } from '@/lib/theme/tones';

interface FigureRowProps {
  title: string;
  value: string;
  detail?: string;
  leading?: ReactNode;
  /** Draws a bar of this length, from 0 to 1. */
  share?: number;
  tone?: Tone;
  onPress?: () => void;
}

/** A list row that compares one figure with those of its neighbours. */
export function FigureRow({ title, value, detail, leading, share, tone, onPress }: FigureRowProps) {
  const rowProps = {
    'aria-label': `${title}: ${value}`,
    accessibilityHint: detail,
    style: styles.row,
    children: (
      <>
        {leading}
        <Column gap="xs" isFlexible>
          <Row gap="xs" justify="space-between" isWrapping>
            <Column style={styles.title}>
              <Text variant="bodyStrong" numberOfLines={2}>
                {title}
              </Text>
            </Column>
            <Text variant="bodyStrong" isTabular>
              {value}
            </Text>
          </Row>
          {share !== undefined && <ProgressBar progress={share} label={title} tone={tone} />}
          {detail !== undefined && (
            <Text variant="caption" color="textMuted">
              {detail}
            </Text>
          )}
        </Column>
        {onPress && <Icon name="chevron-right" size={20} color="textMuted" />}
      </>
    ),
  };
  return onPress ? <Touchable onPress={onPress} {...rowProps} /> : <View accessible {...rowProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  title: { maxWidth: '100%' },
});
