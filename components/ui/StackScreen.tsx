import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '@/lib/theme/theme';
import { createThemedStyles } from '@/lib/theme/themed-styles';
import { MIN_TOUCH_TARGET, spacing } from '@/lib/theme/tokens';
import type { Tone } from '@/lib/theme/tones';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { ScreenFrame } from './ScreenFrame';
import { Text } from './Text';
import { useIsScrolled } from './useIsScrolled';

const SCROLLED_TITLE_OFFSET = 64;

const LEADING_BUTTONS = {
  back: { icon: 'chevron-left', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

export interface StackScreenProps extends ScreenBodyProps {
  title?: string;
  /** For content that starts with its own heading: shown in the header once that heading has scrolled away. */
  scrolledTitle?: string;
  leading?: keyof typeof LEADING_BUTTONS | 'none';
  /** Replaces the default, which pops the screen. */
  onBack?: () => void;
  actions?: ReactNode;
  /** Pinned above the keyboard and the home bar. Holds the primary action. */
  footer?: ReactNode;
  /** Colours the top of the screen. */
  tone?: Tone;
}

export function StackScreen({
  title,
  scrolledTitle,
  leading = 'back',
  onBack,
  actions,
  footer,
  tone,
  ...bodyProps
}: StackScreenProps) {
  const styles = useStyles();
  const { tones } = useAppTheme();
  const { bottom } = useSafeAreaInsets();
  const [isScrolled, trackScroll] = useIsScrolled(SCROLLED_TITLE_OFFSET);
  return (
    <ScreenFrame gradientColor={tone && tones[tone].header}>
      <Row gap="xs" style={styles.header}>
        <Row style={styles.side}>{leading !== 'none' && <LeadingButton kind={leading} onPress={onBack} />}</Row>
        {title !== undefined && (
          <Text variant="heading" role="heading" align="center" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
        )}
        {isScrolled && scrolledTitle !== undefined && (
          <Text variant="bodyStrong" numberOfLines={1} aria-hidden style={styles.title}>
            {scrolledTitle}
          </Text>
        )}
        <Row gap="xs" justify="flex-end" style={[styles.side, !actions && styles.emptySide]}>
          {actions}
        </Row>
      </Row>
      <ScreenBody {...bodyProps} bottomInset={footer ? 0 : bottom} onScroll={trackScroll} />
      {footer ? <View style={[styles.footer, { paddingBottom: Math.max(bottom, spacing.md) }]}>{footer}</View> : null}
    </ScreenFrame>
  );
}

function LeadingButton({ kind, onPress }: { kind: keyof typeof LEADING_BUTTONS; onPress?: () => void }) {
  const navigation = useNavigation();
  return <IconButton {...LEADING_BUTTONS[kind]} onPress={onPress ?? navigation.goBack} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { minHeight: 52, paddingHorizontal: spacing.xs },
  side: { flexGrow: 1, minWidth: MIN_TOUCH_TARGET },
  // Grows from the same width as the leading button, which centres the title.
  emptySide: { flexBasis: MIN_TOUCH_TARGET },
  title: { flexShrink: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
