import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';

/** Reconnects at once. Left alone, Firestore waits for a backoff that reaches 60 s. */
export async function restartNetwork(firestore: Firestore): Promise<void> {
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}
