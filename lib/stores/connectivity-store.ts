import { create } from 'zustand';

/** A hint for display and for retry timing. It can be wrong, so no request waits for it. */
export const useConnectivityStore = create<{ isOffline: boolean }>(() => ({ isOffline: false }));

export function useIsOffline(): boolean {
  return useConnectivityStore((state) => state.isOffline);
}

/** Calls `listener` whenever connectivity returns. Returns a function that unsubscribes. */
export function onReconnect(listener: () => void): () => void {
  return useConnectivityStore.subscribe((state, previousState) => {
    if (previousState.isOffline && !state.isOffline) listener();
  });
}
