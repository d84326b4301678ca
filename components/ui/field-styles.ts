import { createThemedStyles } from '@/lib/theme/themed-styles';
import { radii, spacing } from '@/lib/theme/tokens';

export const useFieldStyles = createThemedStyles(({ colors, tones }) => ({
  frame: {
    minHeight: 56,
    overflow: 'hidden',
    borderRadius: radii.tile,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focusedFrame: { borderColor: colors.primary },
  invalidFrame: { borderColor: tones.critical.text },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  // Keeps a value of several lines clear of the frame.
  texts: { paddingVertical: 3 },
}));
