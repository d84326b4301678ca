import { StyleSheet } from 'react-native';
import { useAppTheme } from '@/lib/theme/theme';
import { radii, spacing } from '@/lib/theme/tokens';
import type { Tone } from '@/lib/theme/tones';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  isFilled?: boolean;
}

export function Pill({ label, tone = 'neutral', icon, isFilled }: PillProps) {
  const { fill, pill } = useAppTheme().tones[tone];
  const color = isFilled ? 'onFill' : tone;
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: isFilled ? fill : pill }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="captionStrong" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { flexShrink: 1, paddingHorizontal: spacing.sm, paddingVertical: 3, borderRadius: radii.full },
});
