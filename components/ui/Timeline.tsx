import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppTheme } from '@/lib/theme/theme';
import { createThemedStyles } from '@/lib/theme/themed-styles';
import { radii, spacing } from '@/lib/theme/tokens';
import type { Tone } from '@/lib/theme/tones';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface TimelineItem {
  id: string;
  icon: IconName;
  tone: Tone;
  title: string;
  detail?: ReactNode;
}

export function Timeline({ items }: { items: readonly TimelineItem[] }) {
  const styles = useStyles();
  const { tones } = useAppTheme();
  return (
    <View role="list">
      {items.map(({ id, icon, tone, title, detail }, index) => (
        <Row key={id} gap="md" align="stretch" accessible role="listitem">
          <Column align="center">
            <View style={[styles.marker, { backgroundColor: tones[tone].pill }]}>
              <Icon name={icon} size={18} color={tone} />
            </View>
            {index < items.length - 1 && <View style={styles.connector} />}
          </Column>
          <Column isFlexible style={styles.texts}>
            <Text variant="label">{title}</Text>
            {typeof detail === 'string' ? (
              <Text variant="caption" color="textMuted">
                {detail}
              </Text>
            ) : (
              detail
            )}
          </Column>
        </Row>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  marker: { width: 32, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  texts: { paddingBottom: spacing.md },
}));
