import { Image } from 'expo-image';
import { signOut } from 'firebase/auth';
import { OUTBOX_STORAGE_KEY } from '@/lib/outbox/outbox-storage';
import type { AppServices } from '@/lib/services/app-services';
import { type SignOutReason, useSignOutStore } from '@/lib/stores/sign-out-store';
import { createUserStorage, type UserStorage } from '@/lib/user-storage';
import { unregisterPush } from './push-unregistration';

/** Signs out, and erases the user's storage including queued actions. */
export async function endSession(services: AppServices, storage: UserStorage, reason: SignOutReason): Promise<void> {
  useSignOutStore.setState({ reason });
  await storage.erase();
  await signOut(services.auth);
}

/**
 * Removes team data from the phone after any sign-out. Queued actions remain if the session ended without
 * `endSession`, for example by a revoked token, and are sent when the same user signs in again.
 */
export async function clearTeamData(services: AppServices, userId: string): Promise<void> {
  await Promise.allSettled([
    createUserStorage(userId).erase([OUTBOX_STORAGE_KEY]),
    unregisterPush(services.push),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
  ]);
}
