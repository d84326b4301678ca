import { type SignOutReason, useSignOutStore } from '@/lib/stores/sign-out-store';

/** Why the last session ended, if the user did not end it. */
export function useSignOutReason(): SignOutReason {
  return useSignOutStore((state) => state.reason);
}
