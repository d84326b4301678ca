import { z } from 'zod';
import type { RecordedSend } from '@/dev/server/recording-senders';

export type LoggedSend = RecordedSend & { receivedAtMs: number };

export const sendFilterSchema = z.object({
  teamId: z.string().optional(),
  to: z.string().optional(),
  /** Exclusive. */
  afterMs: z.coerce.number().default(0),
});

/** Returns the sends that match every given field of `filter`, in their order. */
export function filterSends(sends: readonly LoggedSend[], filter: z.infer<typeof sendFilterSchema>): LoggedSend[] {
  return sends.filter(
    ({ teamId, to, receivedAtMs }) =>
      (!filter.teamId || teamId === filter.teamId) && (!filter.to || to === filter.to) && receivedAtMs > filter.afterMs,
  );
}

/** Returns the six digits of the newest mail to `email` that has any. */
export function findSignInCode(sends: readonly LoggedSend[], email: string): string | undefined {
  return sends
    .map((send) =>
      send.channel === 'mail' && send.to === email ? /\b\d{6}\b/.exec(send.payload.text)?.[0] : undefined,
    )
    .findLast((code) => code !== undefined);
}
