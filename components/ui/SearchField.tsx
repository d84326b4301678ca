import { TextInput } from 'react-native';
import { useAppTheme } from '@/lib/theme/theme';
import { createThemedStyles } from '@/lib/theme/themed-styles';
import { MIN_TOUCH_TARGET, radii, spacing, typography } from '@/lib/theme/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChangeText, autoFocus }: SearchFieldProps) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <Row style={styles.field}>
      <Icon name="magnify" color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="close-circle" label="Clear search" color="textMuted" onPress={() => onChangeText('')} />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { paddingLeft: spacing.md, borderRadius: radii.tile, backgroundColor: colors.muted },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
}));
