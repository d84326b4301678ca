import { useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui';
import type { SingleChoiceProps } from '@/components/ui/choice';
import { spacing } from '@/lib/theme/tokens';

/** A single choice on one line, which keeps the fields below it on screen. It opens at the selected chip. */
export function ChipScroller({ label, options, value, onChange }: SingleChoiceProps<string>) {
  const scrollView = useRef<ScrollView>(null);

  function revealChip({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    scrollView.current?.scrollTo({ x: Math.max(layout.x - 2 * spacing.xxl, 0), animated: false });
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <View key={option.value} onLayout={(event) => option.value === value && revealChip(event)}>
          <Chip
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Reaches the screen's edges, where a cut chip shows that there are more.
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
