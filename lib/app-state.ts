import { AppState } from 'react-native';
import { onReconnect } from '@/lib/stores/connectivity-store';

/** Calls `listener` whenever the app returns to the foreground. Returns a function that unsubscribes. */
export function onAppForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

/** Calls `listener` at the two moments when a failed request may succeed. Returns a function that unsubscribes. */
export function onReconnectOrForeground(listener: () => void): () => void {
  const subscriptions = [onReconnect(listener), onAppForeground(listener)];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
