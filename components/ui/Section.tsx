import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/lib/theme/tokens';
import type { Action } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionProps {
  title: string;
  action?: Action;
  footer?: string;
  children: ReactNode;
}

export function Section({ title, action, footer, children }: SectionProps) {
  return (
    <Column gap="sm">
      <Row justify="space-between">
        <Text variant="overline" color="textMuted" role="heading">
          {title}
        </Text>
        {action && (
          <Touchable
            aria-label={action.label}
            disabled={action.isLoading}
            onPress={action.onPress}
            style={styles.action}
          >
            <Text variant="label" color="link">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
      {children}
      {footer !== undefined && (
        <Text variant="caption" color="textMuted">
          {footer}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The negative margins keep a full touch target without making the heading taller.
  action: {
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    marginVertical: -spacing.md,
    marginRight: -spacing.sm,
    borderRadius: radii.chip,
  },
});
