import { StyleSheet } from 'react-native';
import { Button, Column, Icon, Row, Text } from '@/components/ui';
import type { ReadinessCheck, ReadinessFix } from '@/lib/readiness/readiness-checks';
import { spacing } from '@/lib/theme/tokens';
import { READINESS_APPEARANCE } from './readiness-appearance';

interface ReadinessCheckRowProps {
  check: ReadinessCheck;
  onFix: (fix: ReadinessFix) => void;
}

export function ReadinessCheckRow({ check: { status, title, message, fix }, onFix }: ReadinessCheckRowProps) {
  const { icon, tone } = READINESS_APPEARANCE[status];
  return (
    <Row gap="md" align="flex-start" style={styles.row}>
      <Icon name={icon} color={tone} />
      <Column gap="sm" align="flex-start" isFlexible>
        <Column accessible style={styles.texts}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="bodySmall" color="textMuted">
            {message}
          </Text>
        </Column>
        {fix && (
          <Button
            label={fix.label}
            accessibilityLabel={`${fix.label}: ${title}`}
            variant={status === 'blocked' ? 'primary' : 'secondary'}
            onPress={() => onFix(fix)}
          />
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { padding: spacing.md }, texts: { alignSelf: 'stretch' } });
