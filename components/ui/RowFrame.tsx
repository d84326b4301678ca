import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/lib/theme/tokens';
import { Row } from './Layout';

/** Puts `trailing` beside the row's touch target, because a screen reader cannot focus nested controls. */
export function RowFrame({ children, trailing }: { children: ReactNode; trailing?: ReactNode }) {
  return (
    <View style={styles.frame}>
      {children}
      {trailing ? <Row style={styles.trailing}>{trailing}</Row> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row' },
  trailing: { paddingRight: spacing.md, maxWidth: '60%' },
});
