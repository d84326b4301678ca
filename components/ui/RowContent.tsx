import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

export interface RowContentProps {
  title: string;
  subtitle?: ReactNode;
  icon?: IconName;
  leading?: ReactNode;
  isDestructive?: boolean;
  /** Disables the row, and replaces its subtitle. */
  disabledReason?: string;
}

/** The icon, title and subtitle that all list rows share. */
export function RowContent({ title, subtitle, icon, leading, isDestructive, disabledReason }: RowContentProps) {
  const enabledColor = isDestructive ? 'critical' : 'text';
  const detail = disabledReason ?? subtitle;
  return (
    <>
      {leading}
      {icon && <Icon name={icon} color={isDestructive ? 'critical' : 'textMuted'} />}
      <Column isFlexible>
        <Text variant="bodyStrong" color={disabledReason === undefined ? enabledColor : 'textMuted'}>
          {title}
        </Text>
        {typeof detail === 'string' ? (
          <Text variant="bodySmall" color="textMuted">
            {detail}
          </Text>
        ) : (
          detail
        )}
      </Column>
    </>
  );
}

export function getRowHint({ subtitle, disabledReason }: RowContentProps): string | undefined {
  return disabledReason ?? (typeof subtitle === 'string' ? subtitle : undefined);
}

export const rowStyles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
