import { useAppTheme } from '@/lib/theme/theme';
import { createThemedStyles } from '@/lib/theme/themed-styles';
import { radii, spacing } from '@/lib/theme/tokens';
import type { Tone } from '@/lib/theme/tones';
import type { Choice, SingleChoiceProps } from './choice';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

type TileOption<Value> = Required<Choice<Value>> & { tone: Tone };

export function TilePicker<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value, TileOption<Value>>) {
  const styles = useStyles();
  const { tones } = useAppTheme();
  return (
    <Row role="radiogroup" aria-label={label} align="stretch" isWrapping>
      {options.map((option) => {
        const isSelected = option.value === value;
        const { accent, tint } = tones[option.tone];
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tile, isSelected && { borderColor: accent, backgroundColor: tint }]}
          >
            <Icon name={option.icon} size={24} color={option.tone} />
            <Text variant="label" align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radii.tile,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
