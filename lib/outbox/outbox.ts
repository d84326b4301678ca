import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '@/domain/primitives';
import { isRetryableError } from '@/lib/api/api-error';
import type { KeyValueStorage } from '@/lib/user-storage';
import type { ActionPayloads } from './action-handlers';
import { type ActionType, isQueued, type OutboxAction } from './outbox-action';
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
  (id: string): Change =>
  (actions) =>
    actions.map((action) =>
      isQueued(action)
        ? { ...action, status: 'waiting', attempts: action.attempts + Number(action.id === id) }
        : action,
    );

/** One user's durable queue. It sends one action at a time, in order, until the server applies or rejects it. */
export class Outbox {
  readonly store = createStore<{ actions: OutboxAction[] }>(() => ({ actions: [] }));

  private isLoaded = false;
  private isRunning = false;
  private isFlushing = false;
  private lastChange: Promise<unknown> = Promise.resolve();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly dependencies: OutboxDependencies) {}

  /** Restores the stored actions and starts sending. */
  async start(): Promise<void> {
    this.isRunning = true;
    await this.applyChange((actions) => actions);
    this.flush();
  }

  stop(): void {
    this.isRunning = false;
    clearTimeout(this.retryTimer);
  }

  /** Resolves to true once the action is stored, and only then shows it to the screens. */
  enqueue = async <Type extends ActionType>(type: Type, payload: ActionPayloads[Type]): Promise<boolean> => {
    const { generateId, getNow, onStorageFailure } = this.dependencies;
    const action = { id: generateId(), type, payload, createdAt: getNow(), attempts: 0 };
    const appendAction: Change = (actions) => {
      const status = actions.some((queued) => queued.status === 'waiting') ? 'waiting' : 'sending';
      return [...actions, { ...action, status } as OutboxAction];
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
    if (!this.isFlushing) void this.sendQueuedActions();
  };

  private async sendQueuedActions(): Promise<void> {
    this.isFlushing = true;
    clearTimeout(this.retryTimer);
    for (let action = this.getNextAction(); action; action = this.getNextAction()) {
      if ((await this.sendAction(action)) === 'retry') {
        const delayMs = Math.min(2 ** action.attempts * SECOND_MS, MAX_RETRY_DELAY_MS);
        if (this.isRunning) this.retryTimer = setTimeout(this.flush, delayMs);
        break;
      }
    }
    this.isFlushing = false;
  }

  private getNextAction(): OutboxAction | undefined {
    return this.isRunning ? this.store.getState().actions.find(isQueued) : undefined;
  }

  private async sendAction(action: OutboxAction): Promise<'done' | 'retry'> {
    const { send, keepsRejected, onRejected } = this.dependencies;
    try {
      await send(action);
    } catch (error) {
      if (isRetryableError(error)) {
        await this.applyChange(recordFailedAttempt(action.id));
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
