import type { KeyValueStorage } from '@/lib/user-storage';
import type { OutboxAction } from './outbox-action';

export const OUTBOX_STORAGE_KEY = 'outbox';

export async function loadActions(storage: KeyValueStorage): Promise<OutboxAction[]> {
  const actions: OutboxAction[] = JSON.parse((await storage.getItem(OUTBOX_STORAGE_KEY)) ?? '[]');
  return actions.map((action) => ({
    ...action,
    createdAt: new Date(action.createdAt),
    status: action.status === 'rejected' ? 'rejected' : 'waiting',
  }));
}

export function saveActions(storage: KeyValueStorage, actions: OutboxAction[]): Promise<void> {
  return storage.setItem(OUTBOX_STORAGE_KEY, JSON.stringify(actions.filter(({ status }) => status !== 'sent')));
}
