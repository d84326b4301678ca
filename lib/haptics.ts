import * as Haptics from 'expo-haptics';

const HAPTICS = {
  selection: () => Haptics.selectionAsync(),
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** `selection` is for tabs, `light` for toggles, `medium` for acknowledge and send, and the others for results. */
export function playHaptic(kind: keyof typeof HAPTICS): void {
  void HAPTICS[kind]();
}
