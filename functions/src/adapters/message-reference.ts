import { idSchema } from '@/domain/primitives';
import type { MessageSubject } from './senders';

/** The value that a voice gateway returns with a key press, to identify the call. Ids contain no dot. */
export function formatMessageReference({ userId, alertId }: MessageSubject): string {
  return alertId ? `${userId}.${alertId}` : userId;
}

/** Returns null unless `reference` names a member and an alert. */
export function parseMessageReference(reference: string): { userId: string; alertId: string } | null {
  const [userId, alertId] = reference.split('.').map((id) => idSchema.safeParse(id).data);
  return userId && alertId ? { userId, alertId } : null;
}
