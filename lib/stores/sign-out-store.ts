import { create } from 'zustand';

export type SignOutReason = 'removed' | null;

interface SignOutState {
  step: 'idle' | 'confirming' | 'signingOut';
  reason: SignOutReason;
}

export const useSignOutStore = create<SignOutState>(() => ({ step: 'idle', reason: null }));
