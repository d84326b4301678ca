import { type Alert, createInitialAlertState } from '@/domain/alert';
import type { Member } from '@/domain/member';
import { isQueued, type OutboxAction } from '@/lib/outbox/outbox-action';

/** A change to an alert's existence or status that the server has not confirmed. */
export type PendingAction = OutboxAction<'createAlert' | 'acknowledge' | 'close'>;

export const PENDING_NOTICES: Record<PendingAction['type'], string> = {
  createAlert: 'Nobody has been notified yet',
  acknowledge: 'Acknowledgement not sent, still escalating',
  close: 'Closes when you reconnect',
};

export interface AlertView {
  /** The stored alert, plus the changes that the server has applied but the listener has not yet reported. */
  alert: Alert;
  /** The unsent creation if there is one, otherwise the latest unsent status change. */
  pendingAction: PendingAction | undefined;
  canAcknowledge: boolean;
  canClose: boolean;
}

/**
 * Combines an alert with its Outbox `actions`. An unsent action never changes the status, because the alert keeps
 * escalating and another member may still acknowledge first.
 */
export function createAlertView(storedAlert: Alert, actions: readonly OutboxAction[], userId: string): AlertView {
  const alert = actions
    .filter(({ status }) => status === 'sent')
    .reduce((current, action) => applySentAction(current, action, userId), storedAlert);
  const queuedActions = actions.filter(isQueued);
  const creation = queuedActions.find((action) => action.type === 'createAlert');
  const acknowledgement = queuedActions.find((action) => action.type === 'acknowledge');
  const closure = queuedActions.find((action) => action.type === 'close');
  return {
    alert,
    pendingAction:
      creation ??
      (alert.status === 'closed' ? undefined : closure) ??
      (alert.status === 'open' ? acknowledgement : undefined),
    canAcknowledge: alert.status === 'open' && !creation && !acknowledgement && !closure,
    canClose: alert.status !== 'closed' && !closure,
  };
}

function applySentAction(alert: Alert, { type, createdAt }: OutboxAction, userId: string): Alert {
  if (type === 'acknowledge' && alert.status === 'open') {
    return { ...alert, status: 'acknowledged', ackBy: userId, ackAt: createdAt, nextEscalationAt: null };
  }
  if (type === 'close' && alert.status !== 'closed') {
    return { ...alert, status: 'closed', closedBy: userId, closedAt: createdAt, nextEscalationAt: null };
  }
  return alert;
}

/** Returns the alerts that `member` raised and that are still in the Outbox, so that screens can show them. */
export function getQueuedAlerts(actions: readonly OutboxAction[], member: Member): Alert[] {
  return actions
    .filter((action) => action.type === 'createAlert')
    .map(({ payload: { alertId, fields, location }, createdAt }) => ({
      ...fields,
      ...createInitialAlertState(createdAt),
      id: alertId,
      teamId: member.teamId,
      lat: location?.lat ?? null,
      lon: location?.lon ?? null,
      params: [],
      origin: 'app',
      sourceId: null,
      sourceName: member.displayName,
      createdBy: member.id,
      dedupKey: null,
      testUserId: null,
      escalationLevels: [],
      suppressedUntil: null,
      replyCode: '',
    }));
}
