import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { NumberStepper, Row, Text } from '@/components/ui';
import { spacing } from '@/lib/theme/tokens';

type MinutesFieldProps = Pick<ComponentProps<typeof NumberStepper>, 'label' | 'value' | 'max' | 'step' | 'onChange'>;

export function MinutesField({ label, ...stepperProps }: MinutesFieldProps) {
  return (
    <Row justify="space-between" isWrapping style={styles.row}>
      <Text variant="bodyStrong">{label}</Text>
      <NumberStepper {...stepperProps} label={label} min={1} unit="min" />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm } });
