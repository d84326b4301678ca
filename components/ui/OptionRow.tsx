import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DISABLED_OPACITY } from '@/lib/theme/tokens';
import { Icon } from './Icon';
import { getRowHint, RowContent, rowStyles, type RowContentProps } from './RowContent';
import { RowFrame } from './RowFrame';
import { Touchable } from './Touchable';

const INDICATOR_ICONS = {
  radio: { on: 'check-circle', off: 'circle-outline' },
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
} as const;

interface OptionRowProps extends RowContentProps {
  isSelected: boolean;
  onPress: () => void;
  role?: keyof typeof INDICATOR_ICONS;
  trailing?: ReactNode;
}

export function OptionRow({ isSelected, onPress, role = 'radio', trailing, ...content }: OptionRowProps) {
  const isDisabled = content.disabledReason !== undefined;
  return (
    <RowFrame trailing={trailing}>
      <Touchable
        role={role}
        aria-label={content.title}
        aria-checked={isSelected}
        accessibilityHint={getRowHint(content)}
        disabled={isDisabled}
        onPress={onPress}
        style={rowStyles.row}
      >
        <RowContent {...content} />
        <View style={isDisabled && styles.disabled}>
          <Icon name={INDICATOR_ICONS[role][isSelected ? 'on' : 'off']} color={isSelected ? 'text' : 'textMuted'} />
        </View>
      </Touchable>
    </RowFrame>
  );
}

const styles = StyleSheet.create({ disabled: { opacity: DISABLED_OPACITY } });
