import { disableNetwork } from 'firebase/firestore';
import { navigationRef } from '@/app/navigation/navigation-ref';
import { signInAs } from './connect-emulators';
import type { DevServices } from './create-dev-services';

export function createDevControls(services: DevServices) {
  return {
    services,
    navigation: navigationRef,
    signInAs: (userId: string) => signInAs(services.auth, userId),
    disconnectFirestore: () => disableNetwork(services.firestore),
  };
}

declare global {
  /** Lets a browser's console, and Playwright, drive the dev app. */
  var devControls: ReturnType<typeof createDevControls>;
}
