import AsyncStorage from '@react-native-async-storage/async-storage';
import { onAuthStateChanged } from 'firebase/auth';
import { useEffect, useState } from 'react';
import { useServices } from '@/lib/services/app-services';
import { clearTeamData } from '@/lib/session/end-session';
import { useSignOutStore } from '@/lib/stores/sign-out-store';

const STORAGE_KEY = 'signed-in-user-id';

/**
 * Returns the user's id, null when signed out, or undefined while that is unknown. Firebase Auth contacts its server
 * before it reports a restored user, which takes long on a weak signal, so the stored id applies until it does.
 */
export function useSignedInUserId(): string | null | undefined {
  const services = useServices();
  const [userId, setUserId] = useState<string | null>();

  useEffect(() => {
    let storedUserId = AsyncStorage.getItem(STORAGE_KEY);
    void storedUserId.then((id) => id && setUserId((currentId) => (currentId === undefined ? id : currentId)));

    async function storeUserId(previousId: string | null, nextId: string | null) {
      if (previousId && !nextId) useSignOutStore.setState(({ reason }) => ({ reason: reason ?? 'expired' }));
      if (previousId && previousId !== nextId) await clearTeamData(services, previousId);
      await (nextId ? AsyncStorage.setItem(STORAGE_KEY, nextId) : AsyncStorage.removeItem(STORAGE_KEY));
    }

    return onAuthStateChanged(services.auth, (user) => {
      const nextId = user?.uid ?? null;
      setUserId(nextId);
      if (nextId) useSignOutStore.setState({ step: 'idle', reason: null });
      void storedUserId.then((previousId) => storeUserId(previousId, nextId));
      storedUserId = Promise.resolve(nextId);
    });
  }, [services]);

  return userId;
}
