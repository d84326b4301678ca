import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { getRowHint, RowContent, rowStyles, type RowContentProps } from './RowContent';
import { RowFrame } from './RowFrame';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps extends RowContentProps {
  value?: string;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for an enabled, pressable row that is not destructive and has nothing trailing. */
  hasChevron?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({ value, trailing, onPress, hasChevron, accessibilityLabel, ...content }: ListRowProps) {
  const isDisabled = content.disabledReason !== undefined;
  const isChevronVisible = hasChevron ?? (onPress !== undefined && !isDisabled && !content.isDestructive && !trailing);
  const body = (
    <>
      <RowContent {...content} />
      {value !== undefined && (
        <Text variant="bodySmall" color="textMuted" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {isChevronVisible && <Icon name="chevron-right" size={20} color="textMuted" />}
    </>
  );
  return (
    <RowFrame trailing={trailing}>
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel ?? content.title}
          aria-valuetext={value}
          accessibilityHint={getRowHint(content)}
          disabled={isDisabled}
          onPress={onPress}
          style={rowStyles.row}
        >
          {body}
        </Touchable>
      ) : (
        <View aria-label={accessibilityLabel} style={rowStyles.row}>
          {body}
        </View>
      )}
    </RowFrame>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '50%' } });
