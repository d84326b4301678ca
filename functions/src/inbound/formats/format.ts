import type { InboundEvent } from '@/domain/inbound-event';
import type { JsonObject } from '@/domain/json-fields';

/**
 * Returns undefined when `payload` is not in the parser's format. A parser leaves a missing title or `dedupKey`
 * empty: `parseWebhookPayload` derives the title, and drops a status event that has no key.
 */
export type FormatParser = (payload: JsonObject) => InboundEvent[] | undefined;

/** Returns `object` without the keys in `names`, in any letter case. */
export function omitFields(object: JsonObject, names: readonly (string | undefined)[]): JsonObject {
  const lowerCaseNames = new Set(names.map((name) => name?.toLowerCase()));
  return Object.fromEntries(Object.entries(object).filter(([key]) => !lowerCaseNames.has(key.toLowerCase())));
}
