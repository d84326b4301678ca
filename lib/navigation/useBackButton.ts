import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';
import { useIsScreenFocused } from './useIsScreenFocused';

/** Makes Android's back button call `onBack` while the screen is focused. The caller that was enabled last wins. */
export function useBackButton(onBack: () => void, isEnabled = true): void {
  const isFocused = useIsScreenFocused();
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled || !isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, isFocused]);
}
