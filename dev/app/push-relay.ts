import { SECOND_MS } from '@/domain/primitives';
import { fetchPushes } from './dev-console-client';
import type { FakePushService } from './FakePushService';

/** Emits on `push` whatever the server's recording sender received for its token. */
export function startPushRelay(push: FakePushService): void {
  let afterMs = 0;

  async function relayPushes() {
    // While the phone is offline or the stack restarts, pushes wait at the dev console.
    const pushes = await fetchPushes(push.token, afterMs).catch(() => []);
    for (const { receivedAtMs, payload } of pushes) {
      afterMs = receivedAtMs;
      push.emit(payload);
    }
    setTimeout(() => void relayPushes(), SECOND_MS);
  }

  void relayPushes();
}
