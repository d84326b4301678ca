import { AppState } from 'react-native';

/** Calls `listener` whenever the app returns to the foreground. Returns a function that unsubscribes. */
export function onAppForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
