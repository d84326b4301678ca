import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PushService } from '@/lib/services/push-service';

const IS_PENDING_KEY = 'is-push-unregistration-pending';

/** Invalidates the push token. That fails offline, and stays pending for `retryPushUnregistration`. */
export async function unregisterPush(push: PushService): Promise<void> {
  try {
    await push.unregister();
    await AsyncStorage.removeItem(IS_PENDING_KEY);
  } catch {
    await AsyncStorage.setItem(IS_PENDING_KEY, 'true');
  }
}

export async function retryPushUnregistration(push: PushService): Promise<void> {
  if (await AsyncStorage.getItem(IS_PENDING_KEY)) await unregisterPush(push);
}
