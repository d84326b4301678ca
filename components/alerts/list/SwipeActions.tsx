import { useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { SwipeDirection, type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Column, Icon, Text, type IconName } from '@/components/ui';
import { useAppTheme } from '@/lib/theme/theme';
import { radii, spacing } from '@/lib/theme/tokens';
import type { Tone } from '@/lib/theme/tones';

/** Long enough that scrolling with a gloved thumb does not acknowledge an alert. */
const TRIGGER_DISTANCE = 88;

interface SwipeActionsProps {
  onAcknowledge?: () => void;
  onClose?: () => void;
  children: ReactNode;
}

/** A swipe to the right acknowledges, and one to the left closes. The row always springs back. */
export function SwipeActions({ onAcknowledge, onClose, children }: SwipeActionsProps) {
  const swipeable = useRef<SwipeableMethods>(null);

  function runAction(direction: SwipeDirection) {
    swipeable.current?.close();
    const action = direction === SwipeDirection.RIGHT ? onAcknowledge : onClose;
    action?.();
  }

  return (
    <Swipeable
      ref={swipeable}
      enabled={Boolean(onAcknowledge ?? onClose)}
      leftThreshold={TRIGGER_DISTANCE}
      rightThreshold={TRIGGER_DISTANCE}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={onAcknowledge && (() => <SwipeLabel icon="check-bold" label="Acknowledge" tone="success" />)}
      renderRightActions={onClose && (() => <SwipeLabel icon="archive-check" label="Close" tone="neutral" />)}
      onSwipeableWillOpen={runAction}
      containerStyle={styles.container}
    >
      {children}
    </Swipeable>
  );
}

function SwipeLabel({ icon, label, tone }: { icon: IconName; label: string; tone: Tone }) {
  const { fill } = useAppTheme().tones[tone];
  return (
    <Column aria-hidden align="center" justify="center" style={[styles.label, { backgroundColor: fill }]}>
      <Icon name={icon} color="onFill" />
      <Text variant="captionStrong" color="onFill">
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: spacing.lg, marginBottom: spacing.sm, overflow: 'visible' },
  label: { minWidth: 112, margin: spacing.xs, paddingHorizontal: spacing.sm, borderRadius: radii.tile },
});
