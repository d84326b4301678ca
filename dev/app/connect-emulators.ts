import { type FirebaseApp } from 'firebase/app';
import { type Auth, connectAuthEmulator, initializeAuth, type Persistence, signInWithCustomToken } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { createApiClient } from '@/lib/api/api-client';
import type { StackStatus } from './dev-console-client';

/** Returns the services that reach the emulators and the API of `status`. */
export function connectEmulators(firebaseApp: FirebaseApp, status: StackStatus, persistence: Persistence) {
  const auth = initializeAuth(firebaseApp, { persistence });
  connectAuthEmulator(auth, `http://${status.authHost}`, { disableWarnings: true });

  const firestore = getFirestore(firebaseApp);
  const { hostname, port } = new URL(`http://${status.firestoreHost}`);
  connectFirestoreEmulator(firestore, hostname, Number(port));

  return { auth, firestore, apiUrl: status.apiUrl, api: createApiClient({ apiUrl: status.apiUrl, auth }) };
}

/** The Auth emulator accepts plain JSON as a custom token. */
export async function signInAs(auth: Auth, userId: string): Promise<void> {
  await signInWithCustomToken(auth, JSON.stringify({ uid: userId }));
}
