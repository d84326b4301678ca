import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StateCreator, StoreApi } from 'zustand';

type Store = StoreApi<unknown> & { persist?: { rehydrate(): Promise<void> | void } };

const stores = new Set<Store>();

/** Returns zustand with a `create` that records each module-level store. */
export function createZustandMock() {
  const zustand = jest.requireActual<typeof import('zustand')>('zustand');
  function createStore(initializer: StateCreator<unknown>) {
    const store = zustand.create(initializer);
    stores.add(store);
    return store;
  }
  return {
    ...zustand,
    create: (initializer?: StateCreator<unknown>) => (initializer ? createStore(initializer) : createStore),
  };
}

/** Puts every store in the state that a new process would load. */
export async function resetStores(): Promise<void> {
  // Resetting a persisted store overwrites its item, so storage is restored before rehydration.
  const items = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  stores.forEach((store) => store.setState(store.getInitialState(), true));
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(items.map(([key, value]) => [key, value ?? '']));
  for (const store of stores) await store.persist?.rehydrate();
}
