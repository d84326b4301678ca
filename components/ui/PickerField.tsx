import { useFieldStyles } from './field-styles';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerFieldProps {
  label: string;
  value: string;
  onPress: () => void;
  icon?: IconName;
  error?: string;
}

/** A form field whose value is chosen in a sheet or a system picker. */
export function PickerField({ label, value, onPress, icon = 'chevron-down', error }: PickerFieldProps) {
  const styles = useFieldStyles();
  return (
    <Column gap="xs">
      <Touchable
        aria-label={label}
        aria-valuetext={value}
        onPress={onPress}
        style={[styles.frame, styles.row, Boolean(error) && styles.invalidFrame]}
      >
        <Column isFlexible style={styles.texts}>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
          <Text>{value}</Text>
        </Column>
        <Icon name={icon} size={20} color="textMuted" />
      </Touchable>
      <FieldError message={error} />
    </Column>
  );
}
