import { getAlertsCollection } from '@/domain/collections';
import { getErrorMessage } from '@/lib/api/api-error';
import type { LiveCache } from '@/lib/firestore/live-cache';
import { generateId } from '@/lib/generate-id';
import { playHaptic } from '@/lib/haptics';
import { getServerNow } from '@/lib/stores/clock-store';
import { showToast } from '@/lib/stores/toast-store';
import type { KeyValueStorage } from '@/lib/user-storage';
import type { SendContext } from './action-handler';
import { ACTION_HANDLERS } from './action-handlers';
import { Outbox } from './outbox';
import { type ActionType, getActionAlertId, isSilent, type OutboxAction } from './outbox-action';

interface UserOutboxOptions extends Omit<SendContext, 'idempotencyKey' | 'createdAt'> {
  storage: KeyValueStorage;
  liveCache: LiveCache;
}

function showFailure(message: string): void {
  playHaptic('error');
  showToast(message, { tone: 'error' });
}

/** Connects an outbox to the action handlers and to the screens. */
export function createUserOutbox({ storage, liveCache, ...context }: UserOutboxOptions): Outbox {
  function send<Type extends ActionType>({ id, type, payload, createdAt }: OutboxAction<Type>) {
    return ACTION_HANDLERS[type].send(payload, { ...context, idempotencyKey: id, createdAt });
  }

  return new Outbox({
    storage,
    generateId,
    getNow: getServerNow,
    send,
    keepsRejected: ({ type }) => ACTION_HANDLERS[type].keepsRejected ?? false,
    onStorageFailure(action) {
      if (!isSilent(action)) showFailure("That wasn't saved or sent. Free some storage on this phone and try again.");
    },
    onRejected(action, error) {
      if (isSilent(action)) return;
      showFailure(getErrorMessage(error));
      if (getActionAlertId(action)) liveCache.reload(getAlertsCollection(context.teamId).path);
    },
  });
}
