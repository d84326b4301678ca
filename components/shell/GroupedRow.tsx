import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '@/lib/theme/themed-styles';
import { radii, spacing } from '@/lib/theme/tokens';

interface GroupedRowProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** One row's part of a card, so that a virtualised list looks like a `ListGroup`. */
export function GroupedRow({ index, rowCount, children }: GroupedRowProps) {
  const styles = useStyles();
  return (
    <View style={[styles.row, index === 0 && styles.first, index === rowCount - 1 && styles.last]}>{children}</View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: {
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
