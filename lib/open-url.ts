import { Linking } from 'react-native';
import { showToast } from '@/lib/stores/toast-store';

/** Opens `url` in the app that handles it, or shows a toast if there is none, as for `tel:` on a tablet. */
export function openUrl(url: string): void {
  Linking.openURL(url).catch(() => showToast('This phone has no app to open that.', { tone: 'error' }));
}
