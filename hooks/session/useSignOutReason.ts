import { type SignOutReason, useSignOutStore } from '@/lib/stores/sign-out-store';

/** Why the last session ended, or null if none has ended since the launch. */
export function useSignOutReason(): SignOutReason | null {
  return useSignOutStore((state) => state.reason);
}
