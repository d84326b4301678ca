import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { radii, spacing } from '@/lib/theme/tokens';
import type { Tone } from '@/lib/theme/tones';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const DURATION_MS = 5000;
const FOOTER_CLEARANCE = 72;

const TONE_ICONS: Record<Tone, IconName> = {
  critical: 'alert-circle',
  major: 'alert',
  info: 'information',
  success: 'check-circle',
  neutral: 'information',
};

interface ToastProps {
  message: string;
  tone?: Tone;
  action?: Action;
  /** Called after five seconds, or when the action is pressed. */
  onDismiss: () => void;
  /** Distance above the bottom safe area. The default clears the tab bar and a screen's footer. */
  bottomOffset?: number;
}

export function Toast({ message, tone = 'neutral', action, onDismiss, bottomOffset = FOOTER_CLEARANCE }: ToastProps) {
  // The Snackbar is a live region, which only Android announces.
  useEffect(() => {
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Snackbar
      visible
      duration={DURATION_MS}
      onDismiss={onDismiss}
      action={action && { label: action.label, onPress: action.onPress }}
      wrapperStyle={{ bottom: bottomOffset }}
      style={styles.toast}
    >
      <Row accessible role="alert">
        <Icon name={TONE_ICONS[tone]} size={20} color="onFill" />
        <Text variant="label" color="onFill">
          {message}
        </Text>
      </Row>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  toast: { marginHorizontal: spacing.lg, borderRadius: radii.tile },
});
