import type { TriggerEvent } from '@/domain/inbound-event';

/** Joins the parts that are present: "OPS-12: Badge readers offline". */
export function joinTitle(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(': ');
}

/** A missing title becomes the first line of the text that has a letter or digit, or else names the source. */
export function ensureTitle(event: TriggerEvent, sourceName: string): TriggerEvent {
  if (event.title.trim()) return event;
  const firstLine = event.text?.split(/[\r\n]/).find((line) => /[\p{L}\p{N}]/u.test(line));
  return { ...event, title: firstLine?.trim() ?? `Alert from ${sourceName}` };
}
