import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { spacing } from '@/lib/theme/tokens';
import { Card } from './Card';

export function ListGroup({ children, hasDividers = true }: { children: ReactNode; hasDividers?: boolean }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {hasDividers && index > 0 && <Divider style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { padding: 0, gap: 0 },
  divider: { marginLeft: spacing.md },
});
