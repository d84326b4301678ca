import { useState } from 'react';
import { TextInput } from 'react-native';
import { createThemedStyles } from '@/lib/theme/themed-styles';
import { MIN_TOUCH_TARGET, typography } from '@/lib/theme/tokens';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

interface NumberStepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  unit?: string;
  onChange: (value: number) => void;
}

/** An integer that can be stepped or typed. `onChange` receives only values from `min` to `max`. */
export function NumberStepper({ label, value, min, max, step = 1, unit, onChange }: NumberStepperProps) {
  const styles = useStyles();
  const [typedText, setTypedText] = useState<string | null>(null);
  const clampValue = (candidate: number) => Math.min(max, Math.max(min, candidate));

  function changeText(text: string) {
    const digits = text.replace(/\D/g, '');
    setTypedText(Number(digits) > max ? String(max) : digits);
    if (digits !== '') onChange(clampValue(Number(digits)));
  }

  function stepValue(difference: number) {
    setTypedText(null);
    onChange(clampValue(value + difference));
  }

  return (
    <Row gap="xs">
      <IconButton
        icon="minus"
        label={`Decrease ${label}`}
        variant="muted"
        shape="square"
        isDisabled={value <= min}
        onPress={() => stepValue(-step)}
      />
      <TextInput
        aria-label={label}
        inputMode="numeric"
        selectTextOnFocus
        maxFontSizeMultiplier={1.4}
        value={typedText ?? String(value)}
        onChangeText={changeText}
        onBlur={() => setTypedText(null)}
        style={styles.input}
      />
      {unit !== undefined && (
        <Text variant="bodySmall" color="textMuted" style={styles.unit}>
          {unit}
        </Text>
      )}
      <IconButton
        icon="plus"
        label={`Increase ${label}`}
        variant="muted"
        shape="square"
        isDisabled={value >= max}
        onPress={() => stepValue(step)}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    width: 48,
    minHeight: MIN_TOUCH_TARGET,
    padding: 0,
    textAlign: 'center',
    fontSize: typography.heading.fontSize,
    fontWeight: typography.heading.fontWeight,
    color: colors.text,
  },
  unit: { marginLeft: -8, marginRight: 8 },
}));
