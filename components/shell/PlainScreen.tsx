import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createThemedStyles } from '@/lib/theme/themed-styles';
import { spacing } from '@/lib/theme/tokens';

/** A screen without a header, which needs no navigator. */
export function PlainScreen({ children }: { children: ReactNode }) {
  return <SafeAreaView style={useStyles().screen}>{children}</SafeAreaView>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, gap: spacing.lg, padding: spacing.lg, backgroundColor: colors.background },
}));
