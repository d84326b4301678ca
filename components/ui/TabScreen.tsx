import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppTheme } from '@/lib/theme/theme';
import { spacing } from '@/lib/theme/tokens';
import { Column, Row } from './Layout';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { ScreenFrame } from './ScreenFrame';
import { Text } from './Text';

export interface TabScreenProps extends ScreenBodyProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Drawn over the content, such as a `Fab`. */
  overlay?: ReactNode;
}

export function TabScreen({ title, subtitle, actions, overlay, ...bodyProps }: TabScreenProps) {
  const { colors } = useAppTheme();
  return (
    <ScreenFrame gradientColor={colors.header}>
      <Row style={styles.header}>
        <Column isFlexible>
          <Text variant="display" role="heading" numberOfLines={1} adjustsFontSizeToFit>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="bodySmall" color="textMuted" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </Column>
        {actions}
      </Row>
      <ScreenBody {...bodyProps} />
      {overlay}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
