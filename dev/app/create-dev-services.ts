import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';
import { getPlanEndpoint } from '@/domain/api/billing-endpoints';
import { createApiMediaStore } from '@/lib/services/api-media-store';
import type { AppServices } from '@/lib/services/app-services';
import { connectEmulators } from './connect-emulators';
import { postPlan, type StackStatus } from './dev-console-client';
import { FakeBilling } from './FakeBilling';
import { FakeFileSharer } from './FakeFileSharer';
import { FakePasskeyClient } from './FakePasskeyClient';
import { FakePushService } from './FakePushService';
import { createPreviewMediaStore } from './preview-media-store';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { PreviewNightMap } from './PreviewNightMap';

const IS_BROWSER = Platform.OS === 'web';

type DeviceServices = Pick<AppServices, 'NightMap' | 'DateTimePicker' | 'fileSharer'>;

async function loadDeviceServices(push: FakePushService): Promise<DeviceServices> {
  if (IS_BROWSER) {
    return { NightMap: PreviewNightMap, DateTimePicker: PreviewDateTimePicker, fileSharer: new FakeFileSharer() };
  }
  // Imported only here, because native modules throw when a browser loads them.
  const { createPhoneServices } = await import('./create-phone-services');
  return createPhoneServices(push);
}

export async function createDevServices(status: StackStatus) {
  const firebaseApp = initializeApp({ projectId: status.projectId, apiKey: 'emulator' });
  const persistence = IS_BROWSER ? browserLocalPersistence : getReactNativePersistence(AsyncStorage);
  const connections = connectEmulators(firebaseApp, status, persistence);
  const push = new FakePushService();

  return {
    ...connections,
    ...(await loadDeviceServices(push)),
    push,
    mediaStore: IS_BROWSER ? createPreviewMediaStore(connections.api) : createApiMediaStore(connections.api),
    billing: new FakeBilling(async (plan) => postPlan((await connections.api.call(getPlanEndpoint, {})).teamId, plan)),
    passkeys: new FakePasskeyClient(),
  } satisfies AppServices;
}

export type DevServices = Awaited<ReturnType<typeof createDevServices>>;
