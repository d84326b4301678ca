import AsyncStorage from '@react-native-async-storage/async-storage';
import { generateId } from './generate-id';

const STORAGE_KEY = 'installation-id';

let pendingId: Promise<string> | null = null;

async function loadOrCreateId(): Promise<string> {
  const storedId = await AsyncStorage.getItem(STORAGE_KEY);
  if (storedId) return storedId;
  const id = generateId();
  await AsyncStorage.setItem(STORAGE_KEY, id);
  return id;
}

/** The id of this phone's device document. It outlasts sign-out. Concurrent callers share one lookup. */
export function getInstallationId(): Promise<string> {
  pendingId ??= loadOrCreateId().finally(() => {
    pendingId = null;
  });
  return pendingId;
}
