import type { ActionPayloads } from './action-handlers';

export type ActionType = keyof ActionPayloads;

/**
 * - `sending`: under way, or queued behind an action that is.
 * - `waiting`: its lane's last attempt failed, or the action was restored at launch.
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

/** A silent action is queued by the app itself. No screen counts it, and its failure shows no toast. */
export function isSilent({ type }: OutboxAction): boolean {
  return type === 'view';
}

/** Lanes send independently, so that a slow upload, chat message or view never delays an acknowledgement. */
export const LANES = ['command', 'upload', 'chat', 'view'] as const;
export type Lane = (typeof LANES)[number];

const LANES_BY_TYPE: Partial<Record<ActionType, Lane>> = { attachPhoto: 'upload', chatMessage: 'chat', view: 'view' };

export function getLane({ type }: OutboxAction): Lane {
  return LANES_BY_TYPE[type] ?? 'command';
}

/** True if `action` is not sent while `earlier` is queued. An upload needs its alert to exist on the server. */
export function isQueuedBehind(action: OutboxAction, earlier: OutboxAction): boolean {
  if (getLane(action) === getLane(earlier)) return true;
  const isSameAlert = getActionAlertId(action) === getActionAlertId(earlier);
  return getLane(action) === 'upload' && getLane(earlier) === 'command' && isSameAlert;
}

export function getActionAlertId({ payload }: OutboxAction): string | null {
  return 'alertId' in payload ? payload.alertId : null;
}
