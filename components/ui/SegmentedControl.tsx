import { ScrollView, View } from 'react-native';
import { playHaptic } from '@/lib/haptics';
import { createThemedStyles } from '@/lib/theme/themed-styles';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/lib/theme/tokens';
import type { SingleChoiceProps } from './choice';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Scrolls sideways when the labels do not fit, as on a narrow phone or with large text. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>) {
  const styles = useStyles();

  function selectValue(selectedValue: Value) {
    playHaptic('selection');
    onChange(selectedValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.segments}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              onPress={() => selectValue(option.value)}
              style={styles.segment}
            >
              <View style={[styles.face, isSelected && styles.selectedFace]}>
                <Text
                  variant="label"
                  color={isSelected ? 'onPrimary' : 'textMuted'}
                  style={!isSelected && styles.idleLabel}
                >
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { overflow: 'hidden', borderRadius: radii.tile, backgroundColor: colors.muted },
  segments: { flexGrow: 1, paddingHorizontal: spacing.xs },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    paddingVertical: spacing.xs,
    borderRadius: radii.tile,
  },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.chip,
  },
  selectedFace: { backgroundColor: colors.primary },
  idleLabel: { fontWeight: '500' },
}));
