import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { createElement } from 'react';
import { App } from '@/app/App';
import { NativeNightMap } from '@/components/map/NativeNightMap';
import { NativeDateTimePicker } from '@/components/shell/NativeDateTimePicker';
import { createApiClient } from '@/lib/api/api-client';
import { parseAppConfig } from '@/lib/app-config';
import { createApiMediaStore } from '@/lib/services/api-media-store';
import type { AppServices } from '@/lib/services/app-services';
import { createCheckoutBilling } from '@/lib/services/checkout-billing';
import { createExpoFileSharer } from '@/lib/services/expo-file-sharer';
import { createExpoPushService } from '@/lib/services/expo-push-service';
import { createNativePasskeyClient } from '@/lib/services/native-passkey-client';

// Expo inlines a variable only where it is read by its full name.
const { apiUrl, checkoutUrl, firebase } = parseAppConfig({
  EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL,
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_CHECKOUT_URL: process.env.EXPO_PUBLIC_CHECKOUT_URL,
});

const firebaseApp = initializeApp(firebase);
const auth = initializeAuth(firebaseApp, { persistence: getReactNativePersistence(AsyncStorage) });
const api = createApiClient({ apiUrl, auth });

const services: AppServices = {
  apiUrl,
  api,
  auth,
  firestore: getFirestore(firebaseApp),
  push: createExpoPushService(),
  mediaStore: createApiMediaStore(api),
  billing: createCheckoutBilling({ api, checkoutUrl }),
  passkeys: createNativePasskeyClient(),
  fileSharer: createExpoFileSharer(),
  NightMap: NativeNightMap,
  DateTimePicker: NativeDateTimePicker,
};

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
