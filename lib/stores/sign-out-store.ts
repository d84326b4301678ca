import { create } from 'zustand';

/** `expired`: Firebase Auth ended the session, because its refresh token was revoked or is no longer valid. */
export type SignOutReason = 'requested' | 'removed' | 'expired';

interface SignOutState {
  step: 'idle' | 'confirming' | 'signingOut';
  reason: SignOutReason | null;
}

export const useSignOutStore = create<SignOutState>(() => ({ step: 'idle', reason: null }));
