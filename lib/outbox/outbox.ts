import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '@/domain/primitives';
import { isRetryableError } from '@/lib/api/api-error';
import type { KeyValueStorage } from '@/lib/user-storage';
import type { ActionPayloads } from './action-handlers';
import { type ActionType, getLane, isQueued, type Lane, type OutboxAction } from './outbox-action';
import { loadActions, saveActions } from './outbox-storage';

const SENT_RETENTION_MS = 3 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 15 * SECOND_MS;

export interface OutboxDependencies {
  storage: KeyValueStorage;
  generateId(): string;
  getNow(): Date;
  send(action: OutboxAction): Promise<unknown>;
  keepsRejected(action: OutboxAction): boolean;
  onRejected(action: OutboxAction, error: unknown): void;
  onStorageFailure(): void;
}

type Change = (actions: OutboxAction[]) => OutboxAction[];

const removeAction =
  (id: string): Change =>
  (actions) =>
    actions.filter((action) => action.id !== id);

const setStatus =
  (id: string, status: OutboxAction['status']): Change =>
  (actions) =>
    actions.map((action) => (action.id === id ? { ...action, status } : action));

const recordFailedAttempt =
  (failed: OutboxAction): Change =>
  (actions) =>
    actions.map((action) =>
      isQueued(action) && (getLane(failed) === 'command' || getLane(action) === 'upload')
        ? { ...action, status: 'waiting', attempts: action.attempts + Number(action.id === failed.id) }
        : action,
    );

/** One user's durable queue. Each lane sends one action at a time, in order, until the server applies or rejects it. */
export class Outbox {
  readonly store = createStore<{ actions: OutboxAction[] }>(() => ({ actions: [] }));

  private isLoaded = false;
  private isRunning = false;
  private readonly flushingLanes = new Set<Lane>();
  private lastChange: Promise<unknown> = Promise.resolve();
  private readonly retryTimers = new Map<Lane, ReturnType<typeof setTimeout>>();

  constructor(private readonly dependencies: OutboxDependencies) {}

  /** Restores the stored actions and starts sending. */
  async start(): Promise<void> {
    this.isRunning = true;
    await this.applyChange((actions) => actions);
    this.flush();
  }

  stop(): void {
    this.isRunning = false;
    this.retryTimers.forEach((timer) => clearTimeout(timer));
  }

  /** Resolves to true once the action is stored, and only then shows it to the screens. */
  enqueue = async <Type extends ActionType>(type: Type, payload: ActionPayloads[Type]): Promise<boolean> => {
    const { generateId, getNow, onStorageFailure } = this.dependencies;
    const action = { id: generateId(), type, payload, createdAt: getNow(), attempts: 0 };
    const appendAction: Change = (actions) => {
      const isBlocked = actions.some((queued) => queued.status === 'waiting' && getLane(queued) === 'command');
      return [...actions, { ...action, status: isBlocked ? 'waiting' : 'sending' } as OutboxAction];
    };
    const isStored = await this.applyChange(appendAction, { requiresStorage: true });
    if (isStored) this.flush();
    else onStorageFailure();
    return isStored;
  };

  /** Queues a rejected action again. */
  retry = async (id: string): Promise<void> => {
    await this.applyChange(setStatus(id, 'sending'));
    this.flush();
  };

  discard = async (id: string): Promise<void> => {
    await this.applyChange(removeAction(id));
  };

  /** Attempts the queue now instead of at the next retry time. */
  flush = (): void => {
    void this.flushLane('command');
    void this.flushLane('upload');
  };

  private async flushLane(lane: Lane): Promise<void> {
    if (this.flushingLanes.has(lane)) return;
    this.flushingLanes.add(lane);
    clearTimeout(this.retryTimers.get(lane));
    for (let action = this.getNextAction(lane); action; action = this.getNextAction(lane)) {
      if ((await this.sendAction(action)) === 'retry') {
        const retryLane = () => void this.flushLane(lane);
        const delayMs = Math.min(2 ** action.attempts * SECOND_MS, MAX_RETRY_DELAY_MS);
        if (this.isRunning) this.retryTimers.set(lane, setTimeout(retryLane, delayMs));
        break;
      }
      if (lane === 'command') void this.flushLane('upload');
    }
    this.flushingLanes.delete(lane);
  }

  private getNextAction(lane: Lane): OutboxAction | undefined {
    const queuedActions = this.isRunning ? this.store.getState().actions.filter(isQueued) : [];
    // An upload starts only at the head of the queue, where its alert exists on the server.
    const candidates = lane === 'upload' ? queuedActions.slice(0, 1) : queuedActions;
    return candidates.find((action) => getLane(action) === lane);
  }

  private async sendAction(action: OutboxAction): Promise<'done' | 'retry'> {
    const { send, keepsRejected, onRejected } = this.dependencies;
    try {
      await send(action);
    } catch (error) {
      if (isRetryableError(error)) {
        await this.applyChange(recordFailedAttempt(action));
        return 'retry';
      }
      await this.applyChange(keepsRejected(action) ? setStatus(action.id, 'rejected') : removeAction(action.id));
      if (this.isRunning) onRejected(action, error);
      return 'done';
    }
    await this.applyChange(setStatus(action.id, 'sent'));
    setTimeout(() => void this.discard(action.id), SENT_RETENTION_MS);
    return 'done';
  }

  /**
   * Applies changes one at a time, each to storage first and then to the screens, and resolves to whether it did.
   * Without `requiresStorage` a failed write is tolerated: at worst a sent action is replayed under its idempotency key.
   * A stopped outbox changes nothing, because its successor may own the storage.
   */
  private applyChange(change: Change, { requiresStorage = false } = {}): Promise<boolean> {
    const { storage } = this.dependencies;
    const applyNow = async () => {
      if (!this.isRunning) return false;
      const actions = change(this.isLoaded ? this.store.getState().actions : await loadActions(storage));
      await saveActions(storage, actions).catch((error: unknown) => {
        if (requiresStorage) throw error;
      });
      this.isLoaded = true;
      this.store.setState({ actions });
      return true;
    };
    const result = this.lastChange.then(applyNow).catch(() => false);
    this.lastChange = result;
    return result;
  }
}
