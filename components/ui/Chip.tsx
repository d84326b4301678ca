import { createThemedStyles } from '@/lib/theme/themed-styles';
import { DISABLED_OPACITY, MIN_TOUCH_TARGET, radii, spacing } from '@/lib/theme/tokens';
import type { Choice, SingleChoiceProps } from './choice';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isSelected?: boolean;
  isDisabled?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected,
  isDisabled,
  role = isSelected === undefined ? 'button' : 'checkbox',
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected, isDisabled && styles.disabled]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>) {
  return (
    <Row role="radiogroup" aria-label={label} isWrapping>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

interface MultiChipGroupProps<Value> {
  label: string;
  options: readonly (Choice<Value> & { isDisabled?: boolean })[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

export function MultiChipGroup<Value extends string | number>({
  label,
  options,
  values,
  onChange,
}: MultiChipGroupProps<Value>) {
  function toggleValue(value: Value) {
    onChange(values.includes(value) ? values.filter((other) => other !== value) : [...values, value]);
  }

  return (
    <Row role="group" aria-label={label} isWrapping>
      {options.map(({ value, ...chipProps }) => (
        <Chip key={value} {...chipProps} isSelected={values.includes(value)} onPress={() => toggleValue(value)} />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.muted,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabled: { opacity: DISABLED_OPACITY },
}));
