import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useAppTheme } from '@/lib/theme/theme';
import { spacing } from '@/lib/theme/tokens';
import { type ScrollHandler, useIsScrolled } from './useIsScrolled';

const SCROLL_THROTTLE_MS = 16;

export interface ScreenBodyProps {
  children?: ReactNode;
  /** Pinned between the header and the content. */
  banner?: ReactNode;
  /** Pass false when the content is a list that scrolls by itself. It then has no padding. */
  isScrollable?: boolean;
  onRefresh?: () => void;
  isRefreshing?: boolean;
}

export function ScreenBody({
  children,
  banner,
  isScrollable = true,
  onRefresh,
  isRefreshing = false,
  bottomInset = 0,
  onScroll,
}: ScreenBodyProps & { bottomInset?: number; onScroll?: ScrollHandler }) {
  const { colors } = useAppTheme();
  const [isScrolled, trackScroll] = useIsScrolled(spacing.sm);
  const dividerColor = isScrolled ? colors.border : colors.transparent;
  return (
    <>
      <View style={styles.banner}>
        {banner}
        {isScrollable && <View style={[styles.divider, { backgroundColor: dividerColor }]} />}
      </View>
      {isScrollable ? (
        <ScrollView
          style={styles.body}
          contentContainerStyle={[styles.content, { paddingBottom: spacing.xl + bottomInset }]}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={SCROLL_THROTTLE_MS}
          onScroll={(event) => {
            trackScroll(event);
            onScroll?.(event);
          }}
          refreshControl={
            onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} tintColor={colors.textMuted} />
          }
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.body, { paddingBottom: bottomInset }]}>{children}</View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, gap: spacing.sm },
  divider: { height: 1, marginHorizontal: -spacing.lg },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
