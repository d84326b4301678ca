import { NativeNightMap } from '@/components/map/NativeNightMap';
import { NativeDateTimePicker } from '@/components/shell/NativeDateTimePicker';
import { createExpoFileSharer } from '@/lib/services/expo-file-sharer';
import type { FakePushService } from './FakePushService';
import { showLocalNotifications } from './local-notifications';

/** The services that need a phone's native modules. */
export function createPhoneServices(push: FakePushService) {
  showLocalNotifications(push);
  return { NightMap: NativeNightMap, DateTimePicker: NativeDateTimePicker, fileSharer: createExpoFileSharer() };
}
