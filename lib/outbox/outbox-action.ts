import type { ActionPayloads } from './action-handlers';

export type ActionType = keyof ActionPayloads;

/**
 * - `sending`: under way, or queued behind an action that is.
 * - `waiting`: the queue's last attempt failed, or the action was restored at launch.
 * - `sent`: applied by the server. It stays for a moment, so that overlays last until the listeners catch up.
 * - `rejected`: refused by the server, and kept for a handler with `keepsRejected`.
 */
type ActionStatus = 'sending' | 'waiting' | 'sent' | 'rejected';

/** A union that `type` discriminates. `id` is also the idempotency key. */
export type OutboxAction<Type extends ActionType = ActionType> = {
  [T in Type]: {
    id: string;
    type: T;
    payload: ActionPayloads[T];
    createdAt: Date;
    attempts: number;
    status: ActionStatus;
  };
}[Type];

export function isQueued({ status }: OutboxAction): boolean {
  return status === 'sending' || status === 'waiting';
}

/** An `upload` can take minutes, so it waits for earlier actions but holds no later `command` back. */
export type Lane = 'command' | 'upload';

export function getLane({ type }: OutboxAction): Lane {
  return type === 'attachPhoto' ? 'upload' : 'command';
}

export function getActionAlertId({ payload }: OutboxAction): string | null {
  return 'alertId' in payload ? payload.alertId : null;
}
