import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** `offsetMs` is the server's time minus the phone's. It is stored, so that it also applies to an offline launch. */
export const useClockStore = create<{ offsetMs: number }>()(
  persist(() => ({ offsetMs: 0 }), { name: 'server-clock', storage: createJSONStorage(() => AsyncStorage) }),
);

export function getServerNow(): Date {
  return new Date(Date.now() + useClockStore.getState().offsetMs);
}
