import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '@/domain/primitives';
import { isConnectionError, isRetryableError } from '@/lib/api/api-error';
import type { KeyValueStorage } from '@/lib/user-storage';
import type { ActionPayloads } from './action-handlers';
import {
  type ActionType,
  getActionAlertId,
  getLane,
  isQueued,
  isQueuedBehind,
  type Lane,
  LANES,
  type OutboxAction,
} from './outbox-action';
import { loadActions, saveActions } from './outbox-storage';

const SENT_RETENTION_MS = 3 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 15 * SECOND_MS;
const STALLED_ATTEMPT_COUNT = 3;

export interface OutboxDependencies {
  storage: KeyValueStorage;
  generateId(): string;
  getNow(): Date;
  send(action: OutboxAction): Promise<unknown>;
  keepsRejected(action: OutboxAction): boolean;
  onRejected(action: OutboxAction, error: unknown): void;
  onStorageFailure(action: OutboxAction): void;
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
      isQueued(action) && isQueuedBehind(action, failed)
        ? { ...action, status: 'waiting', attempts: action.attempts + Number(action.id === failed.id) }
        : action,
    );

/**
 * One user's durable queue. Each lane sends one action at a time, in order, until the server applies or rejects it.
 * An action that the server still fails at attempt `STALLED_ATTEMPT_COUNT` is stalled: it is retried as before, but
 * blocks only the later actions on its own alert.
 */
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
    const action = {
      id: generateId(),
      type,
      payload,
      createdAt: getNow(),
      attempts: 0,
      status: 'sending',
    } as OutboxAction;
    const appendAction: Change = (actions) => {
      const isBlocked = actions.some((queued) => queued.status === 'waiting' && isQueuedBehind(action, queued));
      return [...actions, isBlocked ? { ...action, status: 'waiting' } : action];
    };
    const isStored = await this.applyChange(appendAction, { requiresStorage: true });
    if (isStored) this.flush();
    else onStorageFailure(action);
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
    LANES.forEach((lane) => void this.flushLane(lane));
  };

  private async flushLane(lane: Lane): Promise<void> {
    if (this.flushingLanes.has(lane)) return;
    this.flushingLanes.add(lane);
    clearTimeout(this.retryTimers.get(lane));
    const failedActions: OutboxAction[] = [];
    const getNextAction = () => this.getNextAction(lane, failedActions.map(getActionAlertId));
    for (let action = getNextAction(); action; action = getNextAction()) {
      const outcome = await this.sendAction(action);
      if (outcome !== 'done') failedActions.push(action);
      if (outcome === 'failed') break;
      if (lane === 'command') void this.flushLane('upload');
    }
    this.flushingLanes.delete(lane);

    const lastFailedAction = failedActions.at(-1);
    if (!lastFailedAction || !this.isRunning) return;
    const retryLane = () => void this.flushLane(lane);
    const delayMs = Math.min(2 ** lastFailedAction.attempts * SECOND_MS, MAX_RETRY_DELAY_MS);
    this.retryTimers.set(lane, setTimeout(retryLane, delayMs));
  }

  private getNextAction(lane: Lane, skippedAlertIds: (string | null)[]): OutboxAction | undefined {
    const candidates = (this.isRunning ? this.store.getState().actions : [])
      .filter(isQueued)
      .filter((action) => !skippedAlertIds.includes(getActionAlertId(action)));
    return candidates.find(
      (action, index) =>
        getLane(action) === lane && !candidates.slice(0, index).some((earlier) => isQueuedBehind(action, earlier)),
    );
  }

  private async sendAction(action: OutboxAction): Promise<'done' | 'failed' | 'stalled'> {
    const { send, keepsRejected, onRejected } = this.dependencies;
    try {
      await send(action);
    } catch (error) {
      if (isRetryableError(error)) {
        await this.applyChange(recordFailedAttempt(action));
        return action.attempts + 1 >= STALLED_ATTEMPT_COUNT && !isConnectionError(error) ? 'stalled' : 'failed';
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
