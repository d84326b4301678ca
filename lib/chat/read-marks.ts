import { z } from 'zod';
import { DAY_MS } from '@/domain/primitives';

const MAX_MARK_COUNT = 200;

/** Up to when this phone's user has read each channel, in epoch milliseconds. */
export const readMarksSchema = z.object({
  /** Applies to a channel without a mark of its own. */
  defaultMs: z.number(),
  byChannelId: z.record(z.string(), z.number()),
});
export type ReadMarks = z.infer<typeof readMarksSchema>;

/** After a sign-in only the last day counts as unread, and not the team's whole history. */
export function createReadMarks(now: Date): ReadMarks {
  return { defaultMs: now.getTime() - DAY_MS, byChannelId: {} };
}

export function getReadMark({ defaultMs, byChannelId }: ReadMarks, channelId: string): number {
  return byChannelId[channelId] ?? defaultMs;
}

/** Beyond MAX_MARK_COUNT the oldest mark becomes the default, so that its channel stays read. */
export function advanceReadMark(marks: ReadMarks, channelId: string, timeMs: number): ReadMarks {
  if (timeMs <= getReadMark(marks, channelId)) return marks;
  const entries = Object.entries({ ...marks.byChannelId, [channelId]: timeMs }).sort(([, a], [, b]) => b - a);
  return {
    defaultMs: entries[MAX_MARK_COUNT]?.[1] ?? marks.defaultMs,
    byChannelId: Object.fromEntries(entries.slice(0, MAX_MARK_COUNT)),
  };
}
