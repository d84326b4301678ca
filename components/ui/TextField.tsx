import { useState, type Ref } from 'react';
import { StyleSheet, View, type TextInput as NativeTextInput, type TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';
import { useAppTheme } from '@/lib/theme/theme';
import { spacing } from '@/lib/theme/tokens';
import { useFieldStyles } from './field-styles';
import { FieldError } from './FieldError';
import { Column } from './Layout';
import { Text } from './Text';

export interface TextFieldProps extends Omit<
  TextInputProps,
  'selectionColor' | 'cursorColor' | 'placeholderTextColor'
> {
  label: string;
  error?: string;
  hint?: string;
  ref?: Ref<NativeTextInput>;
}

export function TextField({ label, error, hint, onFocus, onBlur, style, ...inputProps }: TextFieldProps) {
  const fieldStyles = useFieldStyles();
  const { colors, dark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="xs">
      <View
        style={[fieldStyles.frame, isFocused && fieldStyles.focusedFrame, Boolean(error) && fieldStyles.invalidFrame]}
      >
        <TextInput
          label={label}
          aria-label={label}
          accessibilityHint={error ?? hint}
          error={Boolean(error)}
          keyboardAppearance={dark ? 'dark' : 'light'}
          activeUnderlineColor={colors.textMuted}
          cursorColor={colors.text}
          underlineStyle={styles.underline}
          contentStyle={[inputProps.multiline && styles.multiline, style]}
          style={[styles.input, { backgroundColor: colors.card }]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
      </View>
      <FieldError message={error} />
      {!error && hint !== undefined && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: spacing.md },
  underline: { display: 'none' },
  multiline: { minHeight: 72, maxHeight: 200 },
});
