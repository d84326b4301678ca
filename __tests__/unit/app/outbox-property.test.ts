import fc from 'fast-check';
import { createMemoryStorage } from '@/__tests__/support/app/memory-storage';
import { ApiError, createNetworkError } from '@/lib/api/api-error';
import { Outbox } from '@/lib/outbox/outbox';
import { getActionAlertId, type OutboxAction } from '@/lib/outbox/outbox-action';

const LATENCY_MS = 100;
const DRAIN_MS = 120_000;

const sleep = (durationMs: number) => new Promise((resolve) => setTimeout(resolve, durationMs));

/** Applies each idempotency key once, as the API does. Requests and responses each take `LATENCY_MS`. */
class SimulatedServer {
  isConnected = true;
  lostResponseCount = 0;
  readonly appliedAlertIds: (string | null)[] = [];
  private readonly appliedKeys = new Set<string>();

  send = async (action: OutboxAction) => {
    await sleep(LATENCY_MS);
    if (!this.isConnected) throw createNetworkError();
    if (action.type === 'close') throw new ApiError(409, { code: 'already_closed', message: 'Already closed' });
    if (!this.appliedKeys.has(action.id)) this.appliedAlertIds.push(getActionAlertId(action));
    this.appliedKeys.add(action.id);

    await sleep(LATENCY_MS);
    if (!this.isConnected) throw createNetworkError();
    if (this.lostResponseCount > 0) {
      this.lostResponseCount -= 1;
      throw createNetworkError();
    }
  };
}

async function startSimulation() {
  const server = new SimulatedServer();
  const storage = createMemoryStorage();
  const acceptedAlertIds: string[] = [];
  const createOutbox = () =>
    new Outbox({
      storage,
      send: server.send,
      generateId: () => crypto.randomUUID(),
      getNow: () => new Date(),
      keepsRejected: () => false,
      onRejected: () => undefined,
      onStorageFailure: () => undefined,
    });
  let outbox = createOutbox();
  await outbox.start();

  const events = {
    async enqueue() {
      const alertId = `alert-${acceptedAlertIds.length}`;
      acceptedAlertIds.push(alertId);
      await outbox.enqueue('acknowledge', { alertId });
    },
    enqueueRejected: () => outbox.enqueue('close', { alertId: 'closed-alert' }),
    disconnect() {
      server.isConnected = false;
    },
    reconnect() {
      server.isConnected = true;
      outbox.flush();
    },
    loseResponse() {
      server.lostResponseCount += 1;
    },
    /** A request that is in flight still reaches the server. Loading overlaps with the next event. */
    restart() {
      outbox.stop();
      outbox = createOutbox();
      void outbox.start();
    },
  };

  return { server, events, acceptedAlertIds, getActions: () => outbox.store.getState().actions };
}

const stepArbitrary = fc.record({
  event: fc.constantFrom('enqueue', 'enqueue', 'enqueueRejected', 'disconnect', 'reconnect', 'loseResponse', 'restart'),
  delayMs: fc.constantFrom(0, LATENCY_MS / 2, LATENCY_MS, 1.5 * LATENCY_MS, 5000),
});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('applies each action once and in order, whatever the disconnects, lost responses and restarts', async () => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 30, size: 'max' }), async (steps) => {
    const { server, events, acceptedAlertIds, getActions } = await startSimulation();

    for (const { event, delayMs } of steps) {
      await events[event]();
      if (delayMs > 0) await jest.advanceTimersByTimeAsync(delayMs);
    }
    server.isConnected = true;
    server.lostResponseCount = 0;
    await jest.advanceTimersByTimeAsync(DRAIN_MS);

    expect(server.appliedAlertIds).toEqual(acceptedAlertIds);
    expect(getActions()).toEqual([]);
  });

  await fc.assert(property, { seed: 20270111, numRuns: 300 });
});
